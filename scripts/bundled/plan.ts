import { readdirSync, readFileSync } from 'node:fs';
import type { Database } from 'better-sqlite3';
import { z } from 'zod';
import { packRef, passageExists, type PassageRef } from '../../core/scripture/passageRef';

const FOLDER = 'content/plan';

const weekSchema = z.object({
  theme: z.string(),
  days: z.array(z.object({ passage: z.string(), teaching: z.string(), prayer: z.string() })).length(7),
});

/** The plan writes its passages as "GEN 1:1-5". */
function parsePassage(passage: string): PassageRef {
  const [book = '', chapter, first, last = first] = passage.split(/[ :-]/);
  const ref = { book, chapter: Number(chapter), verseStart: Number(first), verseEnd: Number(last) };
  if (!passageExists(ref)) throw new Error(`The reflection plan names ${passage}, which is no passage.`);
  return ref;
}

export function addPlan(database: Database): void {
  database.exec(`
    CREATE TABLE plan_items (
      day_index INTEGER PRIMARY KEY,
      theme TEXT NOT NULL,
      ref INTEGER NOT NULL,
      teaching TEXT NOT NULL,
      prayer TEXT NOT NULL
    )
  `);
  const insert = database.prepare('INSERT INTO plan_items VALUES (?, ?, ?, ?, ?)');
  let dayIndex = 0;
  for (const name of readdirSync(FOLDER).sort()) {
    if (!name.endsWith('.json')) continue;
    const { theme, days } = weekSchema.parse(JSON.parse(readFileSync(`${FOLDER}/${name}`, 'utf8')));
    for (const { passage, teaching, prayer } of days) {
      insert.run(dayIndex++, theme, packRef(parsePassage(passage)), teaching, prayer);
    }
  }
}
