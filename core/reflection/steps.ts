export const REFLECTION_STEPS = ['verse', 'teaching', 'prayer'] as const;

export type ReflectionStep = (typeof REFLECTION_STEPS)[number];

export const STEP_NAMES: Record<ReflectionStep, string> = {
  verse: 'Verse',
  teaching: 'Teaching',
  prayer: 'Prayer',
};
