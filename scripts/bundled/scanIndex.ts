import type { Database } from 'better-sqlite3';
import { memoize, sumBy } from 'es-toolkit';
import { plainWords, termOf } from '../../core/scripture/scan/terms';

/**
 * The full-text index finds exact wording. This one is for matching other translations: it merges their
 * old and new words, and holds each verse already cut into terms, which a phone is too slow to do for each scan.
 */
const SCHEMA = `
  CREATE TABLE scan_terms (
    term TEXT PRIMARY KEY, number INTEGER NOT NULL, frequency REAL NOT NULL, verses TEXT NOT NULL
  );
  CREATE TABLE scan_verses (number INTEGER PRIMARY KEY, place INTEGER NOT NULL UNIQUE, terms TEXT NOT NULL);
`;

/** A term in more verses than this would not narrow a search. */
const MOST_VERSES = 2500;

const pack = (numbers: Iterable<number>): string => String.fromCharCode(...numbers);

export function addScanIndex(database: Database): void {
  database.exec(SCHEMA);
  const termFor = memoize(termOf);
  const verses = database
    .prepare<[], { place: number; text: string }>(
      `SELECT place, coalesce(web, kjv) || ' ' || coalesce(kjv, web) AS text FROM verse_pairs ORDER BY place`,
    )
    .all()
    .map(({ place, text }) => ({
      place,
      terms: plainWords(text)
        .match(/[a-z]+/g)!
        .map((word) => termFor(word)),
    }));

  const uses = new Map<string, { count: number; number: number; verses: Set<number> }>();
  verses.forEach(({ terms }, index) => {
    for (const term of terms) {
      if (!uses.has(term)) uses.set(term, { count: 0, number: 0, verses: new Set() });
      const use = uses.get(term)!;
      use.count++;
      use.verses.add(index + 1);
    }
  });

  // The commonest terms get the lowest numbers, which take the fewest bytes.
  const total = sumBy(verses, ({ terms }) => terms.length);
  const insertTerm = database.prepare('INSERT INTO scan_terms VALUES (?, ?, ?, ?)');
  [...uses]
    .sort(([, a], [, b]) => b.count - a.count)
    .forEach(([term, use], index) => {
      use.number = index + 1;
      insertTerm.run(
        term,
        use.number,
        use.count / total,
        use.verses.size > MOST_VERSES ? '' : pack(use.verses),
      );
    });

  const insertVerse = database.prepare('INSERT INTO scan_verses VALUES (?, ?, ?)');
  verses.forEach(({ place, terms }, index) =>
    insertVerse.run(index + 1, place, pack(terms.map((term) => uses.get(term)!.number))),
  );
}
