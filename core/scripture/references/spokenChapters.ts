import { BOOK_CODES, type BookCode, chapterCount } from '../books';
import { BOOKS_BY_NAME } from './bookNames';
import { type Cursor, words } from './cursor';
import { passagesOf, type Span } from './mention';
import { standsAlone, takeBareNumber, takeLabeledNumber, takeNextNumber } from './spokenNumbers';
import { readVerseList, takeThrough } from './spokenVerses';
import { AND, CHAPTER, SAYS, THROUGH, VERSE } from './vocabulary';

const BEFORE_VERSE = words(', . : - and colon');
const BETWEEN_CHAPTERS = words(', ; and & or');
const QUOTING = words('verse');
const OH = words('oh o');
/** "Matthew 5-7" is three chapters, and "John 3-16" is a verse. */
const NEARBY_CHAPTERS = 3;

const exists = (books: BookCode[], span: Span): boolean =>
  books.some((book) => passagesOf(book, span).length > 0);

/** "Psalm one nineteen", "Psalm one oh three". The first psalm has no such verses. */
function takePsalmHundreds(cursor: Cursor): number | undefined {
  const least = cursor.take(OH) ? 1 : 10;
  cursor.take('-');
  const rest = takeBareNumber(cursor) ?? 0;
  return rest >= least && rest <= 50 ? 100 + rest : undefined;
}

/** "Romans 828". Digits run together when they sound like hundreds, so a verse of two digits is likeliest. */
function splitRunTogether(books: BookCode[], digits: number, rangeEnd = Infinity): Span | undefined {
  // With a zero in the middle, "John 109" is 10:9 before it is 1:09.
  const units = digits % 100 < 10 ? [10, 100, 1000] : [100, 10, 1000];
  return units
    .map((unit) => ({ chapter: Math.floor(digits / unit), verse: digits % unit }))
    .find((span) => span.verse < rangeEnd && exists(books, span));
}

/** Whether the number after the mark at the cursor is a further chapter, and not this chapter's verse. */
function continuesWithChapter(cursor: Cursor, books: BookCode[], chapter: number): boolean {
  const next = cursor.peek(1).number ?? 0;
  if (cursor.is(';')) return exists(books, { chapter: next });
  if (cursor.is(',') && next === chapter + 1) {
    if (!exists(books, { chapter, verse: next })) return true;
    // "Matthew 5, 6 and 7".
    const third = cursor.peek(cursor.is(BETWEEN_CHAPTERS, 3) ? 4 : 3).number;
    return cursor.is(BETWEEN_CHAPTERS, 2) && third === chapter + 2 && exists(books, { chapter: third });
  }
  if (!cursor.is('-') && !cursor.is(AND)) return !cursor.is(BEFORE_VERSE) || !next;
  if (!exists(books, { chapter: next })) return false;
  if (!exists(books, { chapter, verse: next })) return true;
  const readsAsVerse =
    cursor.is(SAYS, 2) || cursor.sees(QUOTING, -7, -1) || (cursor.is(THROUGH, 2) && !!cursor.peek(3).number);
  return next > chapter && next <= chapter + NEARBY_CHAPTERS && !readsAsVerse;
}

function readChapterList(cursor: Cursor, books: BookCode[], first: number, label: string): Span[] {
  const spans: Span[] = [];
  for (let next: number | undefined = first; next;) {
    const chapter: number = next;
    const style = cursor.peek(-1);
    const takeLater = (): number | undefined => {
      const later = takeNextNumber(cursor, style) ?? 0;
      return later > chapter && exists(books, { chapter: later }) ? later : undefined;
    };
    const endChapter = cursor.attempt(() => {
      if (!takeThrough(cursor)) return undefined;
      // "Psalm 120 through Psalm 134" is a range, but "from John 3 to John 20" may only be a move.
      if (cursor.is('through', -1) || CHAPTER.has(label)) cursor.take(label);
      return takeLater();
    });
    spans.push({ chapter, endChapter });
    next = cursor.attempt(() => cursor.skip(BETWEEN_CHAPTERS, 2) > 0 && takeLater());
  }
  return spans;
}

/** The verse in "3, 16", "3.16", "3 16", "3-16" and "3 and 16". */
function takeUnlabeledVerse(cursor: Cursor): number | undefined {
  const chapter = cursor.peek(-1);
  const endsSentence = cursor.is('.') && !cursor.isJoined(1);
  cursor.take(BEFORE_VERSE);
  const { number, spelled } = cursor.peek();
  if (endsSentence && (spelled || number === chapter.number || !standsAlone(cursor))) return undefined;
  return takeNextNumber(cursor, chapter);
}

/** "In Judges 7, 300 soldiers": too many to be a verse, and followed by what it counts. */
function countsPastChapter(cursor: Cursor, books: BookCode[], chapter: number): boolean {
  const verse = cursor.peek(1).number;
  const isCount = cursor.is(',') && /^[a-z]/.test(cursor.peek(2).word) && !cursor.is(SAYS, 2);
  return isCount && verse !== undefined && !exists(books, { chapter, verse });
}

function readFromChapter(cursor: Cursor, books: BookCode[], first: number, label: string): Span[] {
  const isPsalm = books.length === 1 && books[0] === 'PSA';
  const chapter = (isPsalm && first === 1 && cursor.attempt(() => takePsalmHundreds(cursor))) || first;
  // Some Bibles have a Psalm 151, and "Psalm 488, verse 2" is in a hymnal.
  const isWholeNumber = cursor.sees(VERSE, 0, 2) || label === 'number' || (isPsalm && chapter === 151);
  if (chapter > 100 && !isWholeNumber && !exists(books, { chapter })) {
    const split =
      (cursor.is(THROUGH) && splitRunTogether(books, chapter, cursor.peek(1).number)) ||
      splitRunTogether(books, chapter);
    if (split) return readVerseList(cursor, split);
  }
  if (label === 'chapters' || continuesWithChapter(cursor, books, chapter)) {
    const from = cursor.at;
    const chapters = readChapterList(cursor, books, chapter, label);
    if (cursor.at > from) return chapters;
  }
  const verse = cursor.attempt(
    () => !countsPastChapter(cursor, books, chapter) && takeUnlabeledVerse(cursor),
  );
  return verse ? readVerseList(cursor, { chapter, verse }) : [{ chapter }];
}

/** The numbers straight after a book's name. In a book of one chapter they are verses. */
export function readNumbersOfBook(cursor: Cursor, books: BookCode[]): Span[] | undefined {
  const label = cursor.peek(-1).word;
  const first = takeBareNumber(cursor);
  if (!first) return undefined;
  const isVerse = first > 1 || cursor.is(THROUGH) || (cursor.is(AND) && !cursor.is(VERSE, 1));
  return isVerse && books.every((book) => chapterCount(book) === 1)
    ? readVerseList(cursor, { chapter: 1, verse: first })
    : readFromChapter(cursor, books, first, label);
}

function namesBookAt(cursor: Cursor, offset: number): boolean {
  const { number, ordinal } = cursor.peek(offset);
  const name = (number ?? ordinal) ? offset + 1 : offset;
  return (
    BOOKS_BY_NAME.has(cursor.peek(name).word) && cursor.isCapitalized(name) && !cursor.peek(name + 1).number
  );
}

/** Chapters that are called chapters: "chapter 3, 16", "chapters 9 to 11", "third chapter". */
export const readChapters = (cursor: Cursor, books: BookCode[] = BOOK_CODES): Span[] | undefined =>
  cursor.attempt(() => {
    const { word: label, ordinal } = cursor.peek();
    if (ordinal && cursor.is('chapter', 1) && !cursor.peek(2).number) {
      cursor.at += 2;
      return [{ chapter: ordinal }];
    }
    // "The eighth of Romans".
    if (ordinal && cursor.is('the', -1) && cursor.is('of', 1) && namesBookAt(cursor, 2)) {
      cursor.at++;
      return [{ chapter: ordinal }];
    }
    if (!cursor.take(CHAPTER)) return undefined;
    if (!label.startsWith('chapter')) cursor.take('.');
    const first = takeLabeledNumber(cursor);
    return first !== undefined && readFromChapter(cursor, books, first, label);
  });
