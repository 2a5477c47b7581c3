import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readAsWav } from '../audio/ffmpeg';
import { requireTranscriber } from '../models/models';
import { readAudio, readOutput } from '../store/work';
import type { Prepared, StepWork } from './step';

export const transcribe: StepWork = async ({ setup, step, folder, signal }) => {
  const { parts } = await readOutput<Prepared>(step.workId, 'prepare');
  const { name, byteCount } = parts[step.index]!;
  const file = join(folder, name);
  await writeFile(file, readAudio(step.workId, name, byteCount));

  const output = await requireTranscriber(setup).transcribe(await readAsWav(file, signal), signal);
  return { output, next: { kind: 'write', count: 1 } };
};
