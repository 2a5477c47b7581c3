import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Citation, ResultRef, TranscriptSegment } from '../../../core/jobs/result';
import { idColumn, timeColumn } from './columns';
import { noteIdColumn } from './notes';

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

export const aiJobs = sqliteTable('ai_jobs', {
  id: idColumn(),
  noteId: noteIdColumn().unique(),
  kind: text({ enum: ['audio', 'link', 'passage', 'question'] }).notNull(),
  remoteId: text(),
  state: text({ enum: ['queued', 'uploading', 'processing', 'done', 'failed'] }).notNull(),
  attempts: integer().notNull().default(0),
});

export type AiResult = typeof aiResults.$inferSelect;
