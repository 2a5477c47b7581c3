/**
 * What the app and the server say to each other.
 *
 * Each of the three calls is a POST to `FUNCTIONS_URL/<name>` with `Authorization: Bearer <ID token>`.
 * It answers 200 with its reply, or with an error status and an `errorReplySchema`. Any other answer,
 * or none, is a passing fault, and every call is safe to repeat.
 *
 * The app picks a `requestId` and stores it before the first call. That one id is also the job's `uploadRef` and
 * `remoteId`, so no lost reply can hide a job. Deleting the document at `jobPath(uid, requestId)` cancels an
 * upload or a job, or discards a finished one, and succeeds when there is none. A failed job stays failed:
 * Retry takes a new `requestId`.
 */
import { z } from 'zod';
import { MAX_AUDIO_BYTES, MAX_QUESTION_LENGTH } from '../limits';
import { entryProblem } from '../scripture/passageRef';
import { jobResultSchema, passageRefSchema } from './result';

export const JOB_KINDS = ['audio', 'link', 'passage', 'question'] as const;
export const JOB_STATES = ['queued', 'uploading', 'processing', 'done', 'failed'] as const;

export const SIGN_IN_MESSAGE = 'Sign in to continue';

export const jobPath = (uid: string, remoteId: string): string => `users/${uid}/jobs/${remoteId}`;

/** `newId()` makes one. */
const idSchema = z.string().regex(/^[a-z0-9-]{8,64}$/i, 'That is not a request id.');

// Errors

/** `message` is always written for the user, and is shown as it stands. */
const jobErrorSchema = z.object({
  code: z.enum([
    /** The token is missing, expired or revoked, or its account is gone. */
    'unauthenticated',
    /** The request or its material can't be used, and would fail again: silence, a login wall, too long. */
    'invalid',
    /** An allowance or a cap is used up. Offer "Retry later". */
    'quota',
    /** The model declined, or the service has no model set up. Offer "Retry later". */
    'refused',
    /** The job or its upload was cancelled, has expired, or never arrived. Offer Retry. */
    'not-found',
    /** Our fault, and not charged. From a call, repeat the call; from a failed job, offer Retry. */
    'internal',
  ]),
  message: z.string(),
});

export const errorReplySchema = z.object({ error: jobErrorSchema });

// uploadAudio

export const UPLOAD_PART_BYTES = 4_000_000;
const MAX_UPLOAD_FILES = 500;

export interface UploadPart {
  /** Which of the files it is read from. */
  file: number;
  offset: number;
  length: number;
}

/** The parts in which files of these sizes are sent. A part's number is its index here. */
export const uploadPartsOf = (fileBytes: number[]): UploadPart[] =>
  fileBytes.flatMap((size, file) =>
    Array.from({ length: Math.ceil(size / UPLOAD_PART_BYTES) }, (_, index) => {
      const offset = index * UPLOAD_PART_BYTES;
      return { file, offset, length: Math.min(UPLOAD_PART_BYTES, size - offset) };
    }),
  );

/** The query string of `uploadAudio`. The body is that part's bytes, as `application/octet-stream`. */
export const uploadQuerySchema = z.object({
  requestId: idSchema,
  /** The size of each audio file, in playing order: nearly always one. The same for every part. */
  fileBytes: z
    .string()
    .transform((sizes) => sizes.split(',').map(Number))
    .pipe(z.array(z.int().positive('The audio is empty.')).max(MAX_UPLOAD_FILES))
    .refine(
      (sizes) => sizes.reduce((sum, size) => sum + size, 0) <= MAX_AUDIO_BYTES,
      'Audio can be at most 200 MB.',
    ),
  part: z.coerce.number().int().nonnegative(),
  /** Lets the server refuse at the first part what the allowance can't cover. The charge is on the decoded length. */
  durationSec: z.coerce.number().nonnegative(),
});

export type UploadQuery = z.infer<typeof uploadQuerySchema>;

export const formatUploadQuery = ({ requestId, fileBytes, part, durationSec }: UploadQuery): string =>
  `requestId=${requestId}&fileBytes=${fileBytes.join(',')}&part=${part}&durationSec=${Math.floor(durationSec)}`;

/**
 * Parts go in order. Send `nextPart` next, even if it is behind you (the upload expired) or ahead of you (a reply
 * was lost); any other part is ignored. The upload is whole when `nextPart` equals the number of parts.
 */
export const uploadReplySchema = z.object({ uploadRef: idSchema, nextPart: z.int() });

// startJob

const LINK_MESSAGE = 'Enter a full link that starts with http:// or https://.';
const MAX_LINK_LENGTH = 2000;
const MAX_PASSAGE_LENGTH = 20_000;

/** The rules for the Link and Ask forms, and for the server. */
export const linkSchema = z
  .string()
  .trim()
  .max(MAX_LINK_LENGTH, 'That link is too long.')
  .regex(/^https?:\/\/\S+$/i, LINK_MESSAGE)
  .pipe(z.url(LINK_MESSAGE));

export const questionSchema = z
  .string()
  .trim()
  .min(1, 'Type a question.')
  .max(MAX_QUESTION_LENGTH, `A question can be at most ${MAX_QUESTION_LENGTH} characters.`);

const sentRefSchema = passageRefSchema.superRefine((ref, context) => {
  const problem = entryProblem(ref);
  if (problem) context.addIssue(problem.message);
});

/** The JSON body of `startJob`. Sent twice with one `requestId`, it makes one job and one charge. */
export const startJobSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('audio'),
    requestId: idSchema,
    uploadRef: idSchema,
    /** Where the part that was sent begins in the whole audio. It is added to every time in the result. */
    offsetSec: z.number().nonnegative().optional(),
  }),
  z.object({ kind: z.literal('link'), requestId: idSchema, link: linkSchema }),
  z.object({
    kind: z.literal('passage'),
    requestId: idSchema,
    ref: sentRefSchema,
    /** The verses from the bundled Bible, one to a line. */
    text: z.string().trim().min(1, 'The passage has no text.').max(MAX_PASSAGE_LENGTH),
  }),
  z.object({ kind: z.literal('question'), requestId: idSchema, question: questionSchema }),
]);

export const startReplySchema = z.object({ remoteId: idSchema });

// getJob

/** The JSON body of `getJob`. */
export const getJobSchema = z.object({ remoteId: idSchema });

/** A job passes through those stages that its kind needs, in this order. `done` of `total` steps are finished in the present one. */
const progressSchema = z.object({
  stage: z.enum(['fetching', 'preparing', 'transcribing', 'writing']),
  done: z.int(),
  total: z.int(),
});

export const jobReplySchema = z.discriminatedUnion('state', [
  /** Audio has begun to arrive, and `startJob` has not. */
  z.object({ state: z.literal('uploading'), nextPart: z.int() }),
  z.object({ state: z.literal('processing'), progress: progressSchema.optional() }),
  z.object({ state: z.literal('done'), result: jobResultSchema }),
  z.object({ state: z.literal('failed'), error: jobErrorSchema }),
]);

export type JobKind = (typeof JOB_KINDS)[number];
export type JobError = z.infer<typeof jobErrorSchema>;
export type UploadReply = z.infer<typeof uploadReplySchema>;
export type StartJob = z.infer<typeof startJobSchema>;
export type StartReply = z.infer<typeof startReplySchema>;
export type JobProgress = z.infer<typeof progressSchema>;
export type JobReply = z.infer<typeof jobReplySchema>;
