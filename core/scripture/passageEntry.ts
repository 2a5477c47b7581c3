import { numberIn } from '../typedNumber';
import type { BookCode } from './books';
import { entryProblem, type PassageRef, type RefProblem } from './passageRef';

/** A reference as it stands in a form's fields. */
export interface PassageEntry {
  book?: BookCode;
  chapter: string;
  verseStart: string;
  verseEnd: string;
}

export const entryOf = (ref: PassageRef | undefined): PassageEntry => ({
  book: ref?.book,
  chapter: String(ref?.chapter ?? ''),
  verseStart: String(ref?.verseStart ?? ''),
  verseEnd: String(ref?.verseEnd ?? ''),
});

/** The passage, or what is wrong with the fields filled so far, or neither. An empty last verse means one verse. */
export function readEntry(entry: PassageEntry): { passage?: PassageRef; problem?: RefProblem } {
  const { book } = entry;
  const [chapter, verseStart, verseEnd] = [entry.chapter, entry.verseStart, entry.verseEnd].map(numberIn);
  if (!book && (chapter ?? verseStart ?? verseEnd) === undefined) return {};

  const numbers = {
    chapter: chapter ?? 1,
    verseStart: verseStart ?? 1,
    verseEnd: verseEnd ?? verseStart ?? 1,
  };
  const problem = entryProblem({ book: book ?? '', ...numbers });
  if (problem) return chapter === undefined && book ? {} : { problem };
  return book && chapter && verseStart ? { passage: { book, ...numbers } } : {};
}
