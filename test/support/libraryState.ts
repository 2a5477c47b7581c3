import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { sortBy } from 'es-toolkit';
import * as schema from '../../app/db/schema';

const DERIVED = ['indexedNotes', 'noteReferences'];

export async function allRows({ library }) {
  const rows = {};
  for (const [name, table] of Object.entries(schema)) {
    if (!is(table, SQLiteTable) || DERIVED.includes(name)) continue;
    rows[name] = sortBy(await library.db.select().from(table), [(row) => JSON.stringify(row)]);
  }
  return rows;
}

export const filesUnder = (root) =>
  readdirSync(root, { recursive: true }).filter((path) => statSync(join(root, path)).isFile());

/** Every row of the user's, and the hash of every media file. */
export async function libraryState(context) {
  const media = filesUnder(context.root).filter((path) => path.startsWith('media'));
  const hashOf = (path) =>
    createHash('sha256')
      .update(readFileSync(join(context.root, path)))
      .digest('hex');
  return {
    rows: await allRows(context),
    files: Object.fromEntries(media.map((path) => [path, hashOf(path)])),
  };
}
