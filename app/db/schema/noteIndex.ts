import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { refColumn } from './columns';
import { noteIdColumn } from './notes';

/**
 * The parts of a note that are indexed apart, so that typing never re-reads a transcript.
 * Each is one bit; the triggers in the migration `0001_note_index.sql` use the same numbers.
 */
export const NOTE_PART = { heading: 1, typed: 2, ai: 4, slides: 8, cards: 16, transcript: 32 } as const;

/** A part's row in the full-text table `note_search` is its note's key times this, plus its bit. */
export const ROWS_PER_KEY = 64;

/** Like `noteReferences`, it is derived from the notes and is no part of a backup. */
export const indexedNotes = sqliteTable(
  'indexed_notes',
  {
    key: integer().primaryKey(),
    noteId: noteIdColumn().unique(),
    /** The parts that changed since they were indexed. */
    stale: integer().notNull(),
    /** Higher for a pinned or newer note, so that thousands of hits are ordered without reading their notes. */
    precedence: integer().notNull(),
  },
  (table) => [
    index('indexed_notes_stale')
      .on(table.key)
      .where(sql`stale > 0`),
  ],
);

export const noteReferences = sqliteTable(
  'note_references',
  {
    noteId: noteIdColumn(),
    part: integer().notNull(),
    ref: refColumn().notNull(),
    origin: text({ enum: ['typed', 'slide', 'heard', 'scanned'] }).notNull(),
    atSec: real(),
  },
  (table) => [
    index('note_references_by_ref').on(table.ref, table.noteId, table.atSec, table.origin),
    index('note_references_by_note').on(table.noteId, table.part),
  ],
);

export type NotePart = keyof typeof NOTE_PART;
export type NoteReference = Pick<typeof noteReferences.$inferSelect, 'ref' | 'origin' | 'atSec'>;
