import { eq } from 'drizzle-orm';
import type { AnkiCard } from '../../core/share/anki';
import type { NoteContents } from '../../core/share/noteSections';
import type { Db } from './db';
import { attachments, flashcards } from './schema';

export const listSharedPhotos = (db: Db, noteId: string): Promise<NoteContents['photos']> =>
  db.select().from(attachments).where(eq(attachments.noteId, noteId)).orderBy(attachments.createdAt);

/** Those of every note, and those made from verses. */
export const listAllCards = (db: Db): Promise<AnkiCard[]> =>
  db
    .select({
      id: flashcards.id,
      front: flashcards.front,
      back: flashcards.back,
      generated: flashcards.generated,
    })
    .from(flashcards);
