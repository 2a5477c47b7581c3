import type { Settings } from '../settings';
import type { Models } from './models';
import { sourceBytesFor } from './prompts';

/** The models at the operator's addresses; one with no address is absent. Their client loads on first use. */
export const createRemoteModels = ({
  transcriber,
  writer,
}: Pick<Settings, 'transcriber' | 'writer'>): Models => ({
  transcriber: transcriber && {
    name: transcriber.model,
    transcribe: async (wav, signal) =>
      (await import('./remoteTranscriber')).transcribeAt(transcriber, wav, signal),
  },
  writer: writer && {
    name: writer.model,
    maxSourceBytes: sourceBytesFor(writer.contextTokens),
    write: async (task, signal) => (await import('./remoteWriter')).writeAt(writer, task, signal),
  },
});
