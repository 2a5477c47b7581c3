import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { TimeOfDay } from '../../ports/notifier';

/** "January 10" */
export const shortDayName = (date: string): string => format(parseISO(date), 'MMMM d');

/** "Sunday, January 10" */
export const dayName = (date: string): string => format(parseISO(date), 'EEEE, MMMM d');

/** "January 2027", from YYYY-MM. */
export const monthName = (month: string): string => format(parseISO(month), 'MMMM yyyy');

/** With 12 or 24 hours as the device's locale has it. */
export const timeName = ({ hour, minute }: TimeOfDay): string =>
  new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' }).format(
    Date.UTC(2000, 0, 1, hour, minute),
  );

export const usesTwelveHours = (): boolean => !timeName({ hour: 13, minute: 0 }).includes('13');
