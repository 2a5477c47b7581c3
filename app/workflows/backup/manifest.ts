import { z } from 'zod';

/** All that every format, past or future, has in common. */
export const identitySchema = z.object({ app: z.literal('sundayleaf'), format: z.int().positive() });

export const manifestSchema = identitySchema.extend({
  createdAt: z.number(),
  noteCount: z.int().nonnegative(),
  omitsMedia: z.boolean().default(false),
  preferences: z.looseObject({}),
});

export type Manifest = z.infer<typeof manifestSchema>;
