import { z } from 'zod';

const MAX_FOLDER_NAME = 40;
const MAX_DETAIL = 80;

const tidy = (name: string): string =>
  name
    .normalize()
    .replace(/[\s\u200b]+/g, ' ')
    .trim();

/** A name as it is compared with others: case and outer spaces make no difference. */
export const nameKey = (name: string): string => tidy(name).toUpperCase().toLowerCase();

/** Counts an emoji or a rare character once, though JavaScript stores it as two. */
const nameOfAtMost = (limit: number): z.ZodString =>
  z
    .string()
    .overwrite(tidy)
    .refine((name) => Array.from(name).length <= limit, `Use at most ${limit} characters.`);

export const folderNameSchema = nameOfAtMost(MAX_FOLDER_NAME).min(1, 'Give the folder a name.');

export const sermonDetailsSchema = z.object({
  speaker: nameOfAtMost(MAX_DETAIL),
  series: nameOfAtMost(MAX_DETAIL),
  preachedOn: z.iso.date().nullable(),
});

export type SermonDetails = z.infer<typeof sermonDetailsSchema>;

/** Earlier names that hold what has been typed so far, without the one already typed in full. */
export function suggestNames(earlier: string[], typed: string): string[] {
  const key = nameKey(typed);
  return earlier.filter((name) => nameKey(name).includes(key) && nameKey(name) !== key);
}
