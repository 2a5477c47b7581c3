import { isNotNull, sql } from 'drizzle-orm';
import type { NoteAudio } from '../../core/notes/note';
import type { Db } from './db';
import { attachments, discardedFiles, type Note, notes } from './schema';
import { allTables } from './tableUse';

export type AudioNote = NoteAudio & Pick<Note, 'id' | 'title' | 'createdAt'>;

export function listAudioNotes(db: Db): Promise<AudioNote[]> {
  const { id, title, createdAt, audioUri, audioParts, durationSec } = notes;
  return db
    .select({ id, title, createdAt, audioUri, audioParts, durationSec })
    .from(notes)
    .where(isNotNull(audioUri));
}

export async function listPhotoUris(db: Db): Promise<string[]> {
  return (await db.select({ uri: attachments.imageUri }).from(attachments)).map(({ uri }) => uri);
}

export async function databaseSize(db: Db): Promise<number> {
  const [row] = await db.values<[number]>(
    sql`SELECT page_count * page_size FROM pragma_page_count, pragma_page_size`,
  );
  return row![0];
}

/** Empties every table but the list of files still to be swept. */
export async function deleteAllRows(tx: Db): Promise<void> {
  for (const table of allTables()) if (table !== discardedFiles) await tx.delete(table);
}

/** Deleted text lingers in free pages and in the journal until both are rewritten. */
export async function scrubDatabase(db: Db): Promise<void> {
  await db.run(sql`VACUUM`);
  await db.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
