import { colorAt, type HighlightColor } from '../../../../core/scripture/highlights';
import { type NumberingRemark, numberingRemark } from '../../../../core/scripture/numbering';
import { wholeChapter } from '../../../../core/scripture/passageRef';
import { includesVerse } from '../../../../core/scripture/reading';
import { sermonCountsByVerse } from '../../../../core/scripture/sermonMentions';
import { verseNumbersOf } from '../../../../core/scripture/verse';
import type { ChapterVerse } from '../../../db/bible';
import type { Marginalia } from '../../../store/chapter';

export interface ChapterRow {
  number: number;
  /** Null where this translation lacks it. */
  verse: ChapterVerse | null;
  /** Printed after the last verse that it concerns. */
  remark: NumberingRemark | null;
  color: HighlightColor | null;
  hasNote: boolean;
  endsSavedPassage: boolean;
  sermons: number;
}

/** A row for each verse number of either translation, so that every reference and mark has one. */
export function chapterRows(
  verses: ChapterVerse[],
  { highlights, notes, passages, mentions }: Marginalia,
): ChapterRow[] {
  const { translation, book, chapter } = verses[0]!;
  const whole = wholeChapter(book, chapter);
  const remark = numberingRemark(translation, whole);
  const byNumber = new Map(verses.map((verse) => [verse.verse, verse]));
  const sermonCounts = sermonCountsByVerse(mentions);

  return verseNumbersOf(whole).map((number) => ({
    number,
    verse: byNumber.get(number) ?? null,
    remark: remark?.ref.verseEnd === number ? remark : null,
    color: colorAt(highlights, number),
    hasNote: notes.some(({ ref }) => includesVerse(ref, number)),
    endsSavedPassage: passages.some(({ ref }) => ref.verseEnd === number),
    sermons: sermonCounts.get(number) ?? 0,
  }));
}
