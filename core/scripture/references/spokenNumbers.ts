import { type Cursor, words } from './cursor';
import { countsSomething } from './lookAlikes';
import { startsNumberedBook } from './spokenBooks';
import { AND, DETERMINERS, NUMBER, SAYS, THROUGH } from './vocabulary';

const PAIR_MARKS = words('. :');
const REPEATS = words('times more');

/** A number with no "chapter" or "verse" before it, unless it counts something or begins the next book. */
export function takeBareNumber(cursor: Cursor): number | undefined {
  const { number } = cursor.peek();
  if (!number || countsSomething(cursor) || startsNumberedBook(cursor)) return undefined;
  cursor.at++;
  return number;
}

/** The number after "chapter" or "verse". In "this verse two things happen" there is none. */
export function takeLabeledNumber(cursor: Cursor): number | undefined {
  if (cursor.is(DETERMINERS, -2) && !cursor.is(NUMBER)) return takeBareNumber(cursor);
  cursor.take(NUMBER);
  const { number } = cursor.peek();
  if (!number || cursor.is(REPEATS, 1)) return undefined;
  cursor.at++;
  return number;
}

/** Whether nothing that it could count follows the number at the cursor. */
export const standsAlone = (cursor: Cursor): boolean =>
  !/^[a-z]/.test(cursor.peek(1).word) ||
  cursor.startsLine(1) ||
  [THROUGH, AND, SAYS].some((next) => cursor.is(next, 1));

/**
 * The next number of a reference whose last was `previous`. Recognizers write one reference in one style,
 * so words after digits begin something else: "in Luke 15, three parables".
 */
export function takeNextNumber(cursor: Cursor, previous: { spelled?: boolean }): number | undefined {
  const changesStyle = cursor.peek().spelled && !previous.spelled;
  return cursor.startsLine() || (changesStyle && !standsAlone(cursor)) ? undefined : takeBareNumber(cursor);
}

/** "5.21" or "5:21". */
export function takeChapterAndVerse(cursor: Cursor): { chapter: number; verse: number } | undefined {
  const chapter = cursor.peek().number;
  if (!chapter || !cursor.is(PAIR_MARKS, 1) || !cursor.isJoined(1) || !cursor.isJoined(2)) return undefined;
  return cursor.attempt(() => {
    cursor.at += 2;
    const verse = takeBareNumber(cursor);
    return verse !== undefined && { chapter, verse };
  });
}
