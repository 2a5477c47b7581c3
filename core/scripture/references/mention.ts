import { range } from 'es-toolkit/math';
import { type BookCode, chapterCount, lastVerse } from '../books';
import { passageExists, type PassageRef } from '../passageRef';

/** Numbers as they were said. With no verse it is whole chapters; with no chapter, the context has it. */
export interface Span {
  chapter?: number;
  /** Counted from the chapter's end when negative: -2 starts "the last two verses". */
  verse?: number;
  endChapter?: number;
  /** Infinity is "to the end of the chapter". */
  endVerse?: number;
}

export interface NamedBook {
  /** More than one when the number was left out, as in "Corinthians". */
  codes: BookCode[];
  /** False for a name that may as well be a person's or an everyday word. */
  certain: boolean;
}

/** What a few words say by themselves: a book, numbers, or both. */
export interface Citation {
  book?: NamedBook;
  spans: Span[];
}

/** A citation and its tokens, from `from` up to `to`. */
export interface Mention extends Citation {
  from: number;
  to: number;
}

/** One passage for each chapter of the span, or none when it starts at a place that does not exist. */
export function passagesOf(book: BookCode, span: Span): PassageRef[] {
  const { chapter: first = 0, verse = 1 } = span;
  const last = Math.min(span.endChapter ?? first, chapterCount(book));
  const firstVerse = verse < 0 ? lastVerse(book, first) + verse + 1 : verse;
  const endVerse = span.endVerse ?? span.verse ?? Infinity;
  if (!passageExists({ book, chapter: first, verseStart: firstVerse, verseEnd: firstVerse })) return [];

  return range(first, last + 1)
    .map((chapter) => ({
      book,
      chapter,
      verseStart: chapter === first ? firstVerse : 1,
      verseEnd: Math.min(chapter === last ? endVerse : Infinity, lastVerse(book, chapter)),
    }))
    .filter(passageExists);
}
