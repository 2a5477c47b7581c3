const WORK_SLICE_MS = 30;

/**
 * Await the result between steps of long work, and it gives the interface a turn now and then.
 * A phone reads files synchronously, so a loop over a long one would otherwise freeze the screen.
 */
export function createPacer(): () => Promise<void> {
  let yieldedAt = Date.now();
  return async () => {
    if (Date.now() - yieldedAt < WORK_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    yieldedAt = Date.now();
  };
}
