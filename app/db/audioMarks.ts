import { eq } from 'drizzle-orm';
import type { Db } from './db';
import { type AudioMark, audioMarks } from './schema';

export async function addAudioMark(db: Db, noteId: string, atSec: number): Promise<void> {
  await db.insert(audioMarks).values({ noteId, atSec });
}

export function listAudioMarks(db: Db, noteId: string): Promise<AudioMark[]> {
  return db.select().from(audioMarks).where(eq(audioMarks.noteId, noteId)).orderBy(audioMarks.atSec);
}

export async function removeAudioMark(db: Db, id: string): Promise<void> {
  await db.delete(audioMarks).where(eq(audioMarks.id, id));
}
