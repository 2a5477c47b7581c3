import { runInThisContext } from 'node:vm';

// Jest hands each test a copy of `process.env`, and only the real one moves the time zone.
const { env } = runInThisContext('process');
const original = env.TZ;

/** Moves the device for the rest of the test. */
export const travelTo = (timeZone) => void (env.TZ = timeZone);

afterEach(() => {
  if (original === undefined) delete env.TZ;
  else env.TZ = original;
});
