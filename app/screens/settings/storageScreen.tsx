import { FlashList } from '@shopify/flash-list';
import { sum, sumBy } from 'es-toolkit/math';
import prettyBytes from 'pretty-bytes';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNoteDate } from '../../../core/library/noteDate';
import { IconButton } from '../../components/button';
import { Card } from '../../components/card';
import { ConfirmDialog } from '../../components/dialog';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { SPACE } from '../../constants/layout';
import { useLibraryQuery } from '../../store/queries';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { layout, themedSheet } from '../../styles';
import { measureStorage, removeAudio, type SizedAudio, type StorageUse } from '../../workflows/storage';
import { Loaded } from '../common/loaded';
import { Page } from '../common/page';

function Totals({ audio, photoBytes, databaseBytes }: StorageUse): ReactElement {
  const sizes = { Audio: sumBy(audio, ({ bytes }) => bytes), Photos: photoBytes, Text: databaseBytes };
  return (
    <View style={useSheet().totals}>
      <Card>
        <Text variant="figure">{prettyBytes(sum(Object.values(sizes)))}</Text>
        {Object.entries(sizes).map(([name, bytes]) => (
          <View key={name} style={layout.row}>
            <Text tone="hint" style={layout.fill}>
              {name}
            </Text>
            <Text>{prettyBytes(bytes)}</Text>
          </View>
        ))}
      </Card>
      <Section title="Remove audio, keep the note">
        <Text tone="hint">
          {audio.length > 0 ? 'The largest is first.' : 'Recordings and imported audio will be listed here.'}
        </Text>
      </Section>
    </View>
  );
}

function AudioRow({ note, onRemove }: { note: SizedAudio; onRemove: () => void }): ReactElement {
  return (
    <View style={[layout.row, useSheet().row]}>
      <View style={layout.fill}>
        <Text variant="serifLabel" numberOfLines={2}>
          {note.title}
        </Text>
        <Text variant="meta" tone="hint">
          {formatNoteDate(note.createdAt)} · {prettyBytes(note.bytes)}
        </Text>
      </View>
      <IconButton
        label={`Remove the audio of ${note.title}`}
        icon="trash-outline"
        tone="hint"
        onPress={onRemove}
      />
    </View>
  );
}

export function StorageScreen(): ReactElement {
  const services = useServices();
  const query = useLibraryQuery(['storage'], (db) => measureStorage(services, db));
  const [chosen, setChosen] = useState<SizedAudio | null>(null);
  const remove = useAction(async ({ id, bytes }: SizedAudio) => {
    setChosen(null);
    await removeAudio(services, id);
    services.notices.show(`Freed ${prettyBytes(bytes)}.`);
  });

  return (
    <Page title="Storage" scroll={false}>
      <Loaded query={query}>
        {(use) => (
          <FlashList
            data={use.audio}
            keyExtractor={({ id }) => id}
            contentContainerStyle={layout.gutter}
            ListHeaderComponent={<Totals {...use} />}
            renderItem={({ item }) => <AudioRow note={item} onRemove={() => setChosen(item)} />}
          />
        )}
      </Loaded>
      {chosen && (
        <ConfirmDialog
          visible
          title={`Remove the audio of “${chosen.title}”?`}
          message="The note keeps its text, photos, transcript and flashcards. Only a backup can bring the audio back."
          confirmLabel="Remove audio"
          destructive
          onConfirm={() => remove.run(chosen)}
          onDismiss={() => setChosen(null)}
        />
      )}
    </Page>
  );
}

const useSheet = themedSheet((palette) => ({
  totals: { gap: SPACE.xl, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  row: { paddingVertical: SPACE.md, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.line },
}));
