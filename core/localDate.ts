import { lightFormat } from 'date-fns/lightFormat';

/** The calendar date on the device at that moment, as YYYY-MM-DD. */
export const localDateOf = (moment: Date | number): string => lightFormat(moment, 'yyyy-MM-dd');
