import { PERSONAL_NAMES } from './bookNames';
import { type Cursor, words } from './cursor';
import type { Mention } from './mention';
import { isTitle } from './titles';
import { OF } from './vocabulary';

/** Works that are cited by chapter and verse, as the Bible is. */
export const OTHER_SCRIPTURES = words(`
  maccabees sirach ecclesiasticus tobit judith esdras jubilees didache talmud mishnah quran qur'an koran surah
  nephi mosiah alma moroni gita`);
/** These are people and words in the Bible too, so they name a work only beside its numbers. */
const ALSO_IN_BIBLE = words('enoch baruch wisdom clement');

const MOST_HYMN_VERSES = 7;
/** In tokens: how long a hymn or another book stays the subject. */
const SAME_WORK = 40;
const SINGING = words('sing singing sang sung hymn hymns hymnal carol');
const SONG_PARTS = words('song chorus refrain stanza lyric lyrics');
const OTHER_WORKS = new Set([
  ...OTHER_SCRIPTURES,
  ...words(`
    novel confession confessions catechism institutes textbook workbook biography autobiography memoir manual
    handbook bylaws constitution filed bankruptcy`),
]);
const OWNERS = words('his her my a');
const INTO_TITLE = words('in book read reading');
const SENTENCE_ENDS = words('. ? !');
const BEFORE_TITLE = words('the this that our my your his her their a same very old great');
const AFTER_TITLE = words(', - : (');
const SCRIPTURE_PARTS = words(
  `text passage reading chapter psalm letter epistle gospel book scripture section story today's paul's it course`,
);

const hasChapter = ({ spans }: Mention): boolean => spans[0]?.chapter !== undefined;
const hasVerse = ({ spans }: Mention): boolean => spans[0]?.verse !== undefined;

const fitsHymn = (mention: Mention): boolean =>
  !hasChapter(mention) &&
  mention.spans.every(({ verse = 0, endVerse = verse }) => endVerse <= MOST_HYMN_VERSES);

/** "Keller's book", but not "Luke's book". */
function namesAuthor(cursor: Cursor, offset: number): boolean {
  const [name = '', ending] = cursor.peek(offset).word.split("'");
  return ending === 's' && cursor.is('book', offset + 1) && !PERSONAL_NAMES.has(name) && name !== 'god';
}

/** "Verse 2 of Amazing Grace", "chapter 3 of my life", "chapter 6 in the workbook". */
function isNamedAfter(cursor: Cursor, mention: Mention): boolean {
  if (!cursor.is('of')) {
    const isInWork = cursor.is(OF) && (isTitle(cursor, 1, 1) || cursor.sees(OTHER_WORKS, 1, 4));
    return !hasVerse(mention) && (isInWork || cursor.is('bankruptcy'));
  }
  if (namesAuthor(cursor, 1) || namesAuthor(cursor, 2)) return true;
  return (
    (cursor.is(BEFORE_TITLE, 1) || cursor.isCapitalized(1)) &&
    (!cursor.sees(SCRIPTURE_PARTS, 1, 5) || (cursor.is(OWNERS, 1) && cursor.is('book', 2)))
  );
}

/** "Mere Christianity, chapter 8", "Sirach 5, verse 11", "Be Thou My Vision, verses 1 and 4". */
function isNamedBefore(cursor: Cursor, mention: Mention): boolean {
  const start = mention.from - cursor.at;
  if (cursor.startsLine(start)) return false;
  const before = cursor.is(AFTER_TITLE, start - 1) ? start - 2 : start - 1;
  const name = cursor.peek(before).number ? before - 1 : before;
  if (cursor.is(OTHER_SCRIPTURES, name)) return true;
  const { number, ordinal } = cursor.peek(name - 1);
  const isCited = number ?? ordinal ?? (hasChapter(mention) ? name === start - 1 : name < before);
  if (isCited && cursor.is(ALSO_IN_BIBLE, name) && cursor.isCapitalized(name)) return true;

  // An outline's heading is a title too, but its verses run unbroken: "The Lost Sheep, verses 1 to 7".
  const skipsVerses = mention.spans.some(({ verse = 0 }, index, spans) => {
    const previous = spans[index - 1];
    return previous && verse > (previous.endVerse ?? previous.verse ?? 0) + 1;
  });
  return (!hasVerse(mention) || (fitsHymn(mention) && skipsVerses)) && isTitle(cursor, before, -1);
}

/**
 * Whether a chapter or verse named with no book is a hymn's or another work's.
 * The cursor stands at the mention's end, and `since` is where Scripture was last named.
 */
export function isOfAnotherWork(cursor: Cursor, mention: Mention, since: number, inPsalm: boolean): boolean {
  if (isNamedAfter(cursor, mention) || isNamedBefore(cursor, mention)) return true;
  const start = mention.from - cursor.at;
  const back = (reach: number): number => Math.max(start - reach, since - cursor.at);

  if (!hasChapter(mention)) {
    // A psalm just named is itself a song, with stanzas and perhaps a refrain.
    const isSong =
      !(inPsalm && mention.from - since < 60) &&
      (cursor.sees(SONG_PARTS, back(10), start) || cursor.sees(SONG_PARTS, 0, 8));
    return fitsHymn(mention) && (isSong || cursor.sees(SINGING, back(10), start));
  }
  for (let offset = back(14); offset < start; offset++) {
    if (cursor.is(OTHER_WORKS, offset) || (cursor.is(OWNERS, offset) && cursor.is('book', offset + 1)))
      return true;
    // "In Knowing God, Packer gets to this in chapter 3".
    const isInTitle = cursor.is(INTO_TITLE, offset) && isTitle(cursor, offset + 1, 1);
    if (isInTitle && !hasVerse(mention) && !cursor.sees(SENTENCE_ENDS, offset, start)) return true;
  }
  return false;
}

/** Whether a mention goes on with the other work just cited. A hymn has no chapters, and most books no verses. */
export function staysInWork(mention: Mention, cited: Mention): boolean {
  if (mention.from - cited.to > SAME_WORK) return false;
  return fitsHymn(cited) ? fitsHymn(mention) : hasVerse(cited) || !hasVerse(mention);
}
