import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { once } from 'es-toolkit';
import { BOOK_CODES, testamentOf } from '../../../../core/scripture/books';
import type { PassageRef } from '../../../../core/scripture/passageRef';
import { verseId } from '../../../../core/scripture/verse';
import { ftsAny, ftsPhrase } from '../../../../core/search/ftsExpression';

export interface FoundVerse {
  ref: PassageRef;
  text: string;
}

const TEACHING_BOOKS = BOOK_CODES.filter(
  (book) => testamentOf(book) === 'new' || book === 'PSA' || book === 'PRO',
);
const IN_A_BOOK_OF_TEACHING = `book IN ('${TEACHING_BOOKS.join("', '")}')`;

/** The same from here and from the bundle in dev/functions/lib. */
const ROOT = import.meta.dirname.replace(/(.*)dev.functions.*/, '$1');

const openBible = once(() => new Sqlite(resolve(ROOT, 'generated/bundled.db'), { readonly: true }));

/** The verses that best match any of the words, rare words counting most, and teaching before chronicles. */
export function versesAbout(words: string[], count: number): FoundVerse[] {
  if (words.length === 0) return [];
  return openBible()
    .prepare<[string, number], PassageRef & { text: string }>(
      `SELECT book, chapter, verse AS verseStart, verse AS verseEnd, text
       FROM verse_search JOIN verses ON id = ${verseId('WEB', 0)} + verse_search.rowid
       WHERE verse_search MATCH ? AND text <> ''
       ORDER BY rank * iif(${IN_A_BOOK_OF_TEACHING}, 1.4, 1) LIMIT CAST(? AS INTEGER)`,
    )
    .all(ftsAny(words.map((word) => ftsPhrase([word]))), count)
    .map(({ text, ...ref }) => ({ ref, text }));
}
