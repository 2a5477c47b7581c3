import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { type AudioPart, NOTE_SOURCES, NOTE_STATUSES } from '../../../core/notes/note';
import { idColumn, refColumn, timeColumn } from './columns';

export const folders = sqliteTable('folders', {
  id: idColumn(),
  name: text().notNull(),
  /** The name as it is compared: trimmed, in lower case. SQLite's own NOCASE knows only ASCII. */
  nameKey: text().notNull().unique(),
  sortOrder: integer().notNull(),
});

export const notes = sqliteTable(
  'notes',
  {
    id: idColumn(),
    title: text().notNull(),
    /** True until the user writes a title, so that a better one may replace it. */
    titleIsAutomatic: integer({ mode: 'boolean' }).notNull().default(true),
    source: text({ enum: NOTE_SOURCES }).notNull(),
    status: text({ enum: NOTE_STATUSES }).notNull().default('draft'),
    createdAt: timeColumn().notNull(),
    updatedAt: timeColumn().notNull(),
    pinned: integer({ mode: 'boolean' }).notNull().default(false),
    folderId: text().references(() => folders.id, { onDelete: 'set null' }),
    speaker: text(),
    series: text(),
    /** A local date, YYYY-MM-DD. */
    preachedOn: text(),
    audioUri: text(),
    durationSec: real(),
    /** Set only when a recording could not be joined into one file; `audioUri` is then its first part. */
    audioParts: text({ mode: 'json' }).$type<AudioPart[]>(),
    linkUrl: text(),
    question: text(),
    scanRef: refColumn(),
    errorMessage: text(),
    /** For each line of `userText`, the place in the audio where it was begun. */
    paragraphTimes: text({ mode: 'json' }).$type<(number | null)[]>().notNull().default([]),
    userText: text().notNull().default(''),
  },
  (table) => [
    index('notes_by_date').on(table.pinned, table.createdAt, table.id),
    index('notes_by_folder').on(table.folderId, table.pinned, table.createdAt, table.id),
  ],
);

/** The column by which a row belongs to a note and is deleted with it. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from it.
export const noteIdColumn = () =>
  text()
    .notNull()
    .references(() => notes.id, { onDelete: 'cascade' });

export type Note = typeof notes.$inferSelect;
export type Folder = typeof folders.$inferSelect;
