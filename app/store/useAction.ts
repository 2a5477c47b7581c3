import { useRef, useState } from 'react';
import { useServices } from './services';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  busy: boolean;
}

/** What a tap sets off. A second tap while it runs does nothing, and a failure is shown. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>): Action<Args> {
  const { notices } = useServices();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      notices.showFailure(error);
    }
    running.current = false;
    setBusy(false);
  }

  return { run, busy };
}
