import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { REFLECTION_STEPS } from '../../../core/reflection/steps';
import { timeColumn } from './columns';

export const reflectionDays = sqliteTable(
  'reflection_days',
  {
    /** A local date, YYYY-MM-DD. */
    date: text().primaryKey(),
    /** The plan item that was read, kept so that a longer plan leaves past days as they were. */
    dayIndex: integer().notNull(),
    step: text({ enum: REFLECTION_STEPS }).notNull(),
    completedAt: timeColumn(),
    updatedAt: timeColumn().notNull(),
    journal: text(),
  },
  (table) => [
    index('reflection_days_completed')
      .on(table.date)
      .where(sql`completed_at is not null`),
  ],
);

export type ReflectionDay = typeof reflectionDays.$inferSelect;
