import { isNotNull, type SQL, sql } from 'drizzle-orm';
import type { Db } from './db';
import { reflectionDays } from './schema';

/** Counting a span of dates is far cheaper than testing each, so a streak of years is crossed in long strides. */
const STRIDES = [256, 16, 1];

/** The consecutive completed dates that end today, or yesterday while today is not yet complete. */
export async function streakOn(db: Db, today: string): Promise<number> {
  const completedIn = (daysAgo: SQL, span: number): SQL => sql`(
    select count(*) from reflection_days where completed_at is not null
    and date > date(julianday(${today}) - ${daysAgo} - ${span}) and date <= date(julianday(${today}) - ${daysAgo})
  )`;
  const strideBack = (from: SQL, stride: number): SQL => sql`(
    with recursive walk(ago) as (
      select ${from} union all select ago + ${stride} from walk where ${completedIn(sql`ago`, stride)} = ${stride}
    ) select max(ago) from walk
  )`;

  const daysSinceMissed = STRIDES.reduce(strideBack, sql`1`);
  const [row] = await db.values<[number]>(sql`select ${daysSinceMissed} - 1 + ${completedIn(sql`0`, 1)}`);
  return row![0];
}

export const countCompletedDays = async (db: Db): Promise<number> =>
  db.$count(reflectionDays, isNotNull(reflectionDays.completedAt));
