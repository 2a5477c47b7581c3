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
import type { ReadingPlace } from './useReadingPlace';
import type { Selection } from './useSelection';
import { VerseBlock } from './verseBlock';

interface Props {
  verses: ChapterVerse[];
  size: ReaderSize;
  marginalia: Marginalia;
  selection: Selection;
  /** How much of the page the selection's sheet covers, or last covered. */
  sheetHeight: number;
  /** The passage that the user came to see. */
  pointedOut: PassageRef | null;
  place: ReadingPlace;
  /** True while the user scrolls down with more of the chapter to come. */
  onReadingOn: (readingOn: boolean) => void;
}

/** The page ends in a blank, so that its last verses can be brought up to eye level. */
const CLOSING_BLANK = 300;

/** A verse with no more than this still showing has been read. */
const SLIVER = 24;

function extentOf(list: FlashListRef<ChapterRow>, verse: number): { top: number; bottom: number } {
  const { y = 0, height = 0 } = list.getLayout(verse - 1) ?? {};
  const top = y + list.getFirstItemOffset();
  return { top, bottom: top + height };
}

function liftAboveSheet(list: FlashListRef<ChapterRow>, verse: number, sheetHeight: number): void {
  const { top, bottom } = extentOf(list, verse);
  const offset = Math.min(top, bottom + sheetHeight - list.getWindowSize().height);
  if (offset > list.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset, animated: true });
}

export function ChapterText(props: Props): ReactElement {
  const { verses, size, marginalia, selection, sheetHeight, pointedOut, place, onReadingOn } = props;
  const { translation, book, chapter } = verses[0]!;
  const rows = useMemo(() => chapterRows(verses, marginalia), [verses, marginalia]);
  const [firstVerse] = useState(place.topVerse);
  const [arrived, setArrived] = useState(firstVerse === 1);
  const list = useRef<FlashListRef<ChapterRow>>(null);
  const blank = Math.max(CLOSING_BLANK, sheetHeight);

  const lastSelected = selection.passage?.verseEnd;
  useEffect(() => {
    if (lastSelected && list.current) liftAboveSheet(list.current, lastSelected, sheetHeight);
  }, [lastSelected, sheetHeight]);

  // Not `initialScrollIndex`: with tall rows, that can leave the page blank after its verse.
  async function goToFirstVerse(): Promise<void> {
    if (!arrived) await list.current?.scrollToIndex({ index: firstVerse - 1, animated: false });
    setArrived(true);
  }

  function followScroll({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    setArrived(true);
    const before = place.topVerse();
    const now =
      rows.find(({ number }) => list.current && extentOf(list.current, number).bottom > y + SLIVER)?.number ??
      before;
    const atEnd = y + layoutMeasurement.height >= contentSize.height - blank;
    if (now !== before) place.moveTo(now);
    if (now !== before || atEnd) onReadingOn(!atEnd && now > before && now !== firstVerse);
  }

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={({ number }) => String(number)}
      onLoad={goToFirstVerse}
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
      onScroll={({ nativeEvent }) => followScroll(nativeEvent)}
      style={arrived ? undefined : styles.onItsWay}
      contentContainerStyle={{ paddingHorizontal: SPACE.md, paddingBottom: blank }}
    />
  );
}

const styles = StyleSheet.create({
  onItsWay: { opacity: 0, pointerEvents: 'none' },
  credit: { paddingTop: SPACE.section },
});
