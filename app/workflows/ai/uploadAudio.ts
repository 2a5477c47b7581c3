import { sumBy } from 'es-toolkit/math';
import { type StartJob, uploadPartsOf } from '../../../core/jobs/contract';
import { UserError } from '../../../core/userError';
import { findNote } from '../../db/notes';
import type { AudioRange } from '../../../core/audio/audioRange';
import { withReader } from '../../ports/withReader';
import { type AudioPiece, cutAudio } from '../recording/cutAudio';
import { advance, attemptSending, holdWhile, type JobRun, untilAnswered } from './jobRun';
import { AUDIO_GONE_MESSAGE, audioLimitProblem, sizesOf } from './outgoing';

function waitForWifiIfAsked(run: JobRun): Promise<void> {
  const { preferences, network } = run.context;
  return holdWhile(run, 'wifi', async ({ anyNetwork }) => {
    const needsWifi = preferences.store.getState().uploadOnWifiOnly && !anyNetwork;
    return needsWifi && (await network.current()) !== 'wifi' ? Infinity : 0;
  });
}

/** Wi-Fi is looked for once the uplink is free, since another note's part can hold it for minutes. */
async function onUplink<T>(run: JobRun, send: () => Promise<T>): Promise<T> {
  do {
    await run.uplink.waitForUnlock();
    await waitForWifiIfAsked(run);
  } while (run.uplink.isLocked());
  return run.uplink.runExclusive(send);
}

/** Holds one part in memory at a time, and goes on from wherever the server says that it has got to. */
async function uploadPieces(run: JobRun, pieces: AudioPiece[]): Promise<void> {
  const { context, ai, job, errand, report } = run;
  const fileBytes = await sizesOf(
    context.files,
    pieces.map(({ path }) => path),
  );
  const durationSec = sumBy(pieces, ({ startSec, endSec }) => endSec - startSec);
  const parts = uploadPartsOf(fileBytes);
  const bytesBefore = (part: number): number => sumBy(parts.slice(0, part), ({ length }) => length);
  const total = bytesBefore(parts.length);
  const problem = audioLimitProblem({ bytes: total, durationSec });
  if (problem) throw new UserError(problem);

  for (let next = job.nextPart; next < parts.length;) {
    report({ progress: { stage: 'uploading', done: bytesBefore(next), total } });
    const part = parts[next]!;
    const query = { requestId: job.id, fileBytes, part: next, durationSec };
    const bytes = await withReader(context.files, pieces[part.file]!.path, (file) =>
      file.read(part.offset, part.length),
    );
    const reply = await untilAnswered(run, () =>
      onUplink(run, () =>
        attemptSending(
          run,
          () => ai.uploadAudio(job.ownerUid, query, bytes, errand.signal),
          ({ nextPart }) => bytesBefore(nextPart),
        ),
      ),
    );
    next = reply.nextPart;
    await advance(run, { state: 'uploading', nextPart: next });
  }
  report({ progress: { stage: 'uploading', done: total, total } });
}

/** Uploads the chosen range of the note's audio, and gives the request that starts work on it. */
export async function uploadAudio(run: JobRun, range: AudioRange | null): Promise<StartJob> {
  const { context, job } = run;
  await waitForWifiIfAsked(run);
  const note = await findNote(context.library.db, job.noteId);
  if (!note?.audioUri) throw new UserError(AUDIO_GONE_MESSAGE);

  const { pieces, release } = await cutAudio(context, note, range);
  try {
    await uploadPieces(run, pieces);
    return { kind: 'audio', requestId: job.id, uploadRef: job.id, offsetSec: pieces[0]!.startSec };
  } finally {
    await release();
  }
}
