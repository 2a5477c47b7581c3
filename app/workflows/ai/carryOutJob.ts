import type { StartJob } from '../../../core/jobs/contract';
import type { JobResult } from '../../../core/jobs/result';
import { UserError } from '../../../core/userError';
import type { JobFailure } from '../../db/schema';
import { isSignedOut, ServiceError, SIGNED_OUT } from '../../ports/aiService';
import { checkQuotations } from './checkQuotations';
import { backoffMs } from './errand';
import { finishJob } from './jobChanges';
import { advance, attempt, attemptSending, holdWhile, type JobRun, untilAnswered } from './jobRun';
import { textBytesOf } from './outgoing';
import { uploadAudio } from './uploadAudio';

const LONGEST_POLL_GAP_MS = 8000;

async function send(run: JobRun): Promise<string> {
  const { id, ownerUid, request } = run.job;
  const body: StartJob =
    request.kind === 'audio' ? await uploadAudio(run, request.range) : { ...request, requestId: id };
  // Cancel does not abort this call: a delete that overtook it would leave the job running on the server.
  const start = (): Promise<{ remoteId: string }> => run.ai.startJob(ownerUid, body);
  return (await untilAnswered(run, () => attemptSending(run, start, () => textBytesOf(request)))).remoteId;
}

async function awaitResult(run: JobRun, remoteId: string): Promise<JobResult> {
  const { ai, job, errand } = run;
  for (let polls = 0; ; polls++) {
    const reply = await untilAnswered(run, () =>
      attempt(run, () => ai.getJob(job.ownerUid, remoteId, errand.signal)),
    );
    if (reply.state === 'done') return reply.result;
    if (reply.state === 'failed') throw new ServiceError(reply.error);
    if (reply.state === 'processing') run.report({ progress: reply.progress });
    await errand.rest(backoffMs(polls, LONGEST_POLL_GAP_MS));
  }
}

/** Takes a job from wherever its row says that it stands to a stored result. Every step is safe to repeat. */
export async function carryOutJob(run: JobRun): Promise<void> {
  const { library, clock } = run.context;
  await holdWhile(run, 'later', ({ notBefore }) => (notBefore ?? 0) - clock.now().getTime());
  const remoteId = run.job.remoteId ?? (await send(run));
  await advance(run, { state: 'processing', remoteId });
  const result = await checkQuotations(run.context, await awaitResult(run, remoteId), run.job.request);
  await library.transaction((tx) => finishJob(tx, run.job.id, result, clock.now()));
}

export function failureOf(error: unknown): JobFailure {
  if (isSignedOut(error)) return SIGNED_OUT;
  if (error instanceof ServiceError) return error;
  if (error instanceof UserError) return { code: 'invalid', message: error.message };
  return {
    code: 'device',
    message: 'This couldn’t be finished on your phone. Check that it has free space, then retry.',
  };
}
