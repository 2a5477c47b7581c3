import { localDateOf } from '../../../core/localDate';
import {
  type DayKey,
  deleteReflectionDay,
  findReflectionDay,
  saveReflectionDay,
} from '../../db/reflectionDays';
import type { Context } from '../context';

/** Credits the date of completion. A reflection begun on another date moves there, with its passage and journal. */
export async function completeReflection(
  { library, clock, device }: Pick<Context, 'library' | 'clock' | 'device'>,
  { date, dayIndex }: DayKey,
): Promise<void> {
  const now = clock.now();
  const today = localDateOf(now);

  await library.transaction(async (tx) => {
    const begun = await findReflectionDay(tx, date);
    if (begun?.completedAt) return;
    await deleteReflectionDay(tx, date);

    // After travel or a change of clock, today may have a day of its own already.
    const existing = await findReflectionDay(tx, today);
    const journal = [existing?.journal, begun?.journal].filter(Boolean).join('\n\n') || null;
    const completion = { dayIndex, step: 'prayer', completedAt: now.getTime() } as const;
    const changes = existing?.completedAt ? { journal } : { journal, ...completion };
    await saveReflectionDay(tx, { date: today, dayIndex }, changes, now);
  });
  device.haptic('success');
}
