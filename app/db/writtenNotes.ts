import { and, eq, isNull, notExists, sql } from 'drizzle-orm';
import type { Db } from './db';
import { attachments, flashcards, notes } from './schema';

/** Deletes a written note only if the user has put nothing at all into it. */
export async function deleteIfUntouched(db: Db, noteId: string): Promise<void> {
  await db
    .delete(notes)
    .where(
      and(
        eq(notes.id, noteId),
        eq(notes.source, 'written'),
        eq(notes.titleIsAutomatic, true),
        eq(notes.pinned, false),
        sql`trim(${notes.userText}, ${' \t\r\n'}) = ''`,
        ...[notes.folderId, notes.speaker, notes.series, notes.preachedOn].map(isNull),
        ...[attachments, flashcards].map((table) =>
          notExists(db.select({ id: table.id }).from(table).where(eq(table.noteId, noteId))),
        ),
      ),
    );
}
