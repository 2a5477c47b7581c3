import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { user } from 'firebase-functions/v1/auth';
import type { EventHandlerOptions } from 'firebase-functions/v2';
import { onDocumentCreated, onDocumentDeleted } from 'firebase-functions/v2/firestore';
import { type HttpsFunction, onRequest } from 'firebase-functions/v2/https';
import { jobPath } from '../../core/jobs/contract';
import { getJob } from './calls/getJob';
import { type Call, handleCall } from './calls/handleCall';
import { startJob } from './calls/startJob';
import { uploadAudio } from './calls/uploadAudio';
import type { Setup } from './settings';
import { closeAccount, openAccount } from './store/accounts';
import type { Step } from './store/documents';
import { discardWork } from './store/work';

type CallName = 'uploadAudio' | 'startJob' | 'getJob';
type TriggerName = 'onStepCreated' | 'onJobDeleted' | 'onAccountCreated' | 'onAccountDeleted';
type Functions = Record<CallName, HttpsFunction> & Record<TriggerName, { run(...event: unknown[]): unknown }>;

export const STEP_DOCUMENTS = 'work/{workId}/steps/{stepId}';

/** Temporary files count as memory, so an instance runs one step, and has room for two hours of decoded audio. */
const STEP_OPTIONS = { memory: '2GiB', concurrency: 1, timeoutSeconds: 540, retry: true } as const;

/** The three calls, and the triggers that do and clear away their work. */
export function createFunctions(setup: Setup, stepOptions?: EventHandlerOptions): Functions {
  getFirestore(initializeApp()).settings({ ignoreUndefinedProperties: true });

  // A bearer token is the only credential, so a call from another origin gains nothing.
  const serve = (call: Call): HttpsFunction =>
    onRequest({ cors: true, memory: '512MiB', concurrency: 16 }, handleCall(setup, call));

  return {
    uploadAudio: serve(uploadAudio),
    startJob: serve(startJob),
    getJob: serve(getJob),
    onStepCreated: onDocumentCreated(
      { document: STEP_DOCUMENTS, ...STEP_OPTIONS, ...stepOptions },
      async ({ data }) => {
        // Loaded here, so that the calls start without the pipeline.
        const { runStep } = await import('./pipeline/runStep');
        if (data) await runStep(setup, data.data() as Step);
      },
    ),
    onJobDeleted: onDocumentDeleted(
      { document: jobPath('{uid}', '{jobId}'), retry: true },
      ({ data }) => data && discardWork(data.get('workId')),
    ),
    onAccountCreated: user().onCreate((account) => openAccount(setup, account)),
    onAccountDeleted: user().onDelete(({ uid }) => closeAccount(uid)),
  };
}
