import { type Cursor, words } from './cursor';
import type { Citation, Mention } from './mention';
import { takeBareNumber, takeChapterAndVerse } from './spokenNumbers';
import { readVerseList } from './spokenVerses';
import { AND, PAUSE, THROUGH } from './vocabulary';

const BEFORE_PAIR = words('in see cf compare (');
const READING = words('read reading');
const STARTING = words('starting beginning');
/** In tokens: about a sentence. */
const CLOSE_BY = 16;
/** In tokens: a few minutes of preaching. */
const STILL_IN_TEXT = 600;
const POINTING = words('look skip jump');
const ALONG = words('down ahead back again');
const TOWARD = words('at to');

/** "…and I'll read 16 to 21", "…together, 10 to 17", "…starting in 21". */
function announcesVerses(cursor: Cursor, afterChapter: boolean): boolean {
  if (cursor.is(THROUGH, 1) && cursor.peek(2).number) {
    return cursor.is(READING, cursor.is('from', -1) ? -2 : -1) || (afterChapter && cursor.is(',', -1));
  }
  return afterChapter && cursor.is(STARTING, -2) && cursor.is('in', -1);
}

/** "Look at 17.", "Skip down to 18 and 19". */
function pointsAtVerse(cursor: Cursor): boolean {
  const isWhole = cursor.is(PAUSE, 1)
    ? !cursor.isJoined(2)
    : (cursor.is(AND, 1) || cursor.is(THROUGH, 1)) && Boolean(cursor.peek(2).number);
  return (
    isWhole &&
    !cursor.is('one') &&
    cursor.is(TOWARD, -1) &&
    cursor.is(POINTING, cursor.is(ALONG, -2) ? -3 : -2)
  );
}

/** "5:1-20" and "15:4" are neither times of day nor ratios such as "2:1". */
function canOnlyBeVerses(cursor: Cursor): boolean {
  const [chapter = 0, verse = 0, end = 0] = [0, 2, 4].map((offset) => cursor.peek(offset).number);
  const isRange = cursor.is('-', 3) && end > verse && !cursor.is(':', 5);
  const { word } = cursor.peek(2);
  return !word.startsWith('0') && (isRange || (word.length === 1 && verse > 1) || chapter > 24);
}

/** A number that only the mention before it makes a reference. */
export function readUnlabeled(cursor: Cursor, previous: Mention | undefined): Citation | undefined {
  if (!previous || !cursor.peek().number) return undefined;
  const { spans, to } = previous;
  if (cursor.is(':', 1)) {
    const isCited = cursor.is(BEFORE_PAIR, -1) || cursor.is('look', -2);
    const isListed = spans.length > 0 && cursor.at - to <= CLOSE_BY && canOnlyBeVerses(cursor);
    const pair = isCited || isListed ? takeChapterAndVerse(cursor) : undefined;
    return pair && { spans: readVerseList(cursor, pair) };
  }
  const isAnnounced =
    spans.length > 0 &&
    cursor.at - to <= CLOSE_BY &&
    announcesVerses(cursor, spans.at(-1)!.verse === undefined);
  const verse =
    (isAnnounced || (cursor.at - to <= STILL_IN_TEXT && pointsAtVerse(cursor))) && takeBareNumber(cursor);
  return verse ? { spans: readVerseList(cursor, { verse }) } : undefined;
}
