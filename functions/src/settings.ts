import { z } from 'zod';
import type { Amount, ServiceNotice } from '../../core/jobs/account';
import type { Models } from './models/models';

export interface ModelAddress {
  url: string;
  model: string;
  apiKey?: string;
  timeoutMs: number;
}

export interface Settings {
  transcriber?: ModelAddress & { language?: string };
  writer?: ModelAddress & { contextTokens: number };
  processor?: string;
  privacyUrl?: string;
  /** How many parts or sections of one job run side by side. */
  parallelParts: number;
  allowances: ServiceNotice['allowances'];
  dailyCaps: Record<'verified' | 'unverified', Amount>;
}

/** All that an entry hands to the functions. */
export interface Setup extends Models {
  settings: Settings;
  /** Addresses that a link may reach although they are not public. */
  allowedPrivateAddresses: string[];
}

const address = z.url({ protocol: /^https?$/ }).optional();
const words = z.string().optional();
const count = (least: number, fallback: number): z.ZodType<number> =>
  z.coerce.number().int().min(least).default(fallback);

/** The operator's settings, as docs/deploying.md lists them. A bad one stops the functions from starting. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  function read<Value>(name: string, schema: z.ZodType<Value>): Value {
    const parsed = schema.safeParse(environment[name]?.trim() || undefined);
    if (!parsed.success)
      throw new Error(`The setting ${name} is not valid: ${parsed.error.issues[0]?.message}`);
    return parsed.data;
  }

  function model(name: string): ModelAddress | undefined {
    const url = read(`${name}_URL`, address);
    if (!url) return undefined;
    return {
      url,
      model: read(`${name}_MODEL`, z.string()),
      apiKey: read(`${name}_API_KEY`, words),
      timeoutMs: read('MODEL_TIMEOUT_SECONDS', count(1, 240)) * 1000,
    };
  }

  const amount = (name: string, minutes: number, requests: number): Amount => ({
    audioSec: read(`${name}_MINUTES`, count(0, minutes)) * 60,
    requests: read(`${name}_REQUESTS`, count(0, requests)),
  });

  const transcriber = model('TRANSCRIBER');
  const writer = model('WRITER');
  return {
    transcriber: transcriber && { ...transcriber, language: read('TRANSCRIBER_LANGUAGE', words) },
    writer: writer && { ...writer, contextTokens: read('WRITER_CONTEXT_TOKENS', count(4096, 4096)) },
    processor: read('PROCESSOR_NAME', words),
    privacyUrl: read('PRIVACY_URL', address),
    parallelParts: read('PARALLEL_PARTS', count(1, 16)),
    allowances: {
      unverified: amount('UNVERIFIED', 90, 10),
      free: amount('FREE', 600, 100),
      plus: amount('PLUS', 3000, 1000),
    },
    dailyCaps: { verified: amount('DAILY', 30_000, 5000), unverified: amount('DAILY_UNVERIFIED', 3000, 500) },
  };
}
