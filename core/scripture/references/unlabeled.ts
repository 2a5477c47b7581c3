import { type Cursor, words } from './cursor';
import { isLabeledOtherwise, isQuarterHour, isSetPhrase } from './lookAlikes';
import type { Citation, Mention, Span } from './mention';
import {
  breaksOff,
  endsPhrase,
  followsOtherNumber,
  isPointedAt,
  isQuoted,
  MOVING_ON,
  opensClause,
} from './numberCues';
import { takeBareNumber, takeChapterAndVerse } from './spokenNumbers';
import { readVerseList, readVerses, STARTING } from './spokenVerses';
import { VERSE } from './vocabulary';

/** In tokens: about a sentence, a few sentences, and a few minutes of preaching. */
const CLOSE_BY = 16;
const NEARBY = 60;
const STILL_IN_TEXT = 600;
/** A lower number that opens a sentence is more often one of the sermon's points. */
const MOST_POINTS = 5;

const CITING = words('in see cf compare (');
const READING = words('read reading');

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
function readPair(cursor: Cursor, distance: number, last: Span | undefined): Span[] | undefined {
  const hasColon = cursor.is(':', 1);
  const isCited = cursor.is(CITING, -1) || isPointedAt(cursor);
  const isSure = hasColon && (isCited || (distance <= CLOSE_BY && canOnlyBeVerses(cursor)));
  const standsOut =
    !cursor.peek().spelled &&
    (cursor.isJoined(2) && isQuarterHour(cursor) ? cursor.is(MOVING_ON, -1) : opensClause(cursor));
  const repeatsChapter =
    cursor.peek().number === last?.chapter && cursor.isJoined(2) && !isQuarterHour(cursor);
  const isLikely = isCited || repeatsChapter ? distance <= STILL_IN_TEXT : standsOut && distance <= NEARBY;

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

  const continuesOutline = step === 1 && !afterChapter && cursor.startsLine();
  const isAnnounced =
    continuesOutline || (isNear && announcesRange(cursor, afterChapter && distance <= CLOSE_BY));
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

  const last = previous.spans.at(-1);
  const pair = cursor.attempt(() => readPair(cursor, distance, last));
  if (pair || distance > STILL_IN_TEXT) return pair && { spans: pair };
  const spans =
    cursor.attempt(() => readChapterBeforeVerses(cursor)) ?? readBareVerses(cursor, distance, last);
  return spans && { spans };
}
