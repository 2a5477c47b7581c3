import { useEffect, useEffectEvent, useState } from 'react';

interface Steps<Step> {
  step: Step | null;
  goTo: (step: Step) => void;
  close: () => void;
}

/**
 * A run of sheets and dialogs. A menu closes just before its item opens the next step,
 * so `onDone` is called only when a step closes and none follows.
 */
export function useSteps<Step extends string>(first: Step, onDone: () => void): Steps<Step> {
  const [step, goTo] = useState<Step | null>(first);
  const finish = useEffectEvent(onDone);
  useEffect(() => {
    if (step === null) finish();
  }, [step]);
  return { step, goTo, close: () => goTo(null) };
}
