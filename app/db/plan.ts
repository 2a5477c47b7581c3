import { eq, sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Db } from './db';
import { refColumn } from './schema/columns';

/** In the bundled database. */
const planItems = sqliteTable('plan_items', {
  dayIndex: integer().primaryKey(),
  theme: text().notNull(),
  ref: refColumn().notNull(),
  teaching: text().notNull(),
  prayer: text().notNull(),
});

export type PlanItem = typeof planItems.$inferSelect;

/** The plan goes round in both directions, since a clock can be set to before the first use. */
export async function readPlanItem(db: Db, day: number): Promise<PlanItem> {
  const length = sql`(select max(day_index) + 1 from ${planItems})`;
  const dayIndex = sql`(cast(${day} as integer) % ${length} + ${length}) % ${length}`;
  return (await db.select().from(planItems).where(eq(planItems.dayIndex, dayIndex)).get())!;
}
