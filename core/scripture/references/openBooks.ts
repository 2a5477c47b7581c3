import { maxBy } from 'es-toolkit/array';
import type { BookCode } from '../books';
import type { Cursor } from './cursor';
import { type Mention, passagesOf } from './mention';
import { TURNING } from './vocabulary';

interface OpenBook {
  book: BookCode;
  /** How often it was named as a book, and not as what may be a person. */
  citations: number;
  /** The tokens at which it was last cited, and at which its name last came up at all. */
  citedAt: number;
  namedAt: number;
  /** Listeners were asked to turn to it. */
  turnedTo: boolean;
}

const WEIGHTS = { citations: 1.5, distance: -1, turnedTo: 1.5, justNamed: 7, justNamedPerson: 3 };
/** These names are more often people in another book: "James and John in chapter 10". */
const PEOPLE_ELSEWHERE = /^(JOS|JHN|JAS|TIT|.SA|.TI|.PE)$/;
/** In tokens: "Luke tells us in chapter 2". */
const JUST_NAMED = 8;

function likelihood({ book, citations, citedAt, namedAt, turnedTo }: OpenBook, { from }: Mention): number {
  return (
    WEIGHTS.citations * Math.log1p(citations) +
    WEIGHTS.distance * Math.log(10 + Math.min(from - citedAt, 3000)) +
    WEIGHTS.turnedTo * Number(turnedTo) +
    (from - namedAt <= JUST_NAMED
      ? WEIGHTS[PEOPLE_ELSEWHERE.test(book) ? 'justNamedPerson' : 'justNamed']
      : 0)
  );
}

/** The books named so far, to tell which one a bare "chapter 5" is in. */
export class OpenBooks {
  private readonly books = new Map<BookCode, OpenBook>();
  private readonly cursor: Cursor;

  constructor(cursor: Cursor) {
    this.cursor = cursor;
  }

  note(book: BookCode, { from, to }: Mention, isCitation: boolean): void {
    const open = this.books.get(book) ?? {
      book,
      citations: 0,
      citedAt: -Infinity,
      namedAt: to,
      turnedTo: false,
    };
    if (isCitation) {
      for (const other of this.books.values()) other.namedAt = -Infinity;
      open.citations++;
      open.citedAt = to;
      open.turnedTo ||= this.cursor.sees(TURNING, from - this.cursor.at - 8, from - this.cursor.at);
    }
    open.namedAt = to;
    this.books.set(book, open);
  }

  /** The likeliest open book that has the mention's first passage, among those it names if it names any. */
  choose(mention: Mention): BookCode | undefined {
    const [span] = mention.spans;
    const possible = [...this.books.values()].filter(
      ({ book, citations, namedAt }) =>
        (citations > 0 || mention.from - namedAt <= JUST_NAMED) &&
        (mention.book?.codes.includes(book) ?? true) &&
        (span?.chapter === undefined || passagesOf(book, span).length > 0),
    );
    return maxBy(possible, (open) => likelihood(open, mention))?.book;
  }
}
