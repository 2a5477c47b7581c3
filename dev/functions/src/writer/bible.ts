import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { once } from 'es-toolkit';
import type { PassageRef } from '../../../../core/scripture/passageRef';
import { verseId } from '../../../../core/scripture/verse';
import { ftsAny, ftsPhrase } from '../../../../core/search/ftsExpression';

export interface FoundVerse {
  ref: PassageRef;
  text: string;
}

/** The bundle runs from dev/functions/lib. */
const openBible = once(
  () => new Sqlite(resolve(import.meta.dirname, '../../../generated/bundled.db'), { readonly: true }),
);

/** The verses that best match any of the words, rare words counting most. */
export function versesAbout(words: string[], count: number): FoundVerse[] {
  if (words.length === 0) return [];
  return openBible()
    .prepare<[string, number], PassageRef & { text: string }>(
      `SELECT book, chapter, verse AS verseStart, verse AS verseEnd, text
       FROM verse_search JOIN verses ON id = ${verseId('WEB', 0)} + verse_search.rowid
       WHERE verse_search MATCH ? AND text <> '' ORDER BY rank LIMIT CAST(? AS INTEGER)`,
    )
    .all(ftsAny(words.map((word) => ftsPhrase([word]))), count)
    .map(({ text, ...ref }) => ({ ref, text }));
}
