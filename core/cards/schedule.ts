import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { fsrs, Rating } from 'ts-fsrs';
import type { CardProgress, CardResult } from './card';

const scheduler = fsrs();

/**
 * Again leaves a card due, behind the others. Good puts it off by whole local days,
 * so that a card answered in the evening is waiting on the morning of its day.
 */
export function progressAfter(card: CardProgress, result: CardResult, now: Date): CardProgress {
  // A clock set back must not make the time since the last review negative.
  const elapsedDays = Math.max(0, differenceInCalendarDays(now, card.reviewedAt ?? now));
  const memory = scheduler.next_state(card, elapsedDays, result === 'good' ? Rating.Good : Rating.Again);
  const due =
    result === 'good'
      ? startOfDay(addDays(now, scheduler.next_interval(memory.stability, elapsedDays)))
      : now;
  return {
    ...memory,
    lastResult: result,
    reviewCount: card.reviewCount + 1,
    reviewedAt: now.getTime(),
    dueAt: due.getTime(),
  };
}
