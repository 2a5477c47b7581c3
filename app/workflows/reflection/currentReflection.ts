import { localDateOf } from '../../../core/localDate';
import { daysBetween, runsPastMidnight, shiftDate } from '../../../core/reflection/dates';
import type { Db } from '../../db/db';
import { type PlanItem, readPlanItem } from '../../db/plan';
import { findReflectionDay } from '../../db/reflectionDays';
import type { ReflectionDay } from '../../db/schema';
import type { Context } from '../context';

export interface Reflection extends PlanItem {
  date: string;
  /** Null until it is begun. */
  saved: ReflectionDay | null;
}

async function findOpenDay(db: Db, now: Date): Promise<ReflectionDay | null> {
  const today = localDateOf(now);
  const begunToday = await findReflectionDay(db, today);
  if (begunToday) return begunToday;
  const lastNight = await findReflectionDay(db, shiftDate(today, -1));
  return lastNight?.completedAt === null && runsPastMidnight(lastNight.updatedAt, now) ? lastNight : null;
}

/** Today's reflection, or the one that was under way at midnight. */
export async function currentReflection(
  { library, bundled, preferences, clock }: Pick<Context, 'library' | 'bundled' | 'preferences' | 'clock'>,
  db: Db = library.db,
): Promise<Reflection> {
  const now = clock.now();
  const saved = await findOpenDay(db, now);
  const date = saved?.date ?? localDateOf(now);
  const day = saved?.dayIndex ?? daysBetween(preferences.store.getState().firstUseDate, date);
  return { ...(await readPlanItem(bundled, day)), date, saved };
}
