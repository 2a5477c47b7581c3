import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { type NativeScrollEvent, StyleSheet } from 'react-native';
import type { PassageRef } from '../../../../core/scripture/passageRef';
import { includesVerse } from '../../../../core/scripture/reading';
import { TRANSLATION_NAMES } from '../../../../core/scripture/translations';
import { Text } from '../../../components/text';
import { SPACE } from '../../../constants/layout';
import type { ReaderSize } from '../../../constants/reader';
import type { ChapterVerse } from '../../../db/bible';
import type { Marginalia } from '../../../store/chapter';
import { ChapterHeading } from './chapterHeading';
import { type ChapterRow, chapterRows } from './chapterRows';
import { TURNERS_HEIGHT } from './pageTurners';
import type { ReadingPlace } from './useReadingPlace';
import type { Selection } from './useSelection';
import { VerseBlock } from './verseBlock';

interface Props {
  verses: ChapterVerse[];
  size: ReaderSize;
  marginalia: Marginalia;
  selection: Selection;
  /** The passage that the user came to see. */
  pointedOut: PassageRef | null;
  place: ReadingPlace;
  /** True while the user scrolls down with more of the chapter to come. */
  onReadingOn: (readingOn: boolean) => void;
}

/** About what the sheet of verse actions covers. The page ends with as much blank, so the last verse can clear it. */
const SHEET_HEIGHT = 340;

const VIEWABILITY = { viewAreaCoveragePercentThreshold: 5 };

function liftAboveSheet(list: FlashListRef<ChapterRow>, verse: number): void {
  const { y = 0, height = 0 } = list.getLayout(verse - 1) ?? {};
  const top = y + list.getFirstItemOffset();
  const offset = Math.min(top, top + height + SHEET_HEIGHT - list.getWindowSize().height);
  if (offset > list.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset, animated: true });
}

export function ChapterText(props: Props): ReactElement {
  const { verses, size, marginalia, selection, pointedOut, place, onReadingOn } = props;
  const { translation, book, chapter } = verses[0]!;
  const rows = useMemo(() => chapterRows(verses, marginalia), [verses, marginalia]);
  const [firstVerse] = useState(place.topVerse);
  const list = useRef<FlashListRef<ChapterRow>>(null);
  const lastOffset = useRef(0);

  const lastSelected = selection.passage?.verseEnd;
  useEffect(() => {
    if (lastSelected && list.current) liftAboveSheet(list.current, lastSelected);
  }, [lastSelected]);

  function followScroll({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const moreToRead = y + layoutMeasurement.height < contentSize.height - SHEET_HEIGHT + TURNERS_HEIGHT;
    if (y !== lastOffset.current) onReadingOn(moreToRead && y > Math.max(0, lastOffset.current));
    lastOffset.current = y;
  }

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={({ number }) => String(number)}
      initialScrollIndex={firstVerse > 1 ? firstVerse - 1 : undefined}
      renderItem={({ item }) => (
        <VerseBlock
          row={item}
          size={size}
          selected={includesVerse(selection.passage, item.number)}
          pointedOut={includesVerse(pointedOut, item.number)}
          onTap={selection.tap}
          onHold={selection.hold}
        />
      )}
      ListHeaderComponent={<ChapterHeading book={book} chapter={chapter} mentions={marginalia.mentions} />}
      ListFooterComponent={
        <Text variant="meta" tone="hint" centered style={styles.credit}>
          {TRANSLATION_NAMES[translation]} · Public domain
        </Text>
      }
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={({ viewableItems: [first] }) => first && place.moveTo(first.item.number)}
      onScroll={({ nativeEvent }) => followScroll(nativeEvent)}
      contentContainerStyle={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: SPACE.md, paddingBottom: SHEET_HEIGHT },
  credit: { paddingTop: SPACE.section },
});
