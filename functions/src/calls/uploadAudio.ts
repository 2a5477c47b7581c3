import { isEqual } from 'es-toolkit';
import { uploadPartsOf, uploadQuerySchema, type UploadReply } from '../../../core/jobs/contract';
import { isAudioTooLong } from '../../../core/limits';
import { audioTooLong, JobFailure } from '../failure';
import { requireTranscriber, requireWriter } from '../models/models';
import { findPayer } from '../store/accounts';
import { inTransaction, jobDocument } from '../store/documents';
import { requireAllowance } from '../store/ledger';
import { putAudio, uploadName } from '../store/work';
import { admitJob, unlessExpired } from './admission';
import { type Call, parseInput } from './handleCall';

export const uploadAudio: Call = async (setup, uid, { query, body }): Promise<UploadReply> => {
  const { requestId, fileBytes, part, durationSec } = parseInput(uploadQuerySchema, query);
  const parts = uploadPartsOf(fileBytes);
  const place = parts[part];
  if (!place || !Buffer.isBuffer(body) || body.length !== place.length) throw changedAudio();
  if (isAudioTooLong(durationSec)) throw audioTooLong();
  requireTranscriber(setup);
  requireWriter(setup);

  const document = jobDocument(uid, requestId);
  if (part === 0 && !(await document.get()).exists)
    await requireAllowance(setup.settings, await findPayer(uid), { audioSec: durationSec, requests: 1 });

  const nextPart = await inTransaction(async (tx) => {
    const found = unlessExpired((await tx.get(document)).data());
    if (!found && part > 0) return 0;
    const job = found ?? (await admitJob(tx, document, fileBytes));
    if (job.state !== 'uploading') return parts.length;
    if (!isEqual(job.fileBytes, fileBytes)) throw changedAudio();
    if (part !== job.nextPart) return job.nextPart;

    putAudio(tx, job.workId, uploadName(place.file), body, place.offset);
    tx.set(document, { ...job, nextPart: part + 1 });
    return part + 1;
  });
  return { uploadRef: requestId, nextPart };
};

const changedAudio = (): JobFailure =>
  new JobFailure('invalid', 'The audio changed while it was being sent. Please send it again.');
