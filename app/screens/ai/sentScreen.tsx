import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import { compact } from 'es-toolkit/array';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRef } from '../../../core/scripture/passageRef';
import { EmptyState } from '../../components/states';
import { Text } from '../../components/text';
import { SPACE } from '../../constants/layout';
import { listSendings, type Sending } from '../../db/aiSendings';
import { useLibraryQuery } from '../../store/queries';
import { layout, themedSheet } from '../../styles';
import { Loaded } from '../common/loaded';
import { Page } from '../common/page';
import { Fact } from './fact';
import { formatRange, KIND_ICONS } from './sentContent';

function contentOf({ kind, range, note }: Sending): string {
  if (kind === 'audio') return range ? `Audio from ${formatRange(range)}` : 'All of its audio';
  if (kind === 'link') return note?.linkUrl ?? 'A link';
  if (kind === 'passage') return note?.scanRef ? `The text of ${formatRef(note.scanRef)}` : 'A passage';
  return note?.question && note.question !== note.title ? note.question : 'A question';
}

function whereItStands({ onServer, sentBytes }: Sending): string {
  if (!onServer) return 'Removed from the service';
  return sentBytes > 0 ? 'Held by the service' : 'Not confirmed by the service';
}

function SendingRow({ sending }: { sending: Sending }): ReactElement {
  const { kind, note, sentAt, sentBytes, processor } = sending;
  const when = compact([sentAt && format(sentAt, 'PP, p'), sentBytes && prettyBytes(sentBytes)]).join(' · ');
  return (
    <View accessible style={useSheet().row}>
      <Fact icon={KIND_ICONS[kind]} title={note?.title ?? 'Deleted note'} detail={contentOf(sending)}>
        <Text variant="meta" tone="inactive">
          {compact([when, processor && `Sent to ${processor}`, whereItStands(sending)]).join('\n')}
        </Text>
      </Fact>
    </View>
  );
}

export function SentScreen(): ReactElement {
  const sendings = useLibraryQuery(['sendings'], listSendings);
  return (
    <Page title="Sent to AI" scroll={false}>
      <Loaded query={sendings} placeholder={null}>
        {(rows) =>
          rows.length === 0 ? (
            <EmptyState
              icon="lock-closed-outline"
              title="Nothing has been sent"
              hint="Each recording, link, passage or question that you send to AI will be listed here."
            />
          ) : (
            <FlashList
              data={rows}
              tabIndex={0}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <SendingRow sending={item} />}
              contentContainerStyle={layout.gutter}
            />
          )
        }
      </Loaded>
    </Page>
  );
}

const useSheet = themedSheet((palette) => ({
  row: {
    paddingVertical: SPACE.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.line,
  },
}));
