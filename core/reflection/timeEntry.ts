import { z } from 'zod';
import { numberIn } from '../typedNumber';

export const DAY_HALVES = ['AM', 'PM'] as const;

const numberUpTo = (most: number, problem: string, whenEmpty = NaN): z.ZodType<number, string> =>
  z
    .string()
    .transform((typed) => numberIn(typed) ?? whenEmpty)
    .refine((number) => number <= most, problem);

/** A time as it stands in a form's fields. An hour that only a 24-hour clock has means the same in either half. */
export const timeEntrySchema = z
  .object({
    hour: numberUpTo(23, 'Enter an hour of the day.'),
    minute: numberUpTo(59, 'Enter a minute from 0 to 59.', 0),
    /** Null on a 24-hour clock. */
    half: z.enum(DAY_HALVES).nullable(),
  })
  .transform(({ hour, minute, half }) => ({
    hour: half && hour >= 1 && hour <= 12 ? (hour % 12) + 12 * DAY_HALVES.indexOf(half) : hour,
    minute,
  }));

export function timeEntryOf(
  { hour, minute }: z.output<typeof timeEntrySchema>,
  twelveHours: boolean,
): z.input<typeof timeEntrySchema> {
  return {
    hour: String(twelveHours ? hour % 12 || 12 : hour),
    minute: String(minute).padStart(2, '0'),
    half: twelveHours ? DAY_HALVES[hour < 12 ? 0 : 1] : null,
  };
}
