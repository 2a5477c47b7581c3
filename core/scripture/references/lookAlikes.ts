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

const MOST_HYMN_VERSES = 7;
const SINGING = words('sing singing sang sung hymn hymns hymnal carol');
const SONG_PARTS = words('song chorus refrain stanza lyric lyrics');
const OTHER_WORKS = words('novel confession catechism institutes textbook biography memoir manual handbook');
const OWNERS = words('his her my a');
const BEFORE_TITLE = words('the this that our my your his her their a same very old great');
const SCRIPTURE_PARTS = words(
  `text passage reading chapter psalm letter epistle gospel book scripture section story today's paul's it course`,
);

/** "Verse 2 of Amazing Grace", "chapter 3 of my life". The cursor stands at the mention's end. */
const belongsElsewhere = (cursor: Cursor): boolean =>
  cursor.is('of') &&
  (cursor.is(BEFORE_TITLE, 1) || cursor.isCapitalized(1)) &&
  (!cursor.sees(SCRIPTURE_PARTS, 1, 5) || (cursor.is(OWNERS, 1) && cursor.is('book', 2)));

/**
 * Whether a chapter or verse named with no book is a hymn's or another work's.
 * The cursor stands at the mention's end, and `since` is where Scripture was last named.
 */
export function isOfAnotherWork(
  cursor: Cursor,
  { from, spans }: Mention,
  since: number,
  inPsalm: boolean,
): boolean {
  if (belongsElsewhere(cursor)) return true;
  const start = from - cursor.at;
  const back = (reach: number): number => Math.max(start - reach, since - cursor.at);

  if (spans[0]?.chapter === undefined) {
    const fitsHymn = spans.every(({ verse = 0, endVerse = verse }) => endVerse <= MOST_HYMN_VERSES);
    // A psalm just named is itself a song, with stanzas and perhaps a refrain.
    const isSong =
      !(inPsalm && from - since < 60) &&
      (cursor.sees(SONG_PARTS, back(10), start) || cursor.sees(SONG_PARTS, 0, 8));
    return fitsHymn && (isSong || cursor.sees(SINGING, back(10), start));
  }
  for (let offset = back(14); offset < start; offset++) {
    if (cursor.is(OTHER_WORKS, offset) || (cursor.is(OWNERS, offset) && cursor.is('book', offset + 1)))
      return true;
  }
  return false;
}

const CLOSELY = words('right just comes');
const BESIDE = words('before after past');

/** A book named only to help listeners find another: "Habakkuk, that's right after Nahum". */
export function isSignpost(cursor: Cursor, { from, spans }: Pick<Mention, 'from' | 'spans'>): boolean {
  const start = from - cursor.at;
  return spans.length === 0 && cursor.is(BESIDE, start - 1) && cursor.is(CLOSELY, start - 2);
}
