import { BOOKS_BY_NAME, SHORTHAND } from './bookNames';
import { type Cursor, words } from './cursor';
import { countsSomething } from './lookAlikes';
import type { Citation } from './mention';
import { parseTyped } from './parser';
import { LEAD_INS, ROMAN_PREFIXES, startsNumberedBook } from './spokenBooks';
import { readNumbersOfBook } from './spokenChapters';
import { standsAlone } from './spokenNumbers';
import { plainText } from './tokens';
import { AND, CHAPTER, THROUGH, VERSE } from './vocabulary';

/** The parser knows these as abbreviations, but they are far more often just words. */
const PLAIN_WORDS = words(
  'is am he so re la ho ma mi ne ti ss ph ep act mar pro mic est levi song songs judge number',
);
const LINKS = new Set([':', '.', ',', ';', ...AND, ...THROUGH, ...VERSE]);
const SUFFIXES = words('a b c f ff');
const VERSE_MARKS = words(': v vv vs');
const LONGEST_ABBREVIATION = 6;
const MOST_NUMBERS = 40;
const ROMAN_DIGITS: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };

const isDigits = (cursor: Cursor, offset = 0): boolean =>
  cursor.peek(offset).number !== undefined && !cursor.peek(offset).spelled;

/** The chapter of "John iii. 16", as older books print it. */
function takeRomanChapter(cursor: Cursor): number | undefined {
  const { word } = cursor.peek();
  if (!/^[ivxlc]{1,8}$/.test(word) || !/^[.:]$/.test(cursor.peek(1).word) || !isDigits(cursor, 2))
    return undefined;
  cursor.at += 2;
  const digits = [...word].map((letter) => ROMAN_DIGITS[letter]!);
  return digits.reduce((sum, digit, index) => sum + (digit < (digits[index + 1] ?? 0) ? -digit : digit), 0);
}

/** In "John 3:16; 2 Cor 5:17", the 2 belongs to the next reference. */
function startsAnotherBook(cursor: Cursor): boolean {
  if (startsNumberedBook(cursor)) return true;
  const { number = 0 } = cursor.peek();
  const { word } = cursor.peek(1);
  const isNumbered = number <= 3 && !LINKS.has(word) && isDigits(cursor, cursor.is('.', 2) ? 3 : 2);
  return isNumbered && !cursor.startsLine(1) && parseTyped(`${number} ${word} 1`)[0]?.start === 0;
}

/** Steps over one more number of a list or range. A sentence's end, a new line or a count ends the reference. */
function takeLinkedNumber(cursor: Cursor, spaceLinks: boolean): boolean {
  if (cursor.startsLine() || (cursor.is('.') && !cursor.isJoined(1))) return false;
  const isVerse = cursor.is(':') && cursor.isJoined(1);
  if (cursor.skip(LINKS, 3) === 0 && !spaceLinks) return false;
  if (!isDigits(cursor) || (cursor.startsLine() && !cursor.is('-', -1))) return false;
  if (!isVerse && (countsSomething(cursor) || startsAnotherBook(cursor))) return false;
  cursor.at++;
  if (cursor.isJoined() || cursor.is('ff')) cursor.take(SUFFIXES);
  return true;
}

const isClockTime = (cursor: Cursor): boolean =>
  /^ ?[ap]\.?m\b(?! I\b)/i.test(cursor.text.slice(cursor.peek(-1).end, cursor.peek(-1).end + 8));

/** Marks out a reference that has an abbreviation or a colon, and has the parser read just those words. */
export function readTyped(cursor: Cursor): Citation | undefined {
  const first = cursor.peek();
  const standsOut = cursor.isCapitalized() || cursor.startsLine();
  const isLedInto = standsOut || cursor.is(LEAD_INS, -1) || !/^[a-z]/.test(cursor.peek(-1).word);
  if (first.number || first.ordinal || ROMAN_PREFIXES.includes(first.word)) {
    cursor.at++;
    if (cursor.startsLine()) return undefined;
  }
  const { word: name, end: nameEnd } = cursor.peek();
  if (!/^[a-z]{2,16}$/.test(name) || LINKS.has(name) || CHAPTER.has(name)) return undefined;
  cursor.at++;
  cursor.take('.');
  if (!BOOKS_BY_NAME.has(name) && cursor.take(CHAPTER)) cursor.take('.');

  const romanChapter = takeRomanChapter(cursor);
  if (!isDigits(cursor)) return undefined;
  const hasVerse = Boolean(romanChapter) || (cursor.is(VERSE_MARKS, 1) && isDigits(cursor, 2));
  if (PLAIN_WORDS.has(name) && !(hasVerse && standsOut)) return undefined;
  if (!hasVerse && (BOOKS_BY_NAME.has(name) || cursor.startsLine() || countsSomething(cursor)))
    return undefined;

  if (SHORTHAND.has(name) && !hasVerse && !isLedInto && !standsAlone(cursor)) return undefined;

  // A recognizer's spelling of a whole name comes with spoken numbers: "Zachariah 4, 6" is one verse.
  const isSpoken = !hasVerse && name.length > LONGEST_ABBREVIATION;
  const numbersAt = cursor.at;
  const numbersStart = cursor.peek().start;
  cursor.at++;
  for (let count = 1; count < MOST_NUMBERS; count++) {
    // A space alone can only part a chapter from its verse: "rom 8 28".
    if (!cursor.attempt(() => takeLinkedNumber(cursor, count === 1 && !hasVerse))) break;
  }
  if (isClockTime(cursor) || (cursor.isJoined() && /^[a-z]/.test(cursor.peek().word) && !hasVerse))
    return undefined;

  const title = cursor.text.slice(first.start, nameEnd).replace(/^(one|two|three)\b/i, String(first.number));
  const numbers =
    (romanChapter ? `${romanChapter}:` : '') + cursor.text.slice(numbersStart, cursor.peek(-1).end);
  const parsed = parseTyped(plainText(`${title} ${numbers}`));
  if (parsed[0]?.start !== 0) return undefined;
  const book = { codes: [parsed[0].book], certain: true };
  if (!isSpoken) return { book, spans: parsed.map(({ span }) => span) };
  cursor.at = numbersAt;
  return { book, spans: readNumbersOfBook(cursor, book.codes) ?? [] };
}
