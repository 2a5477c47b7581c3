import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { HIGHLIGHT_COLORS } from '../../../core/scripture/highlights';
import { idColumn, refColumn, timeColumn } from './columns';

export const highlights = sqliteTable(
  'highlights',
  {
    id: idColumn(),
    ref: refColumn().notNull(),
    color: text({ enum: HIGHLIGHT_COLORS }).notNull(),
    createdAt: timeColumn().notNull(),
  },
  (table) => [index('highlights_by_ref').on(table.ref)],
);

export const verseNotes = sqliteTable(
  'verse_notes',
  { id: idColumn(), ref: refColumn().notNull(), text: text().notNull(), updatedAt: timeColumn().notNull() },
  (table) => [index('verse_notes_by_ref').on(table.ref)],
);

export const savedPassages = sqliteTable(
  'saved_passages',
  { id: idColumn(), ref: refColumn().notNull(), label: text(), createdAt: timeColumn().notNull() },
  (table) => [index('saved_passages_by_ref').on(table.ref)],
);

export type Highlight = typeof highlights.$inferSelect;
export type VerseNote = typeof verseNotes.$inferSelect;
export type SavedPassage = typeof savedPassages.$inferSelect;
