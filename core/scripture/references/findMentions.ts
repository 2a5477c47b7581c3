import { BOOKS_BY_NAME } from './bookNames';
import { readCorrection } from './corrections';
import { type Cursor, words } from './cursor';
import { isOfAnotherWork } from './lookAlikes';
import type { Citation, Mention } from './mention';
import { readSpoken } from './spoken';
import { BOOK_KINDS, ROMAN_PREFIXES } from './spokenBooks';
import { takeBareNumber, takeChapterAndVerse } from './spokenNumbers';
import { FIRST, LAST, readVerseList } from './spokenVerses';
import type { Token } from './tokens';
import { readTyped } from './typed';
import { CHAPTER, THROUGH, VERSE } from './vocabulary';

const OPENERS = new Set([...BOOKS_BY_NAME.keys(), ...BOOK_KINDS, ...CHAPTER, ...VERSE, ...FIRST, ...LAST]);
const BEFORE_PAIR = words('in see cf compare (');
const READING = words('read reading');
/** In tokens: about a sentence. */
const CLOSE_BY = 16;
const SAME_HYMN = 40;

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

/** Numbers with no label: "back in 3:16", and "Ephesians 3, and I'll read 16 to 21". */
function readUnlabeled(cursor: Cursor, previous: Mention | undefined): Citation | undefined {
  if (!previous || !cursor.peek().number) return undefined;
  if (cursor.is(':', 1) && (cursor.is(BEFORE_PAIR, -1) || cursor.is('look', -2))) {
    const pair = takeChapterAndVerse(cursor);
    return pair && { spans: readVerseList(cursor, pair) };
  }
  const isReading = cursor.is(READING, cursor.is('from', -1) ? -2 : -1) && cursor.is(THROUGH, 1);
  const verse =
    isReading && previous.spans.length > 0 && cursor.at - previous.to <= CLOSE_BY && takeBareNumber(cursor);
  return verse ? { spans: readVerseList(cursor, { verse }) } : undefined;
}

/** "The last verse", "the second verse" and "the first chapter" could be of anything, unless it is named. */
function isVague(cursor: Cursor, { from, spans: [span] }: Mention): boolean {
  const { word, ordinal = Infinity } = cursor.tokens[from]!;
  if (span?.chapter !== undefined && span.verse !== undefined) return false;
  return LAST.has(word) || ((FIRST.has(word) || ordinal <= 4) && span?.endVerse === undefined);
}

/** Every place where the text names a book, a chapter or a verse, with self-corrections applied. */
export function findMentions(cursor: Cursor): Mention[] {
  const mentions: Mention[] = [];
  let scriptureAt = 0;
  let otherWorkAt = -Infinity;

  for (let from = 0; from < cursor.tokens.length; from++) {
    if (!mayStartCitation(cursor.tokens, from)) continue;
    cursor.at = from;
    let mention: Mention | undefined;
    let citation = readCitation(cursor) ?? cursor.attempt(() => readUnlabeled(cursor, mentions.at(-1)));
    while (citation) {
      const said: Mention = (mention = { ...citation, from, to: cursor.at });
      citation = cursor.attempt(() => readCorrection(cursor, said, readCitation));
    }
    if (!mention) continue;
    from = mention.to - 1;

    const staysInOtherWork = otherWorkAt > scriptureAt && mention.from - otherWorkAt <= SAME_HYMN;
    if (!mention.book && (staysInOtherWork || isOfAnotherWork(cursor, mention, scriptureAt))) {
      otherWorkAt = mention.to;
    } else if (mention.book || !isVague(cursor, mention)) {
      mentions.push(mention);
      if (mention.spans.length > 0 || mention.book?.certain) scriptureAt = mention.to;
    }
  }
  return mentions;
}
