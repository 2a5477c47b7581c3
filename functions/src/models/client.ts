import OpenAI, { APIError } from 'openai';
import { BusyError, ourFault } from '../failure';
import type { ModelAddress } from '../settings';

/** Statuses under 500 that may pass. The others mean a wrong key, address or model name. */
const PASSING_STATUSES = [408, 409, 429];

/** Everything is stated, because the client otherwise takes an address, a key and a log level from the environment. */
export const clientFor = ({ url, apiKey = 'none', timeoutMs }: ModelAddress): OpenAI =>
  new OpenAI({
    baseURL: url,
    apiKey,
    organization: null,
    project: null,
    logLevel: 'off',
    timeout: timeoutMs,
    // The pipeline tries again in a new run. The client would sleep here for as long as Retry-After says.
    maxRetries: 0,
  });

/** Throws the error in the form that tells the pipeline whether, and when, to try again. */
export function rethrowForPipeline(cause: unknown): never {
  if (!(cause instanceof APIError) || !cause.status) throw cause;
  if (cause.status < 500 && !PASSING_STATUSES.includes(cause.status)) throw ourFault(cause);
  const retryAfterSec = Number(cause.headers?.get('retry-after') ?? NaN);
  throw retryAfterSec >= 0 ? new BusyError(retryAfterSec * 1000, { cause }) : cause;
}
