import { sql } from 'drizzle-orm';
import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { idColumn, timeColumn } from './columns';
import { noteIdColumn } from './notes';

export const attachments = sqliteTable(
  'attachments',
  {
    id: idColumn(),
    noteId: noteIdColumn(),
    imageUri: text().notNull(),
    createdAt: timeColumn().notNull(),
    atSec: real(),
    /** What the photo says; null until it has been read. */
    text: text(),
  },
  (table) => [
    index('attachments_by_note').on(table.noteId, table.createdAt),
    index('attachments_unread')
      .on(table.createdAt)
      .where(sql`"text" is null`),
  ],
);

/** Moments saved with the Mark button. */
export const audioMarks = sqliteTable(
  'audio_marks',
  { id: idColumn(), noteId: noteIdColumn(), atSec: real().notNull() },
  (table) => [index('audio_marks_by_note').on(table.noteId, table.atSec)],
);

export const playbackPositions = sqliteTable('playback_positions', {
  noteId: noteIdColumn().primaryKey(),
  atSec: real().notNull(),
});

export type Attachment = typeof attachments.$inferSelect;
export type AudioMark = typeof audioMarks.$inferSelect;
