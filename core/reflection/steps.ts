export const REFLECTION_STEPS = ['verse', 'teaching', 'prayer'] as const;

export type ReflectionStep = (typeof REFLECTION_STEPS)[number];

const STEP_NAMES: Record<ReflectionStep, string> = { verse: 'Verse', teaching: 'Teaching', prayer: 'Prayer' };

export const stepNumber = (step: ReflectionStep): number => REFLECTION_STEPS.indexOf(step) + 1;

/** "Step 2 of 3: Teaching" */
export const stepLabel = (step: ReflectionStep): string =>
  `Step ${stepNumber(step)} of ${REFLECTION_STEPS.length}: ${STEP_NAMES[step]}`;
