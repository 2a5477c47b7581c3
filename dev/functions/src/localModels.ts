import type { Transcriber, Writer } from '../../../functions/src/models/models';

// The emulator starts a process for each function that runs, so each model loads only where it is used.

export const localTranscriber: Transcriber = {
  name: 'Moonshine Tiny',
  transcribe: async (wav, signal) => (await import('./moonshine')).transcribeLocally(wav, signal),
};

export const localWriter: Writer = {
  name: 'the local extractive writer',
  maxSourceBytes: Infinity,
  write: async (task) => (await import('./writer/extract')).extract(task),
};
