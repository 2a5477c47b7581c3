import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** "January 10" */
export const shortDayName = (date: string): string => format(parseISO(date), 'MMMM d');

/** "Sunday, January 10" */
export const dayName = (date: string): string => format(parseISO(date), 'EEEE, MMMM d');

/** "January 2027", from YYYY-MM. */
export const monthName = (month: string): string => format(parseISO(month), 'MMMM yyyy');
