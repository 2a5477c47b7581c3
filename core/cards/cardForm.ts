import { z } from 'zod';

/** Room for the longest passage that a card can be made from. */
const MAX_SIDE_LENGTH = 20_000;

const side = (whenEmpty: string): z.ZodString =>
  z.string().trim().min(1, whenEmpty).max(MAX_SIDE_LENGTH, 'That is too long for a card. Split it in two.');

export const cardFormSchema = z.object({
  front: side('Write a question or a cue.'),
  back: side('Write the answer.'),
});
