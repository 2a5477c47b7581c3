import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { localDateOf } from '../localDate';

interface Dated {
  /** A local date, YYYY-MM-DD. */
  preachedOn: string | null;
  createdAt: number;
}

/** A year, "2027", or a month, "2027-01". */
export type Period = string;

export const yearOf = (period: Period): Period => period.slice(0, 4);

const isYear = (period: Period): boolean => period === yearOf(period);

/** When the sermon was preached, or else when its note was made. */
export const sermonDate = ({ preachedOn, createdAt }: Dated): number =>
  preachedOn ? parseISO(preachedOn).getTime() : createdAt;

export const monthOf = (note: Dated): Period => (note.preachedOn ?? localDateOf(note.createdAt)).slice(0, 7);

export const formatNoteDate = (moment: Date | number): string => format(moment, 'MMM d, yyyy');

export const formatPeriod = (period: Period): string =>
  isYear(period) ? period : format(parseISO(period), 'MMM yyyy');

/** Its first moment on the device's calendar, and the first moment after it. */
export function periodBounds(period: Period): { from: number; until: number } {
  const start = parseISO(period);
  return { from: start.getTime(), until: addMonths(start, isYear(period) ? 12 : 1).getTime() };
}
