import type { Database } from 'better-sqlite3';
import { groupBy, sumBy, uniqBy } from 'es-toolkit';
import type { Translation } from '../../../core/scripture/translations';
import { verseId } from '../../../core/scripture/verse';
import { relatedForm } from './wordForms';

const TOKENIZER = `tokenize = 'porter unicode61 remove_diacritics 2'`;

const textIn = (translation: Translation): string =>
  `(SELECT text FROM verses WHERE id = ${verseId(translation, 0)} + place)`;

/** The index has one row for each reference, with both translations' words, so either wording finds it. */
const INDEX = `
  CREATE TABLE verse_places (place INTEGER PRIMARY KEY);
  INSERT INTO verse_places SELECT DISTINCT id % ${verseId('KJV', 0)} FROM verses;
  CREATE VIEW verse_pairs AS SELECT place, ${textIn('WEB')} AS web, ${textIn('KJV')} AS kjv FROM verse_places;
  CREATE VIRTUAL TABLE verse_search USING fts5(web, kjv, content = verse_pairs, content_rowid = place, ${TOKENIZER});
  INSERT INTO verse_search (verse_search) VALUES ('rebuild'), ('optimize');
  CREATE TABLE search_words (word TEXT PRIMARY KEY, forms TEXT NOT NULL, verse_count INTEGER NOT NULL) WITHOUT ROWID;
`;

/** SQLite offers its stemmer only through an index. */
function stemmer(database: Database, words: string[]): (word: string) => string {
  database.exec(`
    CREATE VIRTUAL TABLE temp.stemmed USING fts5(word, ${TOKENIZER});
    CREATE VIRTUAL TABLE temp.stems USING fts5vocab(stemmed, instance);
  `);
  database.prepare('INSERT INTO stemmed SELECT DISTINCT value FROM json_each(?)').run(JSON.stringify(words));
  const pairs = database.prepare<[], [string, string]>(
    'SELECT word, term FROM stems JOIN stemmed ON stemmed.rowid = doc',
  );
  const stems = new Map(pairs.raw().all());
  return (word) => stems.get(word)!;
}

function verseCountsByStem(database: Database): Map<string, number> {
  database.exec('CREATE VIRTUAL TABLE temp.indexed_stems USING fts5vocab(main, verse_search, row)');
  return new Map(database.prepare<[], [string, number]>('SELECT term, doc FROM indexed_stems').raw().all());
}

/** Every word, with its other forms and how common they are. Search completes, widens and plans a query from it. */
function addVocabulary(database: Database): void {
  const wholeText = database
    .prepare<[Translation], string>(`SELECT group_concat(text, ' ') FROM verses WHERE translation = ?`)
    .pluck();
  const [web, kjv] = [wholeText.get('WEB')!.toLowerCase(), wholeText.get('KJV')!];
  const WORD = /\b([a-z]{2,}|[aio])\b/g;
  const modern = new Set(web.match(WORD));
  const uncapitalized = new Set(kjv.match(WORD));
  const words = [...new Set([...modern, ...kjv.toLowerCase().match(WORD)!])];
  const related = (word: string): string => relatedForm(word, uncapitalized.has(word) && !modern.has(word));

  const stemOf = stemmer(database, [...words, ...words.map(related)]);
  const families = groupBy(words, (word) => stemOf(related(word)));
  const verseCounts = verseCountsByStem(database);
  const insert = database.prepare('INSERT OR IGNORE INTO search_words VALUES (?, ?, ?)');
  for (const family of Object.values(families)) {
    const forms = uniqBy(family, stemOf);
    const verseCount = sumBy(forms, (form) => verseCounts.get(stemOf(form))!);
    for (const word of family)
      insert.run(word, JSON.stringify(forms.filter((form) => stemOf(form) !== stemOf(word))), verseCount);
  }

  // People type "dont" for "don’t".
  for (const [word, uses] of Object.entries(groupBy(web.match(/\b[a-z]+n’t\b/g)!, (use) => use)))
    insert.run(word.replace('’', ''), JSON.stringify([word]), uses.length);
}

export function addSearchIndex(database: Database): void {
  database.exec(INDEX);
  addVocabulary(database);
}
