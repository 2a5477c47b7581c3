import { type Cursor, words } from './cursor';

/** In tokens: about a clause. */
const SAME_SUBJECT = 12;

const POINTING = words('look looking skip jump');
const MOVING = words('drop go come move glance');
const LISTENERS = words(`you we let's`);
const ALONG = words('down ahead back again on');
const TOWARD = words('at to');
/** Not "said", since "seven said no" counts people. */
const QUOTING = words('says reads tells states');
const BREAKS = words(', . ; ? ! - and');
export const MOVING_ON = words(`in then now but so also therefore notice that's`);
/** Words that no number counts, so that one before them stands for something by itself. */
const NEVER_COUNTED = new Set([
  ...QUOTING,
  ...words(`
    i we you he she it they there it's that's he's there's we're the a this that which where when what and but so if
    is are together again paul jesus god`),
]);

export const endsPhrase = (cursor: Cursor): boolean =>
  /^[a-z]/.test(cursor.peek().word)
    ? cursor.is(NEVER_COUNTED) || cursor.startsLine()
    : cursor.peek().number === undefined && (cursor.peek(1).number === undefined || !cursor.isJoined(1));

/** "In 20, 30 years" and "at 9 and 10:45" go on to a number that is no verse. */
export const breaksOff = (cursor: Cursor): boolean =>
  (cursor.is(',') || cursor.is('and')) && cursor.peek(1).number !== undefined && !cursor.peek(1).spelled;

/** After a noun and a comma, a number tells of that noun: "two boys, 12 and 13", "Wednesday, 6 to 8". */
export function opensClause(cursor: Cursor): boolean {
  if (cursor.is(',', -1))
    return cursor.is(MOVING_ON, -2) || cursor.is(QUOTING, -2) || !!cursor.peek(-2).number;
  return cursor.is(MOVING_ON, -1) || cursor.is(BREAKS, -1) || cursor.startsLine();
}

/** Whether the talk has turned to other numbers since the last reference: "gas was 2.89, and now 3.19". */
export function followsOtherNumber(cursor: Cursor, distance: number): boolean {
  for (let offset = -Math.min(distance, SAME_SUBJECT); offset < 0; offset++) {
    const { number, spelled } = cursor.peek(offset);
    if (number !== undefined && (!spelled || offset >= -2)) return true;
  }
  return false;
}

/** "Look at 17", "drop down to 26". */
export function isPointedAt(cursor: Cursor): boolean {
  if (!cursor.is(TOWARD, -1)) return false;
  if (!cursor.is(ALONG, -2)) return cursor.is(POINTING, -2);
  // Only as a bidding: prices and temperatures go down too.
  const isBidden = cursor.is(BREAKS, -4) || cursor.is(MOVING_ON, -4) || cursor.is(LISTENERS, -4);
  return cursor.is(POINTING, -3) || (cursor.is(MOVING, -3) && isBidden);
}

/** What follows the numbers in "29 says" and "in 29, he says". */
export const isQuoted = (cursor: Cursor, afterIn: boolean): boolean =>
  cursor.sees(QUOTING, 0, afterIn ? 3 : 1);
