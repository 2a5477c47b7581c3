import { BOOK_CODES } from '../books';
import { type Cursor, words } from './cursor';
import type { Citation } from './mention';
import { readNumbersOfBook } from './spokenChapters';
import { takeBareNumber, takeChapterAndVerse } from './spokenNumbers';
import { readVerseList } from './spokenVerses';

const RETRACTIONS = words(
  'sorry mean meant rather excuse pardon forgive no correction oops scratch make should actually',
);
const AROUND_RETRACTION = new Set([
  ...RETRACTIONS,
  ...words(`, . - ! ? i i'm me my bad or oh well wait say to be that that's it it's is was in the`),
]);

/** The apology may come last: "Daniel 5, Daniel 6 rather". */
const AFTERTHOUGHTS = [['rather'], ['sorry'], [words('pardon excuse forgive'), 'me'], ['i', 'should', 'say']];

/** A number alone replaces the last that was said: "verse 12, sorry, 13". */
function readNumbersAlone(cursor: Cursor, { book, spans }: Citation): Citation | undefined {
  const { chapter, verse: wrongVerse } = spans.at(-1)!;
  const repeatsChapter = cursor.is(',', 1) && cursor.peek(2).number !== undefined;
  if (wrongVerse === undefined || (chapter && repeatsChapter)) {
    const chapters = readNumbersOfBook(cursor, book?.codes ?? BOOK_CODES);
    return chapters && { spans: chapters };
  }
  const start = takeChapterAndVerse(cursor) ?? { chapter, verse: takeBareNumber(cursor) };
  return start.verse ? { spans: readVerseList(cursor, start) } : undefined;
}

/** What the speaker did not say again still stands. */
function amend(wrong: Citation, right: Citation): Citation {
  if (right.spans.length === 0) return { book: right.book, spans: wrong.spans };
  const chapter = right.book ? undefined : wrong.spans.at(-1)?.chapter;
  return {
    book: right.book ?? wrong.book,
    spans: right.spans.map((span) => ({ ...span, chapter: span.chapter ?? chapter })),
  };
}

/** The citation as corrected, when it is followed by "sorry, chapter 8", "I mean Ephesians" or the like. */
export function readCorrection(
  cursor: Cursor,
  wrong: Citation,
  readCitation: (cursor: Cursor) => Citation | undefined,
): Citation | undefined {
  if (wrong.spans.length === 0) return undefined;
  const length = cursor.skip(AROUND_RETRACTION, 10);
  if (!cursor.sees(RETRACTIONS, -length, 0)) {
    const restated = length <= 3 ? readCitation(cursor) : undefined;
    cursor.take(',');
    return restated && AFTERTHOUGHTS.some((phrase) => cursor.take(...phrase)) && !cursor.is('than')
      ? amend(wrong, restated)
      : undefined;
  }
  // "Romans 8, no one can" retracts nothing, and "Romans 8. Actually, in Romans 5" only adds.
  const said = cursor.tokens.slice(cursor.at - length, cursor.at + 1).map(({ word }) => word);
  if (/no one$|^\. (well , )?actually/.test(said.join(' '))) return undefined;

  const right = readCitation(cursor) ?? readNumbersAlone(cursor, wrong);
  return right && (right.spans.length > 0 || right.book?.certain) ? amend(wrong, right) : undefined;
}
