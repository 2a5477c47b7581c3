import { delay } from 'es-toolkit/promise';
import { ServiceError } from '../../ports/aiService';

const FIRST_REST_MS = 500;
const BACKOFF_FACTOR = 1.6;
export const LONGEST_REST_MS = 120_000;

export const backoffMs = (tries: number, longestMs = LONGEST_REST_MS): number =>
  Math.min(longestMs, FIRST_REST_MS * BACKOFF_FACTOR ** tries);

/** One piece of the queue's background work, which rests between tries and can be woken or stopped. */
export interface Errand {
  signal: AbortSignal;
  stop(): void;
  /** Cuts the present rest short, or the next one if it is busy. */
  wake(): void;
  /** Rejects once the errand is stopped, as `persist` does. */
  rest(milliseconds: number): Promise<void>;
  /** Repeats a call, resting longer each time, until the server answers it or turns it down. */
  persist<T>(call: () => Promise<T>, onMiss?: () => void): Promise<T>;
}

const isFinal = (error: unknown): boolean => error instanceof ServiceError && error.code !== 'internal';

export function createErrand(): Errand {
  const life = new AbortController();
  let alarm = new AbortController();

  function throwIfStopped(): void {
    if (life.signal.aborted) throw new Error('The errand was stopped.');
  }

  async function rest(milliseconds: number): Promise<void> {
    throwIfStopped();
    await delay(milliseconds, { signal: alarm.signal }).catch(() => (alarm = new AbortController()));
    throwIfStopped();
  }

  return {
    signal: life.signal,
    rest,
    wake: () => alarm.abort(),
    stop() {
      life.abort();
      alarm.abort();
    },
    async persist(call, onMiss) {
      for (let misses = 0; ; misses++) {
        throwIfStopped();
        try {
          return await call();
        } catch (error) {
          if (isFinal(error)) throw error;
        }
        onMiss?.();
        await rest(backoffMs(misses));
      }
    },
  };
}
