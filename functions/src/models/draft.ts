import { z } from 'zod';

const MAX_ITEMS = 30;

const words = z.string().trim();
const takeaway = z.object({ quote: words, text: words });
const flashcard = z.object({ quote: words, front: words, back: words });
const reference = z.object({
  book: words,
  chapter: z.number(),
  verseStart: z.number(),
  verseEnd: z.number(),
});
const material = z.enum(['teaching', 'music', 'other']);

/** What a model is asked for. A quote comes before its claim, so that the claim is written with the quote in view. */
export const askedSchema = z.object({
  material,
  title: words,
  summary: words,
  takeaways: z.array(takeaway),
  references: z.array(reference),
  insights: z.array(words),
  prompts: z.array(words),
  prayer: words,
  flashcards: z.array(flashcard),
});

/** What a writer makes, before any of it is checked against the source. */
export type Draft = z.infer<typeof askedSchema>;

const wellFormed = <Item>(item: z.ZodType<Item>): z.ZodType<Item[]> =>
  z
    .array(z.unknown())
    .transform((items) => items.slice(0, MAX_ITEMS).flatMap((each) => item.safeParse(each).data ?? []))
    .catch([]);

const optionalWords = words.catch('');

/** What is taken from a model: a missing or malformed part is empty, and a malformed item is left out. */
export const receivedSchema: z.ZodType<Draft> = z.object({
  material: material.catch('teaching'),
  title: optionalWords,
  summary: optionalWords,
  takeaways: wellFormed(takeaway.extend({ quote: optionalWords })),
  references: wellFormed(reference),
  insights: wellFormed(words),
  prompts: wellFormed(words),
  prayer: optionalWords,
  flashcards: wellFormed(flashcard.extend({ quote: optionalWords })),
});

export const EMPTY_DRAFT: Draft = receivedSchema.parse({});
