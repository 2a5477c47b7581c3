import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Citation } from '../../../core/jobs/result';
import { idColumn } from './columns';
import { notes } from './notes';

export const flashcards = sqliteTable(
  'flashcards',
  {
    id: idColumn(),
    /** Null for a card made from a verse. */
    noteId: text().references(() => notes.id, { onDelete: 'cascade' }),
    front: text().notNull(),
    back: text().notNull(),
    citation: text({ mode: 'json' }).$type<Citation>(),
    lastResult: text({ enum: ['again', 'good'] }),
    reviewCount: integer().notNull().default(0),
  },
  (table) => [index('flashcards_by_note').on(table.noteId)],
);
