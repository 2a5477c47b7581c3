import { getAuth } from 'firebase-admin/auth';
import { error as logError } from 'firebase-functions/logger';
import type { HttpsFunction, Request } from 'firebase-functions/v2/https';
import type { z } from 'zod';
import { type JobError, SIGN_IN_MESSAGE } from '../../../core/jobs/contract';
import { JobFailure, ourFault, withoutContent } from '../failure';
import type { Setup } from '../settings';
import { publishNotice } from '../store/accounts';

export type Call = (setup: Setup, uid: string, request: Request) => Promise<object>;

const STATUSES: Record<JobError['code'], number> = {
  invalid: 400,
  unauthenticated: 401,
  refused: 403,
  'not-found': 404,
  quota: 429,
  internal: 500,
};

/** Any other error from Auth is an outage, which must not read as being signed out. */
const BAD_TOKEN =
  /^auth\/(argument-error|invalid-id-token|id-token-(expired|revoked)|user-(disabled|not-found))$/;

export function parseInput<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const parsed = schema.safeParse(input, { error: () => 'That request isn’t valid. Try updating the app.' });
  if (!parsed.success) throw new JobFailure('invalid', parsed.error.issues[0]!.message);
  return parsed.data;
}

async function verifyCaller(request: Request): Promise<string> {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  const claims = token && (await getAuth().verifyIdToken(token, true));
  if (!claims || !claims.email) throw new JobFailure('unauthenticated', SIGN_IN_MESSAGE);
  return claims.uid;
}

function failureFor(error: unknown): JobFailure {
  if (error instanceof JobFailure) return error;
  if (BAD_TOKEN.test((error as { code?: string }).code ?? ''))
    return new JobFailure('unauthenticated', SIGN_IN_MESSAGE);
  logError('A call failed', withoutContent(error));
  return ourFault();
}

/** Runs a call for a verified user, and answers in the contract's form. */
export function handleCall(
  setup: Setup,
  call: Call,
): (...exchange: Parameters<HttpsFunction>) => Promise<void> {
  let noticeIsCurrent = false;

  return async (request, response) => {
    // iOS may otherwise keep a reply, transcript and all, in its own cache.
    response.set('Cache-Control', 'no-store');
    try {
      // Settings change only with a deploy, and a deploy starts new instances.
      if (!noticeIsCurrent) await publishNotice(setup);
      noticeIsCurrent = true;

      const uid = await verifyCaller(request);
      if (request.method !== 'POST') throw new JobFailure('invalid', 'This call takes a POST.');
      response.json(await call(setup, uid, request));
    } catch (error) {
      const { code, message } = failureFor(error);
      response.status(STATUSES[code]).json({ error: { code, message } });
    }
  };
}
