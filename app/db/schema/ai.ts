import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { AudioRange } from '../../../core/audio/audioRange';
import type { JOB_STATES, JobError, JobKind } from '../../../core/jobs/contract';
import type { Citation, JobResult, ResultRef, TranscriptSegment } from '../../../core/jobs/result';
import type { NoteStatus } from '../../../core/notes/note';
import type { PassageRef } from '../../../core/scripture/passageRef';
import { idColumn, timeColumn } from './columns';
import { noteIdColumn, notes } from './notes';

export const aiResults = sqliteTable('ai_results', {
  noteId: noteIdColumn().primaryKey(),
  engine: text(),
  generatedAt: timeColumn().notNull(),
  /** When the user last corrected any of it. */
  editedAt: timeColumn(),
  hasTimestamps: integer({ mode: 'boolean' }).notNull(),
  summary: text(),
  takeaways: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  takeawayCitations: text({ mode: 'json' }).$type<(Citation | null)[]>().notNull().default([]),
  references: text({ mode: 'json' }).$type<ResultRef[]>().notNull().default([]),
  insights: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  prompts: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  prayer: text(),
  transcript: text({ mode: 'json' }).$type<TranscriptSegment[]>().notNull().default([]),
});

/** What the user agreed to send. A null range is all of the audio. */
export type JobRequest =
  | { kind: 'audio'; range: AudioRange | null }
  | { kind: 'link'; link: string }
  | { kind: 'passage'; ref: PassageRef; text: string }
  | { kind: 'question'; question: string };

export interface JobFailure {
  /** `device` is a fault on the phone, such as a full disk. */
  code: JobError['code'] | 'device';
  message: string;
}

/** A note's latest job. Its id is also the server's name for it. */
export const aiJobs = sqliteTable(
  'ai_jobs',
  {
    id: idColumn(),
    noteId: noteIdColumn().unique(),
    kind: text().$type<JobKind>().notNull(),
    remoteId: text(),
    state: text().$type<(typeof JOB_STATES)[number]>().notNull(),
    attempts: integer().notNull().default(0),
    /** The only account that it may go out under. */
    ownerUid: text().notNull(),
    request: text({ mode: 'json' }).$type<JobRequest>().notNull(),
    /** Where the upload carries on. */
    nextPart: integer().notNull().default(0),
    /** Set by "Retry later". */
    notBefore: timeColumn(),
    /** The user chose to send this one without waiting for Wi-Fi. */
    anyNetwork: integer({ mode: 'boolean' }).notNull().default(false),
    failure: text().$type<JobFailure['code']>(),
    /** What Cancel restores. */
    earlierStatus: text().$type<NoteStatus>().notNull(),
    earlierError: text(),
    /** The `editedAt` of the result that the user agreed to replace. */
    replacesEditAt: timeColumn(),
    /** A result that waits for the user's word, because they made edits after agreeing. */
    heldResult: text({ mode: 'json' }).$type<JobResult>(),
  },
  (table) => [index('ai_jobs_by_state').on(table.state)],
);

/** Everything ever sent. A row outlives its job and its note, so the server's copy can be removed after either. */
export const aiSendings = sqliteTable(
  'ai_sendings',
  {
    /** The job's. */
    id: idColumn(),
    noteId: text().references(() => notes.id, { onDelete: 'set null' }),
    ownerUid: text().notNull(),
    kind: text().$type<JobKind>().notNull(),
    range: text({ mode: 'json' }).$type<AudioRange>(),
    processor: text(),
    /** Null while every try has been made without a connection. */
    sentAt: timeColumn(),
    /** How much the server has confirmed. */
    sentBytes: integer().notNull().default(0),
    /** True until the server confirms that it holds nothing of the job. */
    onServer: integer({ mode: 'boolean' }).notNull().default(true),
  },
  (table) => [
    index('ai_sendings_by_note').on(table.noteId),
    index('ai_sendings_on_server').on(table.onServer),
  ],
);

export type AiResult = typeof aiResults.$inferSelect;
export type AiJob = typeof aiJobs.$inferSelect;
