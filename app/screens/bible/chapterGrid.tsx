import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { type BookCode, chapterCount } from '../../../core/scripture/books';
import { formatChapter, type PassageRef, wholeChapter } from '../../../core/scripture/passageRef';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { RADIUS } from '../../constants/layout';
import { themedSheet } from '../../styles';
import { TileGrid } from './tileGrid';

interface Props {
  book: BookCode;
  /** Where the user is reading, in this book or another. */
  current: PassageRef | null;
  onPick: (chapter: PassageRef) => void;
}

export function ChapterGrid({ book, current, onPick }: Props): ReactElement {
  const styles = useSheet();
  return (
    <TileGrid items={range(1, chapterCount(book) + 1)} narrowestTile={60} widestLabel={38}>
      {(chapter) => {
        const isCurrent = current?.book === book && current.chapter === chapter;
        return (
          <Touchable
            label={formatChapter(book, chapter)}
            onPress={() => onPick(wholeChapter(book, chapter))}
            style={[styles.square, isCurrent && styles.current]}
          >
            <Text variant="label" tone={isCurrent ? 'onAccent' : 'text'}>
              {chapter}
            </Text>
          </Touchable>
        );
      }}
    </TileGrid>
  );
}

const useSheet = themedSheet((palette) => ({
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: palette.line,
  },
  current: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
