import type { JobError } from '../../core/jobs/contract';
import { MAX_AUDIO_MINUTES } from '../../core/limits';

/** Ends a call or a job, with words for the user. */
export class JobFailure extends Error {
  constructor(
    readonly code: JobError['code'],
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** A fault that may pass, from a server that says how long to wait. Any other unknown error is also tried again. */
export class BusyError extends Error {
  constructor(
    readonly retryAfterMs: number,
    options?: ErrorOptions,
  ) {
    super('The server is busy', options);
  }
}

export const ourFault = (cause?: unknown): JobFailure =>
  new JobFailure('internal', 'Something went wrong on our side. It didn’t count against your allowance.', {
    cause,
  });

export const audioTooLong = (): JobFailure =>
  new JobFailure('invalid', `Audio can be at most ${MAX_AUDIO_MINUTES} minutes long.`);

export const noSpeech = (): JobFailure => new JobFailure('invalid', 'No speech found');

/** A link that can't be used, with what to do instead. */
export const unusableLink = (reason: string, options?: ErrorOptions): JobFailure =>
  new JobFailure(
    'invalid',
    `${reason} Try a link to the sermon’s text, audio file or podcast feed, or save the audio and use Import.`,
    options,
  );

export const noSermon = (): JobFailure => unusableLink('No sermon was found at that link.');

export const expired = (): JobFailure =>
  new JobFailure('not-found', 'This request has expired. Please send it again.');

/** What may be logged of an error. Its message is left out, since messages quote links, replies and input. */
export function withoutContent(error: unknown): object {
  if (!(error instanceof Error)) return {};
  const { code, status } = error as { code?: unknown; status?: unknown };
  return {
    type: error.constructor.name,
    code,
    status,
    frames: error.stack?.replace(error.message, '').match(/^ +at .*/gm),
    cause: error.cause && withoutContent(error.cause),
  };
}
