import { type BookCode, chapterCount } from '../books';
import { type PassageRef, wholeChapter } from '../passageRef';
import type { Cursor } from './cursor';
import { type Mention, passagesOf, type Span } from './mention';
import { OpenBooks } from './openBooks';
import { OpenChapters } from './openChapters';

interface Resolved {
  ref: PassageRef;
  mention: Mention;
  /** A chapter named by itself, with no verse and in no range. */
  isChapterAlone: boolean;
}

/** The book that a mention names. "Corinthians" is whichever is open, or the only one that has the passage. */
function namedBook(mention: Mention, books: OpenBooks): BookCode | undefined {
  const { book, spans } = mention;
  if (!book || book.codes.length === 1) return book?.codes[0];
  const possible = book.codes.filter((code) => spans[0] && passagesOf(code, spans[0]).length > 0);
  return books.choose(mention) ?? (possible.length === 1 ? possible[0] : undefined);
}

const NEIGHBORS = new Map([
  ['next', 1],
  ['following', 1],
  ['previous', -1],
]);

/** How far "in the next chapter, verse 4" is from the open one. */
function chaptersAhead({ tokens }: Cursor, { from, to }: Mention): number {
  const around = tokens.slice(Math.max(0, from - 5), tokens[to]?.word === 'of' ? to + 4 : from);
  const at = around.findIndex(({ word }) => word === 'chapter');
  return NEIGHBORS.get(around[at - 1]?.word ?? '') ?? 0;
}

function placeOf(
  mention: Mention,
  books: OpenBooks,
  chapters: OpenChapters,
): { book: BookCode; chapter?: number } | undefined {
  const named = namedBook(mention, books);
  const [span] = mention.spans;
  const mayBeElsewhere = span !== undefined && !mention.book?.certain;
  if (!span || span.chapter !== undefined) {
    const book = named ?? (span && !mention.book ? books.choose(mention) : undefined);
    return book && { book };
  }
  if (named && chapterCount(named) === 1) return { book: named, chapter: 1 };
  return (
    (named && chapters.choose(mention, named)) ?? (mayBeElsewhere ? chapters.choose(mention) : undefined)
  );
}

const isAlone = (span: Span): boolean => span.verse === undefined && span.endChapter === undefined;

/** Fills in what each mention leaves out from those before it, and keeps the passages that exist. */
export function resolveMentions(cursor: Cursor, mentions: Mention[]): Resolved[] {
  const books = new OpenBooks(cursor);
  const chapters = new OpenChapters(cursor);

  return mentions.flatMap((mention) => {
    const place = placeOf(mention, books, chapters);
    if (!place) return [];
    const { book } = place;
    const chapter = place.chapter && place.chapter + chaptersAhead(cursor, mention);
    if (chapter && chapter !== place.chapter && chapter <= chapterCount(book))
      chapters.note(wholeChapter(book, chapter), mention, 'chapter');
    const resolved = mention.spans.flatMap((span) => {
      const refs = passagesOf(book, { ...span, chapter: span.chapter ?? chapter });
      const visit = span.verse === undefined ? 'chapter' : span.chapter === undefined ? 'verse' : 'citation';
      // A sweep over many chapters opens none of them.
      if (refs.length <= 2) for (const ref of refs) chapters.note(ref, mention, visit);
      return refs.map((ref) => ({ ref, mention, isChapterAlone: isAlone(span) }));
    });
    const isBookAlone = mention.spans.length === 0 && mention.book?.certain === true;
    books.note(book, mention, resolved.length > 0 || isBookAlone);
    if (isBookAlone && chapterCount(book) === 1) chapters.note(wholeChapter(book, 1), mention, 'chapter');
    return resolved;
  });
}
