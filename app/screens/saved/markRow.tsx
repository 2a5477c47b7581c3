import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNoteDate } from '../../../core/library/noteDate';
import { formatRef } from '../../../core/scripture/passageRef';
import { IconButton } from '../../components/button';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useTextRoom } from '../../components/useTextRoom';
import { RADIUS, SPACE, TARGET } from '../../constants/layout';
import { HIGHLIGHTS } from '../../constants/reader';
import { type Mark, markedAt, type MarkKind } from '../../db/bibleMarks';
import { usePassageText } from '../../store/bible';
import { themedSheet } from '../../styles';
import { PassageQuote } from '../bible/passageQuote';
import { useRouter } from '../common/routes';
import { ownWordsOf } from './markFilter';

export const KIND_NAMES: Record<MarkKind, string> = {
  passage: 'Saved passage',
  highlight: 'Highlight',
  note: 'Note',
};

/** With less room, the buttons would break a book's name in two, so they go beneath. */
const WIDTH_FOR_BUTTONS_BESIDE = 270;

interface Props {
  mark: Mark;
  onEdit: (mark: Mark) => void;
  onDelete: (mark: Mark) => void;
}

export function MarkRow({ mark, onEdit, onDelete }: Props): ReactElement {
  const styles = useSheet();
  const router = useRouter();
  const beside = useTextRoom() >= WIDTH_FOR_BUTTONS_BESIDE;
  const { ref: passage } = mark;
  const quoted = usePassageText(passage).data;
  const highlight = mark.kind === 'highlight' ? HIGHLIGHTS[mark.color] : null;
  const kind = highlight ? `${highlight.label} highlight` : KIND_NAMES[mark.kind];
  const name = `${kind.toLowerCase()}, ${formatRef(passage)}`;
  const ownWords = ownWordsOf(mark);

  return (
    <View style={styles.row}>
      <Touchable
        label={`${formatRef(passage)}, ${kind}${ownWords && `: ${ownWords}`}`}
        accessibilityHint={quoted?.text}
        onPress={() => router.navigate('Reader', { passage })}
        style={styles.body}
      >
        <View style={beside && styles.title}>
          <Text variant="serifLabel">{formatRef(passage)}</Text>
          <Text variant="meta" tone="hint">
            {kind} · {formatNoteDate(markedAt(mark))}
          </Text>
        </View>
        {ownWords ? (
          <Text variant={mark.kind === 'note' ? 'body' : 'label'} numberOfLines={8}>
            {ownWords}
          </Text>
        ) : null}
        <View style={[styles.quote, highlight && { backgroundColor: highlight.wash }]}>
          <PassageQuote passage={passage} numberOfLines={4} />
        </View>
      </Touchable>
      <View style={beside ? styles.actions : styles.actionsBeneath}>
        <IconButton
          label={`Edit ${name}`}
          icon={highlight ? 'color-palette-outline' : 'create-outline'}
          tone="hint"
          onPress={() => onEdit(mark)}
        />
        <IconButton
          label={`Delete ${name}`}
          icon="trash-outline"
          tone="hint"
          onPress={() => onDelete(mark)}
        />
      </View>
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  row: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: palette.line },
  body: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md, paddingBottom: SPACE.lg },
  title: { marginRight: 2 * TARGET },
  quote: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: palette.card,
  },
  actions: { position: 'absolute', top: SPACE.sm, right: SPACE.sm, flexDirection: 'row' },
  actionsBeneath: {
    flexDirection: 'row',
    alignSelf: 'flex-end',
    marginTop: -SPACE.lg,
    marginRight: SPACE.sm,
  },
}));
