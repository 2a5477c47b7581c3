import { type StartJob, startJobSchema, type StartReply, uploadPartsOf } from '../../../core/jobs/contract';
import { JobFailure } from '../failure';
import { requireWriter } from '../models/models';
import { firstSchedule } from '../pipeline/schedule';
import { findPayer } from '../store/accounts';
import {
  daysFromNow,
  inTransaction,
  type Job,
  jobDocument,
  RESULT_DAYS,
  type UploadingJob,
} from '../store/documents';
import { requireAllowance } from '../store/ledger';
import { queueStep } from '../store/steps';
import { admitJob, unlessExpired } from './admission';
import { type Call, parseInput } from './handleCall';

const awaitsStart = (job: Job | undefined): job is UploadingJob | undefined =>
  !job || job.state === 'uploading';

/** An upload lives in its job's own document, so it can serve no other job and no other user. */
function requireWholeUpload(
  request: StartJob & { kind: 'audio' },
  job: UploadingJob | undefined,
): UploadingJob {
  if (job && request.uploadRef === request.requestId && job.nextPart === uploadPartsOf(job.fileBytes).length)
    return job;
  throw new JobFailure('not-found', 'The audio didn’t all arrive. Please send it again.');
}

export const startJob: Call = async (setup, uid, { body }): Promise<StartReply> => {
  const request = parseInput(startJobSchema, body);
  const jobId = request.requestId;
  const document = jobDocument(uid, jobId);
  if (!awaitsStart((await document.get()).data())) return { remoteId: jobId };

  // This only spares the user a wait. The first step makes the charge, once it knows the audio's length.
  requireWriter(setup);
  const payer = await findPayer(uid);
  await requireAllowance(setup.settings, payer, { audioSec: 0, requests: 1 });

  await inTransaction(async (tx) => {
    const found = unlessExpired((await tx.get(document)).data());
    if (!awaitsStart(found)) return;
    const { workId, fileBytes, deadline } =
      request.kind === 'audio'
        ? requireWholeUpload(request, found)
        : (found ?? (await admitJob(tx, document, [])));

    const schedule = firstSchedule(request.kind);
    const expiresAt = daysFromNow(RESULT_DAYS);
    tx.set(document, {
      state: 'processing',
      workId,
      fileBytes,
      deadline,
      expiresAt,
      request,
      payer,
      schedule,
    });
    queueStep(tx, { uid, jobId, workId, kind: schedule.kind, index: 0, failures: 0 });
  });
  return { remoteId: jobId };
};
