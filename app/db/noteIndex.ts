import { and, desc, eq, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';
import type { Db } from './db';
import {
  indexedNotes,
  NOTE_PART,
  type NotePart,
  type NoteReference,
  noteReferences,
  ROWS_PER_KEY,
} from './schema';

const REFERENCES_PER_INSERT = 500;

// A bound 0 would hide the partial index from the query planner.
const isStale = sql`${indexedNotes.stale} > 0`;

interface StalePart {
  key: number;
  noteId: string;
  part: NotePart;
}

const partsIn = (bits: number): NotePart[] =>
  (Object.keys(NOTE_PART) as NotePart[]).filter((part) => bits & NOTE_PART[part]);

export const countStaleNotes = async (db: Db): Promise<number> => db.$count(indexedNotes, isStale);

export async function listStaleParts(db: Db, noteLimit: number): Promise<StalePart[]> {
  const rows = await db
    .select()
    .from(indexedNotes)
    .where(isStale)
    .orderBy(desc(indexedNotes.key))
    .limit(noteLimit);
  return rows.reverse().flatMap(({ stale, ...note }) => partsIn(stale).map((part) => ({ ...note, part })));
}

export async function replaceIndexedPart(
  tx: Db,
  { key, noteId, part }: StalePart,
  { text, references }: { text: string; references: NoteReference[] },
): Promise<void> {
  const bit = NOTE_PART[part];
  await tx.run(sql`
    INSERT OR REPLACE INTO note_search (rowid, text)
    VALUES (CAST(${key * ROWS_PER_KEY + bit} AS INTEGER), ${text})`);
  await tx.delete(noteReferences).where(and(eq(noteReferences.noteId, noteId), eq(noteReferences.part, bit)));
  for (const some of chunk(references, REFERENCES_PER_INSERT)) {
    await tx.insert(noteReferences).values(some.map((reference) => ({ ...reference, noteId, part: bit })));
  }
  await tx
    .update(indexedNotes)
    .set({ stale: sql`${indexedNotes.stale} & ${~bit}` })
    .where(eq(indexedNotes.key, key));
}
