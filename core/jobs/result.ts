import { z } from 'zod';
import { BOOK_CODES } from '../scripture/books';

export const AI_DISCLAIMER =
  'AI output may be incomplete or wrong. Check it against the source and Scripture.';

export const passageRefSchema = z.object({
  book: z.enum(BOOK_CODES),
  chapter: z.int(),
  verseStart: z.int(),
  verseEnd: z.int(),
});

const seconds = z.number().nonnegative();

const segmentSchema = z.object({
  text: z.string(),
  startSec: seconds.optional(),
  endSec: seconds.optional(),
});

/** Words of the source that support a claim, and where in the audio they begin. */
const citationSchema = z.object({ quote: z.string(), atSec: seconds.optional() });

/** `source`: our own finder found it in the material. `suggested`: only the model offers it. */
const resultRefSchema = passageRefSchema.extend({
  origin: z.enum(['source', 'suggested']),
  atSec: seconds.optional(),
});

/** Any part may be absent, and is then empty. */
export const jobResultSchema = z.object({
  /** The models that made it, in words for the user. */
  engine: z.string().optional(),
  title: z.string().optional(),
  summary: z.string().optional(),
  takeaways: z.array(z.string()).default([]),
  /** One for each takeaway, in the same order. */
  takeawayCitations: z.array(citationSchema.nullable()).default([]),
  transcript: z.array(segmentSchema).default([]),
  references: z.array(resultRefSchema).default([]),
  insights: z.array(z.string()).default([]),
  prompts: z.array(z.string()).default([]),
  prayer: z.string().optional(),
  flashcards: z
    .array(z.object({ front: z.string(), back: z.string(), citation: citationSchema.optional() }))
    .default([]),
});

export type TranscriptSegment = z.infer<typeof segmentSchema>;
export type Citation = z.infer<typeof citationSchema>;
export type ResultRef = z.infer<typeof resultRefSchema>;
export type JobResult = z.infer<typeof jobResultSchema>;
