import type { ServiceNotice, UserDocument } from '../../core/jobs/account';
import {
  type JobError,
  type JobReply,
  SIGN_IN_MESSAGE,
  type StartJob,
  type StartReply,
  type UploadQuery,
  type UploadReply,
} from '../../core/jobs/contract';
import { UserError } from '../../core/userError';

/** The server's own answer, in its own words. */
export class ServiceError extends UserError {
  readonly code: JobError['code'];

  constructor({ code, message }: JobError) {
    super(message);
    this.code = code;
  }
}

export const SIGNED_OUT: JobError = { code: 'unauthenticated', message: SIGN_IN_MESSAGE };

export const isSignedOut = (error: unknown): boolean =>
  error instanceof ServiceError && error.code === SIGNED_OUT.code;

/** An account's plan and usage, and what the service says of itself. */
export interface ServiceTerms {
  user: UserDocument;
  notice: ServiceNotice;
}

/**
 * A call goes out as the account `uid` or not at all. It fails with a `ServiceError` when the server
 * turned it down, and with any other error when no proper answer came.
 */
export interface AiService {
  uploadAudio(uid: string, query: UploadQuery, bytes: Uint8Array, signal?: AbortSignal): Promise<UploadReply>;
  startJob(uid: string, request: StartJob): Promise<StartReply>;
  getJob(uid: string, remoteId: string, signal?: AbortSignal): Promise<JobReply>;
  /** Cancels an upload or a job, or discards a finished one. Succeeds when there is none. */
  deleteJob(uid: string, remoteId: string): Promise<void>;
  readTerms(uid: string): Promise<ServiceTerms>;
}
