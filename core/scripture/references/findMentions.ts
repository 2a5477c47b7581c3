import { BOOKS_BY_NAME } from './bookNames';
import { readCorrection } from './corrections';
import type { Cursor } from './cursor';
import { isNoBook, isSignpost, namesSomeoneMet, numbersOutline } from './lookAlikes';
import type { Citation, Mention } from './mention';
import { isOfAnotherWork, staysInWork } from './otherWorks';
import { readSpoken } from './spoken';
import { BOOK_KINDS, ROMAN_PREFIXES } from './spokenBooks';
import { FIRST, LAST, TOP } from './spokenVerses';
import type { Token } from './tokens';
import { readTyped } from './typed';
import { readUnlabeled } from './unlabeled';
import { CHAPTER, VERSE } from './vocabulary';

const NAMES = [...BOOKS_BY_NAME.keys()].flatMap((name) => [name, `${name}'s`]);
const OPENERS = new Set([...NAMES, ...BOOK_KINDS, ...CHAPTER, ...VERSE, ...FIRST, ...LAST, ...TOP]);
/** In tokens: "Ephesians, and we're in the second chapter". */
const SAME_BREATH = 12;

/** A cheap test that passes over nearly every word of a sermon. */
function mayStartCitation(tokens: Token[], at: number): boolean {
  const { word, number, ordinal } = tokens[at]!;
  if (number || ordinal || OPENERS.has(word)) return true;
  const next = tokens[at + 1];
  if (!next) return false;
  if (next.word === '.') return Boolean(tokens[at + 2]?.number ?? tokens[at + 4]?.number);
  if (next.number) return true;
  const isPrefix = word[0] === 'i' && ROMAN_PREFIXES.includes(word);
  if (!isPrefix) return CHAPTER.has(next.word);
  return BOOKS_BY_NAME.has(next.word) || Boolean(tokens[at + 2]?.number ?? tokens[at + 3]?.number);
}

const readCitation = (cursor: Cursor): Citation | undefined =>
  cursor.attempt(() => readTyped(cursor)) ?? cursor.attempt(() => readSpoken(cursor));

/** "The last verse", "the second verse" and "the first chapter" could be of anything, unless it is named. */
function isVague(cursor: Cursor, { from, spans: [span] }: Mention, previous: Mention | undefined): boolean {
  const { word, ordinal = Infinity } = cursor.tokens[from]!;
  const justNamed = previous && from - previous.to <= SAME_BREATH ? previous : undefined;
  const followsBook = justNamed?.book?.certain && justNamed.spans.length === 0;
  const followsChapter = justNamed?.spans.length === 1 && justNamed.spans[0]!.verse === undefined;
  if (span?.chapter === undefined ? followsChapter : span.verse !== undefined || followsBook) return false;
  return LAST.has(word) || ((FIRST.has(word) || ordinal <= 4) && span?.endVerse === undefined);
}

/** Every place where the text names a book, a chapter or a verse, with self-corrections applied. */
export function findMentions(cursor: Cursor): Mention[] {
  const mentions: Mention[] = [];
  let cited: Mention | undefined;
  let inPsalm = false;
  let otherWork: Mention | undefined;

  for (let from = 0; from < cursor.tokens.length; from++) {
    if (!mayStartCitation(cursor.tokens, from)) continue;
    cursor.at = from;
    if (namesSomeoneMet(cursor) || numbersOutline(cursor)) continue;
    let mention: Mention | undefined;
    let citation =
      readCitation(cursor) ?? cursor.attempt(() => readUnlabeled(cursor, cited ?? mentions.at(-1)));
    while (citation) {
      const said: Mention = (mention = { ...citation, from, to: cursor.at });
      citation = cursor.attempt(() => readCorrection(cursor, said, readCitation));
    }
    if (!mention) continue;
    from = mention.to - 1;
    if (isSignpost(cursor, mention) || isNoBook(cursor, mention)) continue;

    const since = cited?.to ?? 0;
    const staysInOtherWork = otherWork && otherWork.to > since && staysInWork(mention, otherWork);
    if (!mention.book && (staysInOtherWork || isOfAnotherWork(cursor, mention, since, inPsalm))) {
      otherWork = mention;
    } else if (mention.book || !isVague(cursor, mention, mentions.at(-1))) {
      mentions.push(mention);
      if (mention.spans.length > 0 || mention.book?.certain) cited = mention;
      if (mention.book?.certain) inPsalm = mention.book.codes[0] === 'PSA';
    }
  }
  return mentions;
}
