import {
  BOOK_CODES,
  type BookCode,
  bookName,
  bookNumber,
  chapterCount,
  citedName,
  isBookCode,
  lastVerse,
} from './books';

export interface PassageRef {
  book: BookCode;
  chapter: number;
  verseStart: number;
  verseEnd: number;
}

/** A reference from a form or a model, not yet checked. */
export type UncheckedRef = Omit<PassageRef, 'book'> & { book: string };

export interface RefProblem {
  field: keyof PassageRef;
  message: string;
}

export const MAX_ENTERED_VERSES = 50;

export const countVerses = (ref: UncheckedRef): number => ref.verseEnd - ref.verseStart + 1;

const isWithin = (value: number, last: number): boolean =>
  Number.isInteger(value) && value >= 1 && value <= last;

/** Why no such passage exists, or null when it does. */
function existenceProblem({ book, chapter, verseStart, verseEnd }: UncheckedRef): RefProblem | null {
  if (!isBookCode(book)) return { field: 'book', message: 'Choose a book of the Bible.' };
  const chapters = chapterCount(book);
  if (!isWithin(chapter, chapters)) {
    const range = chapters === 1 ? 'only one chapter' : `chapters 1 to ${chapters}`;
    return { field: 'chapter', message: `${bookName(book)} has ${range}.` };
  }
  const last = lastVerse(book, chapter);
  const outside = (field: keyof PassageRef): RefProblem => ({
    field,
    message: `${formatChapter(book, chapter)} has verses 1 to ${last}.`,
  });
  if (!isWithin(verseStart, last)) return outside('verseStart');
  if (!isWithin(verseEnd, last)) return outside('verseEnd');
  if (verseEnd < verseStart)
    return { field: 'verseEnd', message: 'The last verse can’t come before the first.' };
  return null;
}

export const passageExists = (ref: UncheckedRef): ref is PassageRef => existenceProblem(ref) === null;

/** The rule for what the user enters or sends: the passage exists, and is not too long. */
export function entryProblem(ref: UncheckedRef): RefProblem | null {
  const tooLong = countVerses(ref) > MAX_ENTERED_VERSES;
  return (
    existenceProblem(ref) ??
    (tooLong ? { field: 'verseEnd', message: `Choose at most ${MAX_ENTERED_VERSES} verses.` } : null)
  );
}

export const wholeChapter = (book: BookCode, chapter: number): PassageRef => ({
  book,
  chapter,
  verseStart: 1,
  verseEnd: lastVerse(book, chapter),
});

export const isWholeChapter = (ref: PassageRef): boolean =>
  ref.verseStart === 1 && ref.verseEnd === lastVerse(ref.book, ref.chapter);

export const refsOverlap = (a: PassageRef, b: PassageRef): boolean =>
  a.book === b.book && a.chapter === b.chapter && a.verseStart <= b.verseEnd && b.verseStart <= a.verseEnd;

export const formatChapter = (book: BookCode, chapter: number): string => `${citedName(book)} ${chapter}`;

/** "John 3:16", "John 3:16–18" or "Psalm 23". One-chapter books keep their verses, as "Jude 1" reads as a verse. */
export function formatRef(ref: PassageRef): string {
  const chapter = formatChapter(ref.book, ref.chapter);
  if (isWholeChapter(ref) && chapterCount(ref.book) > 1) return chapter;
  return `${chapter}:${ref.verseStart}${ref.verseEnd > ref.verseStart ? `–${ref.verseEnd}` : ''}`;
}

/** A passage as one integer that sorts in Bible order: John 3:16–18 is 43_003_016_018. */
export const packRef = (ref: PassageRef): number =>
  bookNumber(ref.book) * 1e9 + ref.chapter * 1e6 + ref.verseStart * 1e3 + ref.verseEnd;

export const unpackRef = (packed: number): PassageRef => ({
  book: BOOK_CODES[Math.floor(packed / 1e9) - 1]!,
  chapter: Math.floor(packed / 1e6) % 1e3,
  verseStart: Math.floor(packed / 1e3) % 1e3,
  verseEnd: packed % 1e3,
});
