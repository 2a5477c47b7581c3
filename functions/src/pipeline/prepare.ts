import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { mapAsync } from 'es-toolkit';
import { cutIntoParts, decode } from '../audio/ffmpeg';
import { cutAtSilences } from '../audio/silences';
import { expired, noSpeech } from '../failure';
import { requireTranscriber } from '../models/models';
import { inBusyTransaction } from '../store/documents';
import { charge } from '../store/ledger';
import { findRunningJob } from '../store/steps';
import { readAudio, saveAudio, uploadName } from '../store/work';
import type { Prepared, StepContext, StepWork, StoredPart } from './step';

/** Short parts finish sooner side by side, fit every server's limits, and keep a recognizer's loop from spreading. */
const PART_SECONDS = { shortest: 100, longest: 140 };

const WRITES_AT_ONCE = 4;

type Material = { title?: string } & ({ text: string } | { audioFiles: string[] });

async function gather({ setup, job, folder, signal }: StepContext): Promise<Material> {
  const { request, workId, fileBytes } = job;
  if (request.kind === 'question') return { text: request.question };
  if (request.kind === 'passage') return { text: request.text };
  if (request.kind === 'link') {
    const { readLink } = await import('../links/readLink');
    const { allowedPrivateAddresses } = setup;
    return readLink(request.link, { file: join(folder, 'download'), allowedPrivateAddresses, signal });
  }

  const audioFiles = fileBytes.map((_, file) => join(folder, uploadName(file)));
  for (const [file, path] of audioFiles.entries())
    await writeFile(path, readAudio(workId, uploadName(file), fileBytes[file]!));
  return { audioFiles };
}

const chargeFor = ({ setup, step }: StepContext, audioSec: number): Promise<void> =>
  inBusyTransaction(async (tx) => {
    const job = await findRunningJob(step, tx);
    if (!job) throw expired();
    await charge(tx, setup.settings, job, audioSec);
  });

async function prepareAudio(context: StepContext, files: string[]): Promise<StoredPart[]> {
  const { setup, job, folder, signal } = context;
  requireTranscriber(setup);
  const audio = await decode(files, folder, signal);
  const stretches = cutAtSilences(audio.levels, PART_SECONDS);
  if (stretches.every(({ silent }) => silent)) throw noSpeech();
  await chargeFor(context, audio.durationSec);

  const cutFiles = await cutIntoParts(audio, stretches, folder, signal);
  // Recognizers invent words for silence, so they are never given any.
  const sounding = [...stretches.entries()].filter(([, { silent }]) => !silent);
  return mapAsync(
    sounding,
    async ([index, { startSec, endSec }]) => {
      const [name, bytes] = [`part-${index}`, await readFile(cutFiles[index]!)];
      await saveAudio(job.workId, name, bytes);
      return { name, byteCount: bytes.length, startSec, endSec };
    },
    { concurrency: WRITES_AT_ONCE },
  );
}

/** Gets the material, charges for it, and cuts any audio into parts. No model is called before this ends. */
export const prepare: StepWork = async (context) => {
  const { title, ...material } = await gather(context);
  if ('text' in material) {
    await chargeFor(context, 0);
    return {
      output: { title, text: material.text, parts: [] } satisfies Prepared,
      next: { kind: 'write', count: 1 },
    };
  }
  const parts = await prepareAudio(context, material.audioFiles);
  return {
    output: { title, text: '', parts } satisfies Prepared,
    next: { kind: 'transcribe', count: parts.length },
  };
};
