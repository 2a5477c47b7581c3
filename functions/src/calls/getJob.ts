import { getJobSchema, type JobReply } from '../../../core/jobs/contract';
import { expired } from '../failure';
import { hasPassed, jobDocument } from '../store/documents';
import { failJob } from '../store/endings';
import { reviveSteps } from '../store/leases';
import { unpack } from '../store/work';
import { unlessExpired } from './admission';
import { type Call, parseInput } from './handleCall';

export const getJob: Call = async (_setup, uid, { body }): Promise<JobReply> => {
  const { remoteId: jobId } = parseInput(getJobSchema, body);
  const job = unlessExpired((await jobDocument(uid, jobId).get()).data());
  if (!job) throw expired();
  if (job.state === 'uploading') return { state: job.state, nextPart: job.nextPart };
  if (job.state === 'done') return { state: job.state, result: unpack(job.result) };
  if (job.state === 'failed') return { state: job.state, error: job.error };

  // With no scheduler, a poll is what notices that a job has stalled.
  if (hasPassed(job.deadline)) {
    await failJob({ uid, jobId, workId: job.workId }, expired());
    throw expired();
  }
  await reviveSteps(job.workId);
  return { state: job.state, progress: job.schedule.progress };
};
