import { EVERYDAY_NAMES, PERSONAL_NAMES, SHORTHAND } from './bookNames';
import { type Cursor, words } from './cursor';
import type { Mention } from './mention';
import { AND, SAYS, THROUGH } from './vocabulary';

const UNITS = words(`
  times years year months weeks week days hours minutes seconds nights centuries decades generations more
  am pm o'clock percent % dollars bucks cents pounds miles feet inches degrees hundred thousand million billion`);
const HALF_DAYS = words('am pm a p');
const BIBLE_THINGS = words(`
  parables disciples apostles tribes lepers loaves baskets coins sheep soldiers spies servants virgins bridesmaids
  angels prophets fish`);
const THINGS = new Set([
  ...BIBLE_THINGS,
  ...words(`
    things ways points reasons questions words lessons steps parts truths examples stories books letters pages
    keys principles kinds types applications observations boxes copies items different separate
    people men women kids children sons daughters brothers sisters boys girls guys friends students visitors others`),
]);
const NOT_ONLY_BOOKS = new Set([...PERSONAL_NAMES, ...EVERYDAY_NAMES, ...SHORTHAND]);
const POINTED = words('to out us back forward');
/** Any number may be followed by these, but "one" then names no chapter or verse. */
const AFTER_PRONOUN_ONE = words(`
  of day time thing night morning evening person man woman another by at who that which last final
  commentator writer author can could might would`);

/** The 4 of "6:1-4". Whether a range counts something is settled at its first number. */
const endsRange = (cursor: Cursor): boolean =>
  cursor.is('-', -1) && cursor.isJoined() && cursor.isJoined(-1) && cursor.peek(-2).number !== undefined;

/** Nothing is counted in "in Acts 2 people shared all they had", or in a line that begins "Eph 6 children obey". */
function followsLeadingName(cursor: Cursor): boolean {
  if (cursor.is('in', -2)) return true;
  if (cursor.peek().spelled || !/^[a-z]/.test(cursor.peek(-1).word)) return false;
  if (cursor.startsLine(-1)) return !cursor.is(NOT_ONLY_BOOKS, -1) || cursor.is(BIBLE_THINGS, 1);
  return cursor.peek(-2).number !== undefined && cursor.startsLine(-2);
}

/** Whether the number at the cursor counts or times something: "three things", "3 or 4 days", "10 a.m." */
export function countsSomething(cursor: Cursor): boolean {
  if (endsRange(cursor)) return false;
  const isPair =
    (cursor.is('or', 1) || cursor.is(THROUGH, 1) || (cursor.is(':', 1) && cursor.is(HALF_DAYS, 3))) &&
    cursor.peek(2).number !== undefined;
  const next = isPair ? 3 : cursor.is('-', 1) && cursor.isJoined(1) ? 2 : 1;
  if (cursor.startsLine(next)) return false;
  return (
    cursor.is(UNITS, next) ||
    (cursor.is(THINGS, next) &&
      !followsLeadingName(cursor) &&
      !(cursor.is('points', next) && cursor.is(POINTED, next + 1))) ||
    (cursor.is('/', next) && cursor.isJoined(next) && cursor.peek(next + 1).number !== undefined) ||
    (cursor.is('.', next + 1) && cursor.is('m', next + 2)) ||
    (cursor.is(AND, 1) && cursor.is('half', 3)) ||
    (cursor.is('one') && cursor.is(AFTER_PRONOUN_ONE, 1))
  );
}

const HONORIFICS = words('pastor deacon elder uncle aunt mr mrs dr');
const APPOINTMENTS = words('call meet phone email ring');
const OCCASIONS = words('coffee breakfast lunch dinner meeting');
const WITH = words('with w');
const QUARTER_HOURS = words('00 15 30 45');

/** "10:45" or "10.45". */
export const isQuarterHour = (cursor: Cursor, offset = 0): boolean =>
  (cursor.peek(offset).number ?? Infinity) <= 12 && cursor.is(QUARTER_HOURS, offset + 2);

/** Whether the name at the cursor is someone to be met, so that a time follows: "coffee with Dan 10:15". */
export function namesSomeoneMet(cursor: Cursor): boolean {
  if (!cursor.is(PERSONAL_NAMES) && !cursor.is(SHORTHAND)) return false;
  if (cursor.startsLine()) return false;
  const isCalled = cursor.is(APPOINTMENTS, -1) && cursor.is(SHORTHAND);
  if (!cursor.is(':', 2)) return isCalled;

  const before = cursor.is('/', -1) ? -2 : -1;
  const isCompany = cursor.is(WITH, before) && cursor.is(OCCASIONS, before - 1);
  return isQuarterHour(cursor, 1) && (isCalled || isCompany || cursor.is(HONORIFICS, -1));
}

const FORMS = words('card cards form slip ballot survey calendar calendars');

/** A name and a number that the words around them make no chapter: "King James 1", "Mark 5 on your card". */
export function isNoBook(cursor: Cursor, { book, spans, from, to }: Mention): boolean {
  if (!book || book.certain || spans.length === 0 || to - from > 2) return false;
  const name = from - cursor.at;
  const isTitled =
    cursor.is(HONORIFICS, name - 1) || (cursor.is('king', name - 1) && cursor.is('james', name));
  if (isTitled && !cursor.startsLine(name)) return true;
  return cursor.is('mark', name) && cursor.is('on') && cursor.sees(FORMS, 2, 4);
}

const LABELS = words(`age aged grade page number week day children are you're`);
const MONTHS = words(`
  january february march april may june july august september october november december`);

/** Whether the word before the cursor tells what its numbers are: "June 5 through 9", "rows 1 through 4". */
export const isLabeledOtherwise = (cursor: Cursor): boolean =>
  cursor.is(LABELS, -1) ||
  cursor.is(MONTHS, cursor.is(',', -1) ? -2 : -1) ||
  (/^[a-z]{3,}s$/.test(cursor.peek(-1).word) && !cursor.is(SAYS, -1));

/** "9-11" and "24-7", however they are punctuated. */
export const isSetPhrase = (cursor: Cursor): boolean =>
  !cursor.is(':', 1) &&
  cursor.isJoined(1) &&
  ((cursor.is('9') && cursor.is('11', 2)) || (cursor.is('24') && cursor.is('7', 2)));

const OUTLINE_PARTS = words('point step part week day lesson session');
const JOHN = words('john jn');

/** The 1 of "Week 1 John 1:1-18", which makes no letter of the gospel. */
export const numbersOutline = (cursor: Cursor): boolean =>
  !cursor.peek().ordinal && cursor.is(JOHN, 1) && cursor.is(OUTLINE_PARTS, -1) && cursor.startsLine(-1);

const CLOSELY = words('right just comes');
const BESIDE = words('before after past');

/** A book named only to help listeners find another: "Habakkuk, that's right after Nahum". */
export function isSignpost(cursor: Cursor, { from, spans }: Pick<Mention, 'from' | 'spans'>): boolean {
  const start = from - cursor.at;
  return spans.length === 0 && cursor.is(BESIDE, start - 1) && cursor.is(CLOSELY, start - 2);
}
