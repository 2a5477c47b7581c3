import type { BookCode } from '../books';
import { BOOKS_BY_NAME, booksNumbered, EVERYDAY_NAMES, NAME_BY_CITY, PERSONAL_NAMES } from './bookNames';
import { type Cursor, words } from './cursor';
import type { NamedBook } from './mention';
import { booksSoundingLike } from './misheardBooks';
import { CHAPTER, PAUSE, VERSE } from './vocabulary';

export const ROMAN_PREFIXES = ['i', 'ii', 'iii'];
export const BOOK_KINDS = words('book gospel letter epistle prophecy');
/** What comes just before a reference in speech. */
export const LEAD_INS = words('in into to from of at read reading see open study');

const WITHIN_TITLE = words('of to according the st saint paul apostle prophet');
/** "Open up to Jonah" names a book, and not the man. */
const OPENING = words('turn open flip bible bibles');
const LETTERS = words('letter epistle');
const BEFORE_LETTER = words(', says said writes wrote tells us puts it this in his the');
const READERS = words('church churches christians believers saints');
const AT_CITY = words('at in of');
const SONG_ENDINGS = words('solomon songs');

function bookNumberAt(cursor: Cursor): number | undefined {
  const { word, number, ordinal } = cursor.peek();
  const value = number ?? ordinal ?? ROMAN_PREFIXES.indexOf(word) + 1;
  return value >= 1 && value <= 3 ? value : undefined;
}

function takeBookNumber(cursor: Cursor): number | undefined {
  const number = bookNumberAt(cursor);
  if (number) cursor.at++;
  return number;
}

/** The number after a name: "John says in his first letter". */
function takeLetterNumber(cursor: Cursor): number | undefined {
  cursor.skip(BEFORE_LETTER, 6);
  const number = cursor.peek().ordinal && takeBookNumber(cursor);
  const isLetter = number && cursor.take(LETTERS) && !cursor.is('of') && !cursor.is('to');
  return isLetter ? number : undefined;
}

/** Whether the number at the cursor begins a book's name. In "Acts 2 Peter stands up" it does not. */
export function startsNumberedBook(cursor: Cursor): boolean {
  const number = bookNumberAt(cursor);
  const books = BOOKS_BY_NAME.get(cursor.peek(1).word);
  if (!number || !books || cursor.startsLine(1) || booksNumbered(books, number).length === 0) return false;
  if (!cursor.is(PERSONAL_NAMES, 1) || (cursor.is('.', -1) && !cursor.isJoined())) return true;
  return cursor.is(CHAPTER, 2) || cursor.peek(2).number !== undefined;
}

/** A word is taken for a misheard book only where nothing but a book would stand. */
function misheardAt(cursor: Cursor, announced: boolean): BookCode[] | undefined {
  const word = cursor.peek().word.replace("'", '');
  const isLong = word.length >= 6;
  const hasVerse =
    cursor.sees(VERSE, 2, cursor.is(PAUSE, 2) ? 4 : 3) ||
    (isLong && cursor.isCapitalized() && cursor.peek(3).number !== undefined && cursor.isJoined(2));
  const beforeNumbers = cursor.is('chapter', 1)
    ? cursor.peek(2).number !== undefined
    : cursor.peek(1).number !== undefined && hasVerse;
  const standsOut =
    announced ||
    cursor.is(LEAD_INS, -1) ||
    cursor.is(PAUSE, -1) ||
    cursor.startsLine() ||
    cursor.isCapitalized() ||
    word.length >= 8;
  return beforeNumbers && standsOut ? booksSoundingLike(word) : undefined;
}

/** "First John", "the gospel according to Saint Mark", "second letter to Timothy", "Peter's first epistle". */
export function readBook(cursor: Cursor): NamedBook | undefined {
  let number = takeBookNumber(cursor);
  // "First, John 3" opens a list of points, but there is no book called only "Corinthians".
  if (number && cursor.peek(-1).ordinal && !cursor.is('john', 1)) cursor.take(',');
  if (number && cursor.startsLine()) return undefined;
  let titled = cursor.take(BOOK_KINDS);
  if (titled) cursor.skip(WITHIN_TITLE, 6);
  if (cursor.is('st', -1)) cursor.take('.');

  const isCity = titled && cursor.take(READERS, AT_CITY);
  const name = cursor.peek().word.replace(/'s$/, '');
  const books =
    BOOKS_BY_NAME.get((isCity && NAME_BY_CITY.get(name)) || name) ??
    misheardAt(cursor, titled || number !== undefined);
  if (!books) return undefined;
  // Nobody is called Acts or Numbers, so there a capital inside a sentence is enough.
  const isTitle = cursor.isCapitalized() && !cursor.is('.', -1) && !cursor.startsLine();
  const isPossessive = !cursor.is(name);
  titled ||= !isPossessive && cursor.is('to', -1) && cursor.sees(OPENING, -4, -1);
  cursor.at++;

  if (books[0] === 'SNG' && !cursor.take('of', SONG_ENDINGS)) return undefined;
  if (books[0] === 'ACT') titled = cursor.take('of', 'the', 'apostles') || titled;
  if (books[0] === 'REV') titled = cursor.take(WITHIN_TITLE, 'john') || titled;
  if (isPossessive && cursor.peek().ordinal && cursor.is(BOOK_KINDS, 1)) number = takeBookNumber(cursor);
  else if (books.length > 1) number ??= cursor.attempt(() => takeLetterNumber(cursor));
  if (isPossessive) titled = cursor.take(BOOK_KINDS) || titled;

  const codes = booksNumbered(books, number);
  const certain =
    titled || number !== undefined || !(PERSONAL_NAMES.has(name) || (EVERYDAY_NAMES.has(name) && !isTitle));
  return codes.length > 0 ? { codes, certain } : undefined;
}
