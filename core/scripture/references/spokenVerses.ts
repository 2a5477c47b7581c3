import { type Cursor, words } from './cursor';
import type { Span } from './mention';
import { takeBareNumber, takeChapterAndVerse, takeLabeledNumber, takeNextNumber } from './spokenNumbers';
import type { Token } from './tokens';
import { AND, CHAPTER, PAUSE, THROUGH, VERSE } from './vocabulary';

export const FIRST = words('first opening');
export const LAST = words('last final closing');

const BEFORE_THROUGH = words(
  `, and we'll i'll we read reading continuing following all the way right on down up over`,
);
const THROUGH_PHRASES = [
  [words('end ending finish finishing concluding stop stopping'), words('at with in')],
  ['go', 'through'],
  ['going', THROUGH],
  ['going', 'down', 'to'],
  ['as', 'far', 'as'],
];
export const STARTING = words('start starting begin beginning pick picking');
const READING_ON = new Set([
  ...BEFORE_THROUGH,
  ...words(`i i'm we're will gonna just go going work our take it continue`),
]);
const INTENDING = words('going want');
export const TOP = words('top beginning start');
const BETWEEN_ITEMS = words(', and & or then also');
const BEFORE_END_VERSE = words(', - and');
const HALF_VERSES = words('a b c');

/** "to", "all the way down to", "and reading through", "and ending at". */
export const takeThrough = (cursor: Cursor): boolean =>
  cursor.attempt(() => {
    cursor.skip(BEFORE_THROUGH, 7);
    return THROUGH_PHRASES.some((phrase) => cursor.take(...phrase)) || cursor.skip(THROUGH, 2) > 0;
  }) ?? false;

/** Once a reading's start is given, nearly any way of going on leads to its end: "and we're going to go to". */
function takeThroughFromStart(cursor: Cursor): boolean {
  if (!cursor.sees(STARTING, -7, -1)) return false;
  while (cursor.take(INTENDING, 'to', READING_ON) || cursor.take(READING_ON));
  return takeThrough(cursor);
}

function takeOrdinal(cursor: Cursor): number | undefined {
  const { ordinal } = cursor.peek();
  if (ordinal) cursor.at++;
  return ordinal;
}

function takeVerseOfEndChapter(cursor: Cursor): number | undefined {
  cursor.take(BEFORE_END_VERSE);
  return cursor.take(VERSE) ? takeLabeledNumber(cursor) : takeBareNumber(cursor);
}

function readRangeEnd(cursor: Cursor, { chapter, verse = 0 }: Span): Span | undefined {
  if (cursor.take('the', 'end') && !cursor.take('of', VERSE)) {
    cursor.take('of', 'the', CHAPTER);
    return { endVerse: Infinity };
  }
  const labeled = cursor.take(CHAPTER);
  const pair = takeChapterAndVerse(cursor);
  if (pair) return { endChapter: pair.chapter, endVerse: pair.verse };

  cursor.take('the');
  const end = cursor.take(VERSE)
    ? takeLabeledNumber(cursor)
    : (takeOrdinal(cursor) ?? takeBareNumber(cursor));
  if (!end) return undefined;
  // "Isaiah 52, 13 to 53, 12" ends in the next chapter; "John 3, 1 to 4, 16" could as well be a list.
  const isNextChapter = end - 1 === chapter && (end <= verse || end > verse + 20 || cursor.sees(VERSE, 0, 2));
  const endVerse = labeled || isNextChapter ? cursor.attempt(() => takeVerseOfEndChapter(cursor)) : undefined;
  if (endVerse || labeled) return { endChapter: end, endVerse: endVerse ?? Infinity };
  return end > verse ? { endVerse: end } : undefined;
}

function withRange(cursor: Cursor, start: Span): Span {
  if (cursor.isJoined()) cursor.take(HALF_VERSES);
  if (cursor.take('ff')) return { ...start, endVerse: Infinity };
  const end =
    cursor.attempt(() => takeThrough(cursor) && readRangeEnd(cursor, start)) ??
    cursor.attempt(() => takeThroughFromStart(cursor) && readRangeEnd(cursor, start));
  return { ...start, ...end };
}

/** A list that moves to another chapter: "Romans 3, 23 and 6, 23", or run together like the first, "323 and 623". */
function takeSpokenPair(
  cursor: Cursor,
  { chapter, verse = 0, endVerse = verse }: Span,
  last: Token,
): Span | undefined {
  const followsAnd = cursor.is(AND, -1);
  const first = chapter && takeNextNumber(cursor, last);
  if (!chapter || !first) return undefined;
  if (first > 100 && last.number === chapter * 100 + verse)
    return { chapter: Math.floor(first / 100), verse: first % 100 };
  const second = followsAnd && first > chapter && cursor.take(',') && takeNextNumber(cursor, last);
  // Verses of one chapter would run upward, and "28 and 29, 28 says" only goes back to read them.
  const leavesChapter =
    second && (first < verse || (first === chapter + 1 && first > endVerse + 1 && second < first));
  return leavesChapter ? { chapter: first, verse: second } : undefined;
}

function readListItem(cursor: Cursor, previous: Span): Span | undefined {
  const style = cursor.peek(-1);
  const isLinked = cursor.skip(BETWEEN_ITEMS, 3) > 0 || (cursor.isJoined(1) && cursor.take('.'));
  const pair =
    isLinked &&
    (takeChapterAndVerse(cursor) ?? cursor.attempt(() => takeSpokenPair(cursor, previous, style)));
  if (pair) return withRange(cursor, pair);

  const labeled = isLinked && cursor.take(VERSE);
  const verse = labeled ? takeLabeledNumber(cursor) : takeNextNumber(cursor, style);
  const step = (verse ?? 0) - (previous.endVerse ?? previous.verse ?? 0);
  if (!verse || !(labeled || (step >= 0 && (isLinked || (step <= 1 && !style.spelled))))) return undefined;
  return withRange(cursor, { chapter: previous.endChapter ?? previous.chapter, verse });
}

/** The rest of "3 to 5, 9 and 12", once its first number has been read. */
export function readVerseList(cursor: Cursor, first: Span): Span[] {
  const spans: Span[] = [];
  let span: Span | undefined = withRange(cursor, first);
  while (span) {
    spans.push(span);
    span = cursor.attempt(() => readListItem(cursor, spans.at(-1)!));
  }
  return spans;
}

/** "First six verses", "last verse". */
function readVersesAtEdge(cursor: Cursor): Span[] | undefined {
  const fromEnd = cursor.take(LAST);
  if (!fromEnd && !cursor.take(FIRST)) return undefined;
  const count = takeBareNumber(cursor);
  if (!cursor.take(count ? 'verses' : 'verse')) return undefined;
  return [fromEnd ? { verse: -(count ?? 1), endVerse: Infinity } : { verse: 1, endVerse: count }];
}

/** "Sixteenth verse", "fifth and sixth verses", "first through the ninth verses". */
function readOrdinalVerses(cursor: Cursor): Span[] | undefined {
  const verse = takeOrdinal(cursor);
  if (!verse) return undefined;
  if (cursor.take(VERSE)) return [withRange(cursor, { verse })];
  const spans = [withRange(cursor, { verse })];
  if (cursor.take(AND, 'the') || cursor.take(AND)) spans.push({ verse: takeOrdinal(cursor) ?? verse });
  return cursor.take(VERSE) ? spans : undefined;
}

function readLabeledVerses(cursor: Cursor, chapter: number | undefined): Span[] | undefined {
  if (!cursor.take(VERSE)) return undefined;
  const isAbbreviated = cursor.peek(-1).word.length < 'verse'.length;
  if (isAbbreviated || cursor.is(THROUGH, 2)) cursor.take(PAUSE);
  const pair = cursor.is(':', 1) ? takeChapterAndVerse(cursor) : undefined;
  const verse = pair?.verse ?? takeLabeledNumber(cursor);
  return verse ? readVerseList(cursor, pair ?? { chapter, verse }) : undefined;
}

/** "From the top down to verse 8". */
function readVersesFromTop(cursor: Cursor): Span[] | undefined {
  const endVerse = cursor.take(TOP) && takeThrough(cursor) && cursor.take(VERSE) && takeLabeledNumber(cursor);
  return endVerse ? [{ verse: 1, endVerse }] : undefined;
}

/** Verses that are called verses. */
export const readVerses = (cursor: Cursor, chapter?: number): Span[] | undefined =>
  cursor.attempt(() => readLabeledVerses(cursor, chapter)) ??
  cursor.attempt(() => cursor.is('from', -2) && readVersesFromTop(cursor)) ??
  cursor.attempt(() => {
    const spans = cursor.attempt(() => readOrdinalVerses(cursor)) ?? readVersesAtEdge(cursor);
    // In "first, verse 9" and "the last verse 12", the number is what counts.
    return cursor.peek().number === undefined && spans;
  });
