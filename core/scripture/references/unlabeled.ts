import { type Cursor, words } from './cursor';
import type { Citation, Mention } from './mention';
import { takeBareNumber, takeChapterAndVerse } from './spokenNumbers';
import { readVerseList } from './spokenVerses';
import { THROUGH } from './vocabulary';

const BEFORE_PAIR = words('in see cf compare (');
const READING = words('read reading');
const STARTING = words('starting beginning');
/** In tokens: about a sentence. */
const CLOSE_BY = 16;

/** "…and I'll read 16 to 21", "…together, 10 to 17", "…starting in 21". */
function announcesVerses(cursor: Cursor, afterChapter: boolean): boolean {
  if (cursor.is(THROUGH, 1) && cursor.peek(2).number) {
    return cursor.is(READING, cursor.is('from', -1) ? -2 : -1) || (afterChapter && cursor.is(',', -1));
  }
  return afterChapter && cursor.is(STARTING, -2) && cursor.is('in', -1);
}

/** A number that only the mention before it makes a reference. */
export function readUnlabeled(cursor: Cursor, previous: Mention | undefined): Citation | undefined {
  if (!previous || !cursor.peek().number) return undefined;
  if (cursor.is(':', 1) && (cursor.is(BEFORE_PAIR, -1) || cursor.is('look', -2))) {
    const pair = takeChapterAndVerse(cursor);
    return pair && { spans: readVerseList(cursor, pair) };
  }
  const { spans, to } = previous;
  if (spans.length === 0 || cursor.at - to > CLOSE_BY) return undefined;
  const verse = announcesVerses(cursor, spans.at(-1)!.verse === undefined) && takeBareNumber(cursor);
  return verse ? { spans: readVerseList(cursor, { verse }) } : undefined;
}
