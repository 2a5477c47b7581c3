import { and, ne, eq } from 'drizzle-orm';
import { awaitsResult } from '../../../core/notes/status';
import { findAiResult } from '../aiResults';
import { listAudioMarks } from '../audioMarks';
import { listCards } from '../cards';
import type { Db } from '../db';
import { findNote } from '../notes';
import { listPhotos } from '../photos';
import {
  folders,
  highlights,
  playbackPositions,
  recordingRemarks,
  recordingSegments,
  reflectionDays,
  savedPassages,
  verseNotes,
} from '../schema';
import type { LibraryRecord, NoteRecord } from './records';

export async function readLibraryRecord(db: Db): Promise<LibraryRecord> {
  return {
    folders: await db.select().from(folders).orderBy(folders.sortOrder),
    highlights: await db.select().from(highlights),
    verseNotes: await db.select().from(verseNotes),
    savedPassages: await db.select().from(savedPassages),
    reflectionDays: await db.select().from(reflectionDays),
    flashcards: await listCards(db, null),
  };
}

/** Jobs stay on their phone, so a note that awaits one is recorded as it was before. */
export async function readNoteRecord(db: Db, id: string): Promise<NoteRecord | null> {
  const note = await findNote(db, id);
  if (!note) return null;
  const result = await findAiResult(db, id);
  const settled = result ? 'ready' : 'draft';
  return {
    note: {
      ...note,
      status: awaitsResult(note.status) ? settled : note.status,
    },
    result,
    attachments: await listPhotos(db, id),
    audioMarks: await listAudioMarks(db, id),
    playbackPositions: await db.select().from(playbackPositions).where(eq(playbackPositions.noteId, id)),
    flashcards: await listCards(db, id),
    recordingRemarks: await db.select().from(recordingRemarks).where(eq(recordingRemarks.noteId, id)),
    recordingSegments: await db
      .select()
      .from(recordingSegments)
      .where(and(eq(recordingSegments.noteId, id), ne(recordingSegments.kind, 'spare'))),
  };
}
