import type { Database } from 'better-sqlite3';
import type { Translation } from '../../core/scripture/translations';
import { verseId } from '../../core/scripture/verse';
import { readKjv } from './bible/kjv';
import { separateLayout } from './bible/layout';
import { addSearchIndex } from './bible/searchIndex';
import type { SourceBible } from './bible/source';
import { readWeb } from './bible/web';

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
`;

function addVerses(database: Database, translation: Translation, bible: SourceBible): void {
  const insertVerse = database.prepare('INSERT INTO verses VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)');
  for (const [place, source] of bible) {
    const { book, chapter, verse, heading, opensParagraph } = source;
    const { text, layout } = separateLayout(source);
    const setting = [JSON.stringify(layout), heading, Number(opensParagraph)];
    insertVerse.run(verseId(translation, place), translation, book, chapter, verse, text, ...setting);
  }
}

export function addBible(database: Database): void {
  database.exec(SCHEMA);
  const web = readWeb();
  addVerses(database, 'WEB', web);
  addVerses(database, 'KJV', readKjv(web));
  addSearchIndex(database);
}
