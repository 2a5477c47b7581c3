import type { Database } from 'better-sqlite3';
import type { Translation } from '../../core/scripture/translations';
import { verseId } from '../../core/scripture/verse';
import { readKjv } from './bible/kjv';
import { separateLayout } from './bible/layout';
import type { SourceBible } from './bible/source';
import { readWeb } from './bible/web';

const textIn = (translation: Translation): string =>
  `(SELECT text FROM verses WHERE id = ${verseId(translation, 0)} + place)`;

/** The index has one row for each reference, with both translations' words, so either wording finds it. */
const SCHEMA = `
  CREATE TABLE verses (
    id INTEGER PRIMARY KEY,
    translation TEXT NOT NULL,
    book TEXT NOT NULL,
    chapter INTEGER NOT NULL,
    verse INTEGER NOT NULL,
    text TEXT NOT NULL,
    layout TEXT NOT NULL,
    heading TEXT,
    opens_paragraph INTEGER NOT NULL
  );
  CREATE TABLE verse_places (place INTEGER PRIMARY KEY);
  CREATE VIEW verse_pairs AS SELECT place, ${textIn('WEB')} AS web, ${textIn('KJV')} AS kjv FROM verse_places;
  CREATE VIRTUAL TABLE verse_search USING fts5(
    web, kjv, content = verse_pairs, content_rowid = place, tokenize = 'porter unicode61 remove_diacritics 2'
  );
`;

function addVerses(database: Database, translation: Translation, bible: SourceBible): void {
  const insertVerse = database.prepare('INSERT INTO verses VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const insertPlace = database.prepare('INSERT OR IGNORE INTO verse_places VALUES (?)');
  for (const [place, source] of bible) {
    const { book, chapter, verse, heading, opensParagraph } = source;
    const { text, layout } = separateLayout(source);
    const setting = [JSON.stringify(layout), heading, Number(opensParagraph)];
    insertVerse.run(verseId(translation, place), translation, book, chapter, verse, text, ...setting);
    insertPlace.run(place);
  }
}

export function addBible(database: Database): void {
  database.exec(SCHEMA);
  const web = readWeb();
  addVerses(database, 'WEB', web);
  addVerses(database, 'KJV', readKjv(web));
  database.exec(`INSERT INTO verse_search (verse_search) VALUES ('rebuild'), ('optimize')`);
}
