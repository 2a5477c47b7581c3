import { inArray } from 'drizzle-orm';
import { audioPartsOf } from '../../core/notes/note';
import type { Db } from './db';
import { markDiscarded } from './discardedFiles';
import { listOf } from './listOf';
import { attachments, notes } from './schema';

/** Removes the notes with all rows that belong to them, and marks their files for the sweep. */
export async function removeNoteRows(tx: Db, ids: string[]): Promise<void> {
  const photos = await tx
    .select({ uri: attachments.imageUri })
    .from(attachments)
    .where(inArray(attachments.noteId, listOf(ids)));
  const removed = await tx
    .delete(notes)
    .where(inArray(notes.id, listOf(ids)))
    .returning({ audioUri: notes.audioUri, audioParts: notes.audioParts, durationSec: notes.durationSec });
  await markDiscarded(
    tx,
    [...photos, ...removed.flatMap(audioPartsOf)].map(({ uri }) => uri),
  );
}
