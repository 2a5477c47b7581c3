import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { plural } from '../../../../core/plural';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { RADIUS, SPACE } from '../../../constants/layout';
import { HIGHLIGHTS, READER_SIZES, type ReaderSize } from '../../../constants/reader';
import { FONT } from '../../../constants/type';
import { themedSheet } from '../../../styles';
import type { ChapterRow } from './chapterRows';
import { RemarkBanner } from './remarkBanner';
import { MISSING_VERSE, VerseLines } from './verseLines';

interface Props {
  row: ChapterRow;
  size: ReaderSize;
  selected: boolean;
  pointedOut: boolean;
  onTap: (verse: number) => void;
  onHold: (verse: number) => void;
}

const NUMBER_WIDTH = 26;

function spokenLabel({ number, verse, color, hasNote, endsSavedPassage, sermons }: ChapterRow): string {
  return compact([
    `Verse ${number}.`,
    verse?.text ?? MISSING_VERSE,
    color && `Highlighted ${color}.`,
    hasNote && 'Has a note.',
    endsSavedPassage && 'Saved.',
    sermons > 0 && `In ${plural(sermons, 'sermon')}.`,
  ]).join(' ');
}

export function VerseBlock({ row, size, selected, pointedOut, onTap, onHold }: Props): ReactElement {
  const styles = useSheet();
  const { fontScale } = useWindowDimensions();
  const { number, verse, color, remark } = row;
  const { fontSize, lineHeight } = READER_SIZES[size];
  return (
    <View style={verse?.opensParagraph && styles.paragraph}>
      {verse?.heading ? (
        <Text tone="hint" role="heading" centered style={[styles.heading, { fontSize, lineHeight }]}>
          {verse.heading}
        </Text>
      ) : null}
      <Touchable
        role="checkbox"
        aria-checked={selected}
        label={spokenLabel(row)}
        onPress={() => onTap(number)}
        onLongPress={() => onHold(number)}
        // A finger that lands to scroll should not make the verse blink.
        unstable_pressDelay={100}
        style={[
          styles.verse,
          pointedOut && styles.pointedOut,
          selected && styles.selected,
          color && { backgroundColor: HIGHLIGHTS[color].wash },
        ]}
      >
        <Text
          variant="meta"
          tone={color || selected ? 'scripture' : 'hint'}
          style={[styles.number, { minWidth: NUMBER_WIDTH * fontScale, lineHeight }]}
        >
          {number}
        </Text>
        <VerseLines row={row} size={size} underlined={selected} />
      </Touchable>
      {remark && <RemarkBanner remark={remark} />}
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  paragraph: { paddingTop: SPACE.md },
  heading: { padding: SPACE.sm, fontFamily: FONT.serifItalic },
  verse: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.mark,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
  },
  pointedOut: { borderLeftColor: palette.accent, backgroundColor: palette.card },
  selected: { backgroundColor: palette.card },
  number: { textAlign: 'right' },
}));
