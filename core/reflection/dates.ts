import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

// Local dates are counted as UTC midnights, where every day has 24 hours and none is skipped.

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / millisecondsInDay;

export const shiftDate = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * millisecondsInDay).toISOString().slice(0, 10);

const NIGHT_ENDS_AT_HOUR = 3;

/** A reflection in use during the last hour of its day can still be finished in the small hours. */
export const runsPastMidnight = (lastUsedAt: number, now: Date): boolean =>
  now.getHours() < NIGHT_ENDS_AT_HOUR && lastUsedAt >= startOfDay(now).getTime() - millisecondsInHour;
