import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colorThroughout } from '../../../../core/scripture/highlights';
import { formatRef, packRef, type PassageRef, refsOverlap } from '../../../../core/scripture/passageRef';
import { sermonsTouching } from '../../../../core/scripture/sermonMentions';
import { Icon, type IconName } from '../../../components/icon';
import { LinkRow } from '../../../components/rows';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';
import { useTextRoom } from '../../../components/useTextRoom';
import { SPACE } from '../../../constants/layout';
import type { Marginalia } from '../../../store/chapter';
import { CaptionedButton } from '../captionedButton';
import { HighlightSwatches } from '../highlightSwatches';
import { MarkDialog, type MarkDraft } from '../markDialog';
import { ComparisonDialog } from './comparisonDialog';
import { SermonList } from './sermonList';
import { useVerseActions } from './useVerseActions';

interface Props {
  passage: PassageRef;
  marginalia: Marginalia;
  onHeight: (height: number) => void;
  onDone: () => void;
}

const WIDTH_FOR_ONE_ROW = 360;
const WIDTH_FOR_THREE_COLUMNS = 210;

const NOTE_PREVIEW = /^(.{80}).+/u;

const previewOf = (note: string): string => note.replace(/\s+/g, ' ').replace(NOTE_PREVIEW, '$1…');

export function SelectionSheet({ passage, marginalia, onHeight, onDone }: Props): ReactElement {
  const room = useTextRoom();
  const column = room < WIDTH_FOR_THREE_COLUMNS ? styles.half : room < WIDTH_FOR_ONE_ROW && styles.third;
  const { paint, copy, share, makeCard } = useVerseActions(passage, onDone);
  const [draft, setDraft] = useState<MarkDraft | null>(null);
  const [comparing, setComparing] = useState(false);
  const touches = (mark: { ref: PassageRef }): boolean => refsOverlap(mark.ref, passage);
  const saved = marginalia.passages.find((mark) => packRef(mark.ref) === packRef(passage));
  const actions: { icon: IconName; caption: string; onPress: () => void }[] = [
    { icon: 'create-outline', caption: 'Add note', onPress: () => setDraft({ kind: 'note', ref: passage }) },
    {
      icon: saved ? 'bookmark' : 'bookmark-outline',
      caption: saved ? 'Edit label' : 'Save passage',
      onPress: () => setDraft({ kind: 'passage', ref: passage, ...saved }),
    },
    { icon: 'layers-outline', caption: 'Make flashcard', onPress: makeCard },
    { icon: 'copy-outline', caption: 'Copy', onPress: copy },
    { icon: 'share-outline', caption: 'Share', onPress: share },
    { icon: 'swap-horizontal-outline', caption: 'Compare', onPress: () => setComparing(true) },
  ];

  return (
    <>
      <Sheet visible withoutScrim title={formatRef(passage)} onHeight={onHeight} onDismiss={onDone}>
        <View style={styles.content}>
          <HighlightSwatches
            current={colorThroughout(marginalia.highlights, passage)}
            onPick={paint}
            onClear={marginalia.highlights.some(touches) ? () => paint(null) : undefined}
          />
          <View style={styles.actions}>
            {actions.map(({ icon, ...action }) => (
              <CaptionedButton key={icon} {...action} style={column}>
                <Icon name={icon} size="action" />
              </CaptionedButton>
            ))}
          </View>
          {marginalia.notes.filter(touches).map((note) => (
            <LinkRow
              key={note.id}
              icon="document-text-outline"
              label={previewOf(note.text)}
              detail={`Your note on ${formatRef(note.ref)}`}
              onPress={() => setDraft({ kind: 'note', ...note })}
            />
          ))}
          <SermonList sermons={sermonsTouching(marginalia.mentions, passage)} shownAtFirst={2} />
          <Text variant="meta" tone="hint">
            Tap another verse to select a range.
          </Text>
        </View>
      </Sheet>
      {draft && <MarkDialog draft={draft} onSaved={onDone} onDismiss={() => setDraft(null)} />}
      <ComparisonDialog visible={comparing} passage={passage} onDismiss={() => setComparing(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE.xs,
    paddingTop: SPACE.sm,
  },
  third: { minWidth: '33%' },
  half: { minWidth: '50%' },
});
