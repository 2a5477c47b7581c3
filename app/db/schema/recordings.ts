import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { idColumn } from './columns';
import { noteIdColumn } from './notes';

/** Files as the recorder wrote them. A row stays until its sound is safe in the note's own audio. */
export const recordingSegments = sqliteTable(
  'recording_segments',
  {
    id: idColumn(),
    noteId: noteIdColumn(),
    position: integer().notNull(),
    path: text().notNull(),
    /**
     * A `copy` was set aside during a call, in case the system starts the take's file afresh.
     * A `damaged` one could not be read in full, and is kept until the user lets it go.
     * A `spare` is in the note's audio already, and is kept until the next launch in case of a power cut.
     */
    kind: text({ enum: ['take', 'copy', 'damaged', 'spare'] }).notNull(),
  },
  (table) => [index('recording_segments_by_note').on(table.noteId)],
);

/** What happened to a recording, shown on its note: the user may not have been looking at the time. */
export const recordingRemarks = sqliteTable(
  'recording_remarks',
  {
    noteId: noteIdColumn(),
    kind: text({ enum: ['silence', 'storageFull', 'recovered'] }).notNull(),
    startSec: real().notNull(),
    endSec: real().notNull(),
  },
  (table) => [primaryKey({ columns: [table.noteId, table.kind, table.startSec] })],
);

export type SegmentRow = typeof recordingSegments.$inferSelect;
export type RecordingRemark = typeof recordingRemarks.$inferSelect;
