/** The two Firestore documents that the app reads. Only the server writes them. */
import { z } from 'zod';

export const NOTICE_PATH = 'service/notice';
export const userPath = (uid: string): string => `users/${uid}`;

/** Every job counts as one request, and audio by its length too. */
export const amountSchema = z.object({ audioSec: z.number(), requests: z.number() });

/** `month` is YYYY-MM in UTC. */
const usageSchema = amountSchema.extend({ month: z.string() });

/** Its owner may read it. It appears moments after sign-up; until then, parse `{}`. */
export const userSchema = z.object({
  plan: z.enum(['free', 'plus']).catch('free'),
  role: z.enum(['member', 'operator']).catch('member'),
  usage: usageSchema.optional(),
});

/** Anyone signed in may read it. */
export const noticeSchema = z.object({
  /** Who processes what is sent. It completes "It will be processed by …". Null when no model is set up. */
  processor: z.string().nullable(),
  privacyUrl: z.string().optional(),
  /** Each month's, by plan. An account whose email is not verified gets `unverified` once. */
  allowances: z.object({ unverified: amountSchema, free: amountSchema, plus: amountSchema }),
});

export type Amount = z.infer<typeof amountSchema>;
export type Usage = z.infer<typeof usageSchema>;
export type UserDocument = z.infer<typeof userSchema>;
export type ServiceNotice = z.infer<typeof noticeSchema>;

export interface Allowance {
  total: Amount;
  used: Usage;
  left: Amount;
  /** When it is whole again, in epoch milliseconds. Null until the email is verified. */
  renewsAt: number | null;
}

/** The one sum behind both the figure that the app shows and the server's refusal. */
export function allowanceOf(
  { plan, usage }: Pick<UserDocument, 'plan' | 'usage'>,
  { allowances }: Pick<ServiceNotice, 'allowances'>,
  emailVerified: boolean,
  now: number,
): Allowance {
  const date = new Date(now);
  const month = date.toISOString().slice(0, 7);
  const total = allowances[emailVerified ? plan : 'unverified'];
  const stillCounts = usage && (usage.month === month || !emailVerified);
  const used = { ...(stillCounts ? usage : { audioSec: 0, requests: 0 }), month };
  return {
    total,
    used,
    left: {
      audioSec: Math.max(0, total.audioSec - used.audioSec),
      requests: Math.max(0, total.requests - used.requests),
    },
    renewsAt: emailVerified ? Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1) : null,
  };
}
