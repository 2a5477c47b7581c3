import { type Cursor, words } from './cursor';
import { DETERMINERS } from './vocabulary';

const WITHIN_TITLE = words('of the a in on for to with');
const MOST_TITLE_WORDS = 6;

/** These owe a capital to their place, at the start of a sentence or of a recognizer's line. */
const OPENING_WORDS = new Set([
  ...DETERMINERS,
  ...WITHIN_TITLE,
  ...words(`
    and but or so now then well okay yes no right again also just even still here there back down up over from at by
    into through about as because since until after before if when where what why how is was are it it's that's
    i i'm we we're you he she they let's says said see read reading look notice remember consider take think turn
    next last later earlier finally today`),
]);
/** A title has some word besides these: "Knowing God", but not "Lord Jesus" or "Palm Sunday". */
const CHURCH_WORDS = words(`
  god god's jesus christ christ's lord lord's holy spirit father son king apostle pastor paul david simon peter john
  baptist mary magdalene first second third palm easter sunday asia minor caesarea philippi pisidian antioch`);
/** A name with one of these is the Bible's own, or that of a part or an edition of it. */
const BIBLE_WORDS = words(`
  bible bibles testament scripture scriptures version translation standard niv esv kjv nkjv nlt nasb csb nrsv
  sermon mount parable commandments discourse paul's`);

const isTelling = (cursor: Cursor, offset: number): boolean =>
  /^[a-z]/.test(cursor.peek(offset).word) &&
  !cursor.is(OPENING_WORDS, offset) &&
  !cursor.is(CHURCH_WORDS, offset);

/** Whether the capitalized words from an offset on, going in one direction, make a title. */
export function isTitle(cursor: Cursor, nearest: number, step: 1 | -1): boolean {
  const capitals: number[] = [];
  for (let at = nearest; capitals.length <= MOST_TITLE_WORDS; at += step) {
    if (cursor.isCapitalized(at)) capitals.push(at);
    else if (at === nearest || !cursor.is(WITHIN_TITLE, at)) break;
    if (cursor.startsLine(Math.max(at, at + step))) break;
  }
  return (
    // Some recognizers give every word a capital.
    capitals.length <= MOST_TITLE_WORDS &&
    capitals.filter((at) => !cursor.is(OPENING_WORDS, at)).length >= 2 &&
    capitals.some((at) => isTelling(cursor, at)) &&
    !capitals.some((at) => cursor.is(BIBLE_WORDS, at)) &&
    !cursor.is(OPENING_WORDS, Math.max(...capitals)) &&
    // A title's own "The" has a capital, and "the Good Samaritan" has none.
    !cursor.is('the', Math.min(...capitals) - 1)
  );
}
