import { nearestSpelling } from '../search/spelling';
import { BOOK_CODES, type BookCode, bookName, chapterCount } from './books';
import { formatRef, passageExists, type PassageRef, unpackRef, wholeChapter } from './passageRef';
import type { Translation } from './translations';

/** The chapter before or after, across books. There is none before Genesis 1 or after Revelation 22. */
export function chapterBeside({ book, chapter }: PassageRef, step: -1 | 1): PassageRef | null {
  if (chapter + step >= 1 && chapter + step <= chapterCount(book)) return wholeChapter(book, chapter + step);
  const neighbor = BOOK_CODES[BOOK_CODES.indexOf(book) + step];
  return neighbor ? wholeChapter(neighbor, step === 1 ? 1 : chapterCount(neighbor)) : null;
}

export const includesVerse = (ref: PassageRef | null, verse: number): boolean =>
  ref !== null && verse >= ref.verseStart && verse <= ref.verseEnd;

/** A tap outside the selection stretches it there. A tap on an end lets go of that verse; one inside ends it there. */
export function selectionAfterTap(selection: PassageRef | null, tapped: PassageRef): PassageRef | null {
  if (!selection) return tapped;
  const { verseStart, verseEnd } = selection;
  const verse = tapped.verseStart;
  if (verse < verseStart) return { ...selection, verseStart: verse };
  if (verse === verseStart) return verse === verseEnd ? null : { ...selection, verseStart: verse + 1 };
  return { ...selection, verseEnd: verse === verseEnd ? verse - 1 : verse };
}

/** The stored place, unless it is not a real one. */
export function placeToResume(packed: number | null): PassageRef | null {
  const place = packed === null ? null : unpackRef(packed);
  return place && passageExists(place) ? place : null;
}

/** A passage as it is copied or shared. */
export const quotation = (
  ref: PassageRef,
  { text, translation }: { text: string; translation: Translation },
): string => `${text}\n— ${formatRef(ref)} (${translation})`;

const SHORTEST_BOOK_PREFIX = 3;

/** Shorter names are a slip away from ordinary words: "James" and "names". */
const SHORTEST_MISSPELLED_BOOK = 9;
const BOOK_ORDINALS = [/^(first|1st|i) /, /^(second|2nd|ii) /, /^(third|3rd|iii) /];

const compact = (text: string): string =>
  BOOK_ORDINALS.reduce(
    (name, ordinal, index) => name.replace(ordinal, String(index + 1)),
    text.trim().toLowerCase(),
  ).replace(/[\s.]/g, '');

/** "phil" is Philippians or Philemon, and "john" any of four books. */
export function booksStartingWith(typed: string): BookCode[] {
  const prefix = compact(typed);
  if (prefix.length < SHORTEST_BOOK_PREFIX) return [];
  const names = BOOK_CODES.map((book) => compact(bookName(book)));
  const meant = prefix.length >= SHORTEST_MISSPELLED_BOOK && nearestSpelling(prefix, names);
  return BOOK_CODES.filter((_, index) => {
    const name = names[index]!;
    return name === meant || name.startsWith(prefix) || name.replace(/^\d/, '').startsWith(prefix);
  });
}
