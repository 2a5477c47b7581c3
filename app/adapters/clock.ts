import { millisecondsInDay } from 'date-fns/constants';
import type { Clock } from '../ports/device';

/** Hermes remembers 32 stretches of time, and joins dates that are within 19 days of each other. */
const PROBES = 48;
const PROBE_GAP_MS = 30 * millisecondsInDay;

/**
 * Hermes notices a new time zone only when asked about a date that it does not remember, so after a flight
 * a running app would keep the old zone's dates. Each reading therefore asks about such a date first.
 */
export function createClock(): Clock {
  let probe = 0;
  return {
    now() {
      probe = (probe % PROBES) + 1;
      new Date(Date.now() + probe * PROBE_GAP_MS).getTimezoneOffset();
      return new Date();
    },
  };
}
