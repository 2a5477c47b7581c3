import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { limitAsync } from 'es-toolkit';
import type { Transcriber, Writer } from '../../../functions/src/models/models';

/** Each takes a processor core and about 450 MB. */
const MOST_THREADS = Math.min(4, availableParallelism());

const transcribeInThread: Transcriber['transcribe'] = async (wav, signal) => {
  const thread = new Worker(new URL('moonshine.js', import.meta.url), { workerData: wav });
  const [segments] = await once(thread, 'message', { signal }).finally(() => thread.terminate());
  return segments;
};

export const localTranscriber: Transcriber = {
  name: 'Moonshine Tiny',
  transcribe: limitAsync(transcribeInThread, MOST_THREADS),
};

export const localWriter: Writer = {
  name: 'the local extractive writer',
  maxSourceBytes: Infinity,
  write: async (task) => (await import('./writer/extract')).extract(task),
};
