import { type Cursor, words } from './cursor';
import type { Mention } from './mention';
import { AND, THROUGH } from './vocabulary';

const UNITS = words(`
  times years year months weeks week days hours minutes seconds nights centuries decades generations more
  am pm o'clock percent % / dollars bucks cents pounds miles feet inches degrees hundred thousand million billion`);
const HALF_DAYS = words('am pm a p');
const THINGS = words(`
  things ways points reasons questions words lessons steps parts truths examples stories parables books letters pages
  people men women kids children sons daughters brothers sisters boys girls guys friends students others
  disciples apostles tribes lepers loaves baskets coins sheep boxes copies items
  soldiers spies servants virgins bridesmaids angels visitors prophets fish different separate`);
/** Any number may be followed by these, but "one" then names no chapter or verse. */
const AFTER_PRONOUN_ONE = words(`
  of day time thing night morning evening person man woman another by at who that which last final
  commentator writer author can could might would`);

/** Whether the number at the cursor counts or times something: "three things", "3 or 4 days", "10 a.m." */
export function countsSomething(cursor: Cursor): boolean {
  const isPair =
    (cursor.is('or', 1) || cursor.is(THROUGH, 1) || (cursor.is(':', 1) && cursor.is(HALF_DAYS, 3))) &&
    cursor.peek(2).number !== undefined;
  const next = isPair ? 3 : cursor.is('-', 1) && cursor.isJoined(1) ? 2 : 1;
  if (cursor.startsLine(next)) return false;
  return (
    cursor.is(UNITS, next) ||
    // Nothing is counted in "in Acts 2 people shared all they had".
    (cursor.is(THINGS, next) && !cursor.is('in', -2)) ||
    (cursor.is('.', next + 1) && cursor.is('m', next + 2)) ||
    (cursor.is(AND, 1) && cursor.is('half', 3)) ||
    (cursor.is('one') && cursor.is(AFTER_PRONOUN_ONE, 1))
  );
}

const CLOSELY = words('right just comes');
const BESIDE = words('before after past');

/** A book named only to help listeners find another: "Habakkuk, that's right after Nahum". */
export function isSignpost(cursor: Cursor, { from, spans }: Pick<Mention, 'from' | 'spans'>): boolean {
  const start = from - cursor.at;
  return spans.length === 0 && cursor.is(BESIDE, start - 1) && cursor.is(CLOSELY, start - 2);
}
