import { chapterCount } from '../books';
import { EVERYDAY_NAMES, OFTEN_NUMBERED } from './bookNames';
import { type Cursor, words } from './cursor';
import { isSignpost } from './lookAlikes';
import type { Citation, NamedBook, Span } from './mention';
import { LEAD_INS, readBook } from './spokenBooks';
import { readChapters, readNumbersOfBook } from './spokenChapters';
import { FIRST, LAST, readVerses } from './spokenVerses';
import { DETERMINERS, OF, PAUSE, SAYS } from './vocabulary';

const BEFORE_LARGER_PART = words(`the paul's his apostle prophet st saint old new testament`);
const BEFORE_CHAPTER = words(', . - and the');
const BEFORE_VERSES = words(', . : - ( and the in at with from starting beginning reading');
const PSALM_PARTS = words('division number');

const hasVerses = (spans: Span[] | undefined): boolean => spans?.at(-1)?.verse !== undefined;

/** The part that holds the one just read: "(verse 5) of chapter 2", "(chapter 2) in Paul's letter to Titus". */
const readHolder = <T>(cursor: Cursor, read: (cursor: Cursor) => T | undefined): T | undefined =>
  cursor.attempt(() => {
    if (!cursor.take(OF) && !cursor.take(',', 'of')) return undefined;
    cursor.skip(BEFORE_LARGER_PART, 3);
    return read(cursor);
  });

/** "Twenty-third Psalm", "91st division of the Psalms". */
function readOrdinalPsalm(cursor: Cursor): Citation | undefined {
  const { ordinal } = cursor.peek();
  cursor.at++;
  if (!ordinal || !(cursor.take('psalm') || (cursor.take(PSALM_PARTS) && readHolder(cursor, readBook))))
    return undefined;
  // "The second psalm of ascent" and "the first psalm in our series" count from somewhere else.
  if (ordinal <= 15 && (cursor.is(OF) || cursor.peek().number || !cursor.isCapitalized(-1))) return undefined;
  return { book: { codes: ['PSA'], certain: true }, spans: [{ chapter: ordinal }] };
}

/** Numbers after a name that may be no book at all have to look more like a reference. */
function readUnlabeledNumbers(cursor: Cursor, { codes, certain }: NamedBook): Span[] | undefined {
  const isEveryday = !certain && cursor.is(EVERYDAY_NAMES, -1) && !cursor.isCapitalized(-1);
  const isLedInto = cursor.is(LEAD_INS, -2) || cursor.startsLine(-1) || cursor.is(SAYS, 1);
  const isDoubtful = isEveryday && cursor.is(OFTEN_NUMBERED, -1) && !isLedInto;
  if (isDoubtful && cursor.is('-', 1)) return undefined;
  if ((isEveryday && cursor.is(DETERMINERS, -2)) || (!certain && cursor.peek(-1).word.endsWith("'s")))
    return undefined;

  if (codes[0] === 'PSA') cursor.take('number');
  const paused = cursor.take(PAUSE);
  const { spelled } = cursor.peek();
  const spans = cursor.startsLine() ? undefined : readNumbersOfBook(cursor, codes);
  const needsVerse = isDoubtful || (paused && (!certain || spelled));
  if (!spans || !needsVerse || (hasVerses(spans) && !(paused && spelled && !certain))) return spans;
  const verses = readVersesAfter(cursor, spans);
  return verses && within(spans, verses);
}

function readChaptersAfter(cursor: Cursor, book: NamedBook): Span[] | undefined {
  return (
    cursor.attempt(() => readUnlabeledNumbers(cursor, book)) ??
    cursor.attempt(() => {
      cursor.skip(BEFORE_CHAPTER, 4);
      // "James and John in chapter 10" are people in whichever book is open.
      if (book.certain && cursor.take('in')) cursor.take('the');
      const chapters = readChapters(cursor, book.codes);
      return !readHolder(cursor, readBook) && chapters;
    })
  );
}

const readVersesAfter = (cursor: Cursor, chapters: Span[] | undefined): Span[] | undefined =>
  cursor.attempt(() => {
    cursor.skip(BEFORE_VERSES, 5);
    return readVerses(cursor, chapters?.at(-1)?.chapter);
  });

/** In "chapter 2 in John 3", the book belongs with the number after it. */
function readBookWithoutChapter(cursor: Cursor): NamedBook | undefined {
  const book = readBook(cursor);
  return cursor.peek().number && !cursor.peek().spelled ? undefined : book;
}

/** "The first five verses of John", "the last verse of Judges". */
function chapterAtEdge({ codes }: NamedBook, edge: string): Span[] | undefined {
  // "The last verse of the psalm" is in whichever psalm is open.
  if (codes[0] === 'PSA') return undefined;
  if (FIRST.has(edge)) return [{ chapter: 1 }];
  return LAST.has(edge) && codes.length === 1 ? [{ chapter: chapterCount(codes[0]!) }] : undefined;
}

/** Puts verses into the last of the chapters named with them. */
function within(chapters: Span[] = [], verses?: Span[]): Span[] {
  if (!verses) return chapters;
  const last = chapters.at(-1);
  if (last?.endChapter) return [...chapters.slice(0, -1), { ...last, endVerse: verses[0]?.verse }];
  const kept = hasVerses(chapters) ? chapters : chapters.slice(0, -1);
  return [...kept, ...verses.map((span) => ({ ...span, chapter: span.chapter ?? last?.chapter }))];
}

/** A book, a chapter and verses, in any order that people say them, with any of them left out. */
export function readSpoken(cursor: Cursor): Citation | undefined {
  const from = cursor.at;
  const readNext = <T>(read: (cursor: Cursor) => T | undefined): T | undefined =>
    cursor.at > from ? readHolder(cursor, read) : cursor.attempt(() => read(cursor));

  let verses = readVerses(cursor);
  const psalm = readNext(readOrdinalPsalm);
  let chapters = psalm?.spans ?? readNext(readChapters);
  const book = psalm?.book ?? readNext(chapters ? readBookWithoutChapter : readBook);
  if (cursor.at === from) return undefined;
  const spans = within(chapters, verses);
  if (cursor.is(PAUSE) && isSignpost(cursor, { from, spans })) return { book, spans };

  if (book)
    chapters ??=
      readChaptersAfter(cursor, book) ?? (verses && chapterAtEdge(book, cursor.tokens[from]!.word));
  if (!verses && !hasVerses(chapters)) {
    verses = readVersesAfter(cursor, chapters);
    if (verses) chapters ??= readHolder(cursor, readChapters);
  }
  return { book, spans: within(chapters, verses) };
}
