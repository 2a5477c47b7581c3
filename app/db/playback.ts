import { eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import { type AudioPart, audioPartsOf } from '../../core/notes/note';
import type { Db } from './db';
import { notes, playbackPositions } from './schema';

export interface Playable {
  noteId: string;
  title: string;
  speaker: string | null;
  parts: AudioPart[];
  durationSec: number;
}

/** Null when the note is gone or has no audio. */
export async function findPlayable(db: Db, noteId: string): Promise<Playable | null> {
  const { title, speaker, audioUri, durationSec, audioParts } = notes;
  const note = await db
    .select({ title, speaker, audioUri, durationSec, audioParts })
    .from(notes)
    .where(eq(notes.id, noteId))
    .get();
  const parts = note ? audioPartsOf(note) : [];
  if (!note || parts.length === 0) return null;
  return {
    noteId,
    title: note.title,
    speaker: note.speaker,
    parts,
    durationSec: sumBy(parts, (part) => part.durationSec),
  };
}

export async function findPlaybackPosition(db: Db, noteId: string): Promise<number> {
  const row = await db.select().from(playbackPositions).where(eq(playbackPositions.noteId, noteId)).get();
  return row?.atSec ?? 0;
}

export async function savePlaybackPosition(db: Db, noteId: string, atSec: number): Promise<void> {
  await db
    .insert(playbackPositions)
    .values({ noteId, atSec })
    .onConflictDoUpdate({ target: playbackPositions.noteId, set: { atSec } });
}
