import { type Cursor, words } from './cursor';
import { isLabeledOtherwise, isQuarterHour, isSetPhrase } from './lookAlikes';
import type { Citation, Mention, Span } from './mention';
import { takeBareNumber, takeChapterAndVerse } from './spokenNumbers';
import { readVerseList, readVerses, STARTING } from './spokenVerses';
import { VERSE } from './vocabulary';

/** In tokens: about a clause, a sentence, a few sentences, and a few minutes of preaching. */
const SAME_SUBJECT = 12;
const CLOSE_BY = 16;
const NEARBY = 60;
const STILL_IN_TEXT = 600;
/** A lower number that opens a sentence is more often one of the sermon's points. */
const MOST_POINTS = 5;

const CITING = words('in see cf compare (');
const READING = words('read reading');
const POINTING = words('look looking skip jump');
const MOVING = words('drop go come move glance');
const LISTENERS = words(`you we let's`);
const ALONG = words('down ahead back again on');
const TOWARD = words('at to');
/** Not "said", since "seven said no" counts people. */
const QUOTING = words('says reads tells states');
const BREAKS = words(', . ; ? ! - and');
const MOVING_ON = words(`in then now but so also therefore notice that's`);
/** Words that no number counts, so that one before them stands for something by itself. */
const NEVER_COUNTED = new Set([
  ...QUOTING,
  ...words(`
    i we you he she it they there it's that's he's there's we're the a this that which where when what and but so if
    is are together again paul jesus god`),
]);

const endsPhrase = (cursor: Cursor): boolean =>
  /^[a-z]/.test(cursor.peek().word)
    ? cursor.is(NEVER_COUNTED) || cursor.startsLine()
    : cursor.peek().number === undefined && (cursor.peek(1).number === undefined || !cursor.isJoined(1));

/** "In 20, 30 years" and "at 9 and 10:45" go on to a number that is no verse. */
const breaksOff = (cursor: Cursor): boolean =>
  (cursor.is(',') || cursor.is('and')) && cursor.peek(1).number !== undefined && !cursor.peek(1).spelled;

/** After a noun and a comma, a number tells of that noun: "two boys, 12 and 13", "Wednesday, 6 to 8". */
function opensClause(cursor: Cursor): boolean {
  if (cursor.is(',', -1))
    return cursor.is(MOVING_ON, -2) || cursor.is(QUOTING, -2) || !!cursor.peek(-2).number;
  return cursor.is(MOVING_ON, -1) || cursor.is(BREAKS, -1) || cursor.startsLine();
}

/** Whether the talk has turned to other numbers since the last reference: "gas was 2.89, and now 3.19". */
function followsOtherNumber(cursor: Cursor, distance: number): boolean {
  for (let offset = -Math.min(distance, SAME_SUBJECT); offset < 0; offset++) {
    const { number, spelled } = cursor.peek(offset);
    if (number !== undefined && (!spelled || offset >= -2)) return true;
  }
  return false;
}

/** "Look at 17", "drop down to 26". */
function isPointedAt(cursor: Cursor): boolean {
  if (!cursor.is(TOWARD, -1)) return false;
  if (!cursor.is(ALONG, -2)) return cursor.is(POINTING, -2);
  // Only as a bidding: prices and temperatures go down too.
  const isBidden = cursor.is(BREAKS, -4) || cursor.is(MOVING_ON, -4) || cursor.is(LISTENERS, -4);
  return cursor.is(POINTING, -3) || (cursor.is(MOVING, -3) && isBidden);
}

/** What follows the numbers in "29 says" and "in 29, he says". */
const isQuoted = (cursor: Cursor, afterIn: boolean): boolean => cursor.sees(QUOTING, 0, afterIn ? 3 : 1);

/** "5:1-20" and "15:4" are neither times of day nor ratios such as "2:1". */
function canOnlyBeVerses(cursor: Cursor): boolean {
  const [chapter = 0, verse = 0, end = 0] = [0, 2, 4].map((offset) => cursor.peek(offset).number);
  const isRange = cursor.is('-', 3) && end > verse && !cursor.is(':', 5);
  const { word } = cursor.peek(2);
  return !word.startsWith('0') && (isRange || (word.length === 1 && verse > 1) || chapter > 24);
}

/** "4, 32" or "4 32", but not a guess at an amount such as "3, 4" or "10, 15". */
function takeLoosePair(cursor: Cursor): Span | undefined {
  const chapter = takeBareNumber(cursor);
  cursor.take(',');
  const verse = chapter && !cursor.startsLine() && takeBareNumber(cursor);
  if (!chapter || !verse) return undefined;
  const isAmount = verse === chapter || verse === chapter + 1 || (chapter % 5 === 0 && verse % 5 === 0);
  return isAmount ? undefined : { chapter, verse };
}

/** A chapter and verse of the open book: "cf 4:2", "and therefore, 4.2, preach the word". */
function readPair(cursor: Cursor, distance: number): Span[] | undefined {
  const hasColon = cursor.is(':', 1);
  const isCited = cursor.is(CITING, -1) || isPointedAt(cursor);
  const isSure = hasColon && (isCited || (distance <= CLOSE_BY && canOnlyBeVerses(cursor)));
  const standsOut =
    !cursor.peek().spelled &&
    (cursor.isJoined(2) && isQuarterHour(cursor) ? cursor.is(MOVING_ON, -1) : opensClause(cursor));
  const isLikely = isCited ? distance <= STILL_IN_TEXT : standsOut && distance <= NEARBY;

  const pair = takeChapterAndVerse(cursor) ?? takeLoosePair(cursor);
  if (!pair) return undefined;
  const spans = readVerseList(cursor, pair);
  const isWhole = endsPhrase(cursor) && !breaksOff(cursor);
  return isSure || (isLikely && isWhole) || isQuoted(cursor, false) ? spans : undefined;
}

/** "In 23, verse 4", but not a sermon's "3, verse 4". */
function readChapterBeforeVerses(cursor: Cursor): Span[] | undefined {
  const chapter = cursor.peek().number!;
  if (!cursor.is('in', -1) && !(opensClause(cursor) && chapter > MOST_POINTS)) return undefined;
  cursor.at++;
  cursor.take(',');
  return cursor.is(VERSE) && !cursor.startsLine() ? readVerses(cursor, chapter) : undefined;
}

/** "…and I'll read 16 to 21", "…together, 10 to 17". */
function announcesRange(cursor: Cursor, afterChapter: boolean): boolean {
  const before = cursor.is('from', -1) ? -2 : -1;
  return cursor.is(READING, before) || (afterChapter && cursor.is(',', before));
}

/** "Starting in 21", "pick it up at 15", but not "starting at 7", which is a time. */
const startsReading = (cursor: Cursor): boolean =>
  cursor.sees(STARTING, cursor.is('up', -2) ? -4 : -2, -1) &&
  (cursor.is('in', -1) || (cursor.is('at', -1) && cursor.peek().number! > 12));

/** Verses of an open chapter: "look at 17", "I love 45 through 47", "and then 28, which you know". */
function readBareVerses(cursor: Cursor, distance: number, last: Span | undefined): Span[] | undefined {
  const verse = cursor.peek().number!;
  const isNear = last !== undefined && distance <= NEARBY;
  const afterChapter = isNear && last.verse === undefined;
  const afterIn = cursor.is('in', -1);
  const step = isNear ? verse - (last.endVerse ?? last.verse ?? 0) : 0;

  const isAnnounced = isNear && announcesRange(cursor, afterChapter && distance <= CLOSE_BY);
  const mayBeRange = cursor.is('through', 1)
    ? afterIn || (step > 0 && !isLabeledOtherwise(cursor))
    : step > 0 && opensClause(cursor) && !cursor.startsLine();
  const mayBeQuoted = opensClause(cursor) && distance > 1;
  const longestStep = cursor.is(MOVING_ON, -1) ? 3 : 1;
  const mayBeVerse =
    isPointedAt(cursor) ||
    (afterChapter && startsReading(cursor)) ||
    (verse > MOST_POINTS && opensClause(cursor) && step > 0 && step <= longestStep);
  const isPronoun = cursor.is('one');

  if (!takeBareNumber(cursor)) return undefined;
  const spans = readVerseList(cursor, { verse });
  const isRange = spans[0]!.endVerse !== undefined || spans[1]?.verse === verse + 1;
  if (isRange && isAnnounced) return spans;
  if ((isPronoun && !isRange) || breaksOff(cursor)) return undefined;
  if (mayBeQuoted && isQuoted(cursor, afterIn)) return spans;
  // A longer list is someone counting.
  if (spans.length > 3) return undefined;
  return (mayBeVerse || (isRange && mayBeRange)) && endsPhrase(cursor) ? spans : undefined;
}

/** A number that only the mention before it makes a reference. */
export function readUnlabeled(cursor: Cursor, previous: Mention | undefined): Citation | undefined {
  if (!previous || !cursor.peek().number || isSetPhrase(cursor)) return undefined;
  const distance = cursor.at - previous.to;
  const isPlainlyCited = cursor.is(':', 1) && (cursor.is(CITING, -1) || canOnlyBeVerses(cursor));
  if (!isPlainlyCited && !isPointedAt(cursor) && followsOtherNumber(cursor, distance)) return undefined;

  const pair = cursor.attempt(() => readPair(cursor, distance));
  if (pair || distance > STILL_IN_TEXT) return pair && { spans: pair };
  const spans =
    cursor.attempt(() => readChapterBeforeVerses(cursor)) ??
    readBareVerses(cursor, distance, previous.spans.at(-1));
  return spans && { spans };
}
