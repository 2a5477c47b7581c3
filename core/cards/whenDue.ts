import { localDateOf } from '../localDate';
import { plural } from '../plural';
import { daysBetween } from '../reflection/dates';

/** "now", "tomorrow" or "in 12 days". */
export function whenDue(dueAt: number, today: string): string {
  const days = daysBetween(today, localDateOf(dueAt));
  if (days <= 0) return 'now';
  return days === 1 ? 'tomorrow' : `in ${plural(days, 'day')}`;
}
