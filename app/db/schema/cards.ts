import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { CARD_RESULTS, type CardText } from '../../../core/cards/card';
import type { Citation } from '../../../core/jobs/result';
import { idColumn, refColumn, timeColumn } from './columns';
import { notes } from './notes';

export const flashcards = sqliteTable(
  'flashcards',
  {
    id: idColumn(),
    /** Null for a card made from a verse. */
    noteId: text().references(() => notes.id, { onDelete: 'cascade' }),
    verseRef: refColumn(),
    /** True when the AI wrote it, so that processing the note again may replace it. */
    generated: integer({ mode: 'boolean' }).notNull().default(false),
    lastResult: text({ enum: CARD_RESULTS }),
    reviewCount: integer().notNull().default(0),
    reviewedAt: timeColumn(),
    dueAt: timeColumn().notNull().default(0),
    /** With `difficulty`, the scheduler's model of the user's memory. Both are 0 until the first review. */
    stability: real().notNull().default(0),
    difficulty: real().notNull().default(0),
    front: text().notNull(),
    back: text().notNull(),
    citation: text({ mode: 'json' }).$type<Citation>(),
    /** What the AI wrote, once the user has edited it. */
    original: text({ mode: 'json' }).$type<CardText>(),
  },
  (table) => [index('flashcards_by_note').on(table.noteId), index('flashcards_by_due').on(table.dueAt)],
);

export type Flashcard = typeof flashcards.$inferSelect;
