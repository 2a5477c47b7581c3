import { inArray, sql } from 'drizzle-orm';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ScanIndex } from '../../core/scripture/scan/scanIndex';
import { ftsPhrase } from '../../core/search/ftsExpression';
import type { Db } from './db';
import { listOf } from './listOf';

const scanTerms = sqliteTable('scan_terms', {
  term: text().primaryKey(),
  number: integer().notNull(),
  frequency: real().notNull(),
  verses: text().notNull(),
});

const scanVerses = sqliteTable('scan_verses', {
  number: integer().primaryKey(),
  place: integer().notNull(),
  terms: text().notNull(),
});

const MOST_RUN_MATCHES = 3;

/** `db` is the bundled database. */
export function scanIndexIn(db: Db): ScanIndex {
  async function numbersAt(places: number[]): Promise<number[]> {
    if (places.length === 0) return [];
    const verses = await db
      .select()
      .from(scanVerses)
      .where(inArray(scanVerses.place, listOf(places)));
    return verses.map(({ number }) => number);
  }

  return {
    numbersAt,
    lookUp: (terms) =>
      db
        .select()
        .from(scanTerms)
        .where(inArray(scanTerms.term, listOf(terms))),
    readVerses: (numbers) =>
      db
        .select()
        .from(scanVerses)
        .where(inArray(scanVerses.number, listOf(numbers)))
        .orderBy(scanVerses.number),
    async findRun(words) {
      const places = await db.values<[number]>(
        sql`SELECT rowid FROM verse_search WHERE verse_search MATCH ${ftsPhrase(words)} LIMIT ${MOST_RUN_MATCHES}`,
      );
      return numbersAt(places.flat());
    },
  };
}
