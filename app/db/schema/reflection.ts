import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { timeColumn } from './columns';

export const reflectionDays = sqliteTable('reflection_days', {
  /** A local date, YYYY-MM-DD. */
  date: text().primaryKey(),
  step: text({ enum: ['verse', 'teaching', 'prayer'] }).notNull(),
  journal: text(),
  completedAt: timeColumn(),
});
