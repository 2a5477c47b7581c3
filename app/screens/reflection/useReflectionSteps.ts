import { useEffect, useState } from 'react';
import { REFLECTION_STEPS, type ReflectionStep } from '../../../core/reflection/steps';
import { saveReflectionDay } from '../../db/reflectionDays';
import { useJournal } from '../../store/reflection';
import { useServices } from '../../store/services';
import { type Action, useAction } from '../../store/useAction';
import type { Autosave } from '../../store/useAutosave';
import { completeReflection } from '../../workflows/reflection/completeReflection';
import type { Reflection } from '../../workflows/reflection/currentReflection';

interface ReflectionSteps {
  step: ReflectionStep;
  move: (by: 1 | -1) => void;
  journal: Autosave;
  complete: Action<[]>;
}

/** For one date: remount it for another. */
export function useReflectionSteps({ date, dayIndex, saved }: Reflection): ReflectionSteps {
  const services = useServices();
  const [step, setStep] = useState(saved?.step ?? 'verse');
  const journal = useJournal({ date, dayIndex }, saved?.journal);

  useEffect(() => {
    const { library, clock, notices } = services;
    saveReflectionDay(library.db, { date, dayIndex }, { step }, clock.now()).catch((error: unknown) =>
      notices.showFailure(error, 'Your place in the reflection couldn’t be saved.'),
    );
  }, [services, date, dayIndex, step]);

  return {
    step,
    journal,
    move: (by) => setStep(REFLECTION_STEPS[REFLECTION_STEPS.indexOf(step) + by] ?? step),
    complete: useAction(async () => {
      if (await journal.flush()) await completeReflection(services, { date, dayIndex });
    }),
  };
}
