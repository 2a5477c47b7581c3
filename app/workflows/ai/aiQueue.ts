import { withTimeout } from 'es-toolkit/promise';
import { UserError } from '../../../core/userError';
import { changeJob } from '../../db/aiJobs';
import { listOnServer } from '../../db/aiSendings';
import type { AiJob } from '../../db/schema';
import { ServiceError, SIGNED_OUT } from '../../ports/aiService';
import type { AccountService } from '../account/accountService';
import type { Context } from '../context';
import { createDispatcher, type Dispatcher } from './dispatcher';
import { cancelJob, confirmJob, dismissFailure, type JobOrder, settleHeldResult } from './jobChanges';
import type { Hold } from './jobRun';
import { audioLimitProblem, type Outgoing } from './outgoing';

const WITHDRAWAL_PATIENCE_MS = 3000;

export interface AiQueue extends Omit<Dispatcher, 'wake'> {
  /** Queues what the user confirmed. It needs no connection. */
  enqueue(outgoing: Outgoing): Promise<void>;
  /** Queues a failed job again, as it was confirmed. */
  retry(job: AiJob, notBefore?: Date): Promise<void>;
  /** Stops waiting for what holds the job. */
  sendNow(job: AiJob, hold: Hold): Promise<void>;
  cancel(noteId: string): Promise<void>;
  dismissFailure(noteId: string): Promise<void>;
  /** Settles a result that arrived after the user had edited the old one. */
  keepResult(noteId: string, keep: 'new' | 'edited'): Promise<void>;
  /** For when the library is about to be wiped: one brief try at removing all that the server holds of it. */
  withdrawAll(): Promise<void>;
}

export function createAiQueue(context: Context, account: AccountService): AiQueue {
  const { library, clock, cloud } = context;
  const { wake, ...dispatcher } = createDispatcher(context, account);
  const signedInUid = (): string | undefined => account.store.getState().account?.uid;

  async function confirm(order: Omit<JobOrder, 'ownerUid'>, ownerUid = signedInUid()): Promise<void> {
    if (!ownerUid || ownerUid !== signedInUid()) throw new ServiceError(SIGNED_OUT);
    await library.transaction((tx) => confirmJob(tx, { ...order, ownerUid }, clock.now()));
  }

  return {
    ...dispatcher,
    async enqueue(outgoing) {
      const problem = audioLimitProblem(outgoing);
      if (problem) throw new UserError(problem);
      const { note, request, editedAt } = outgoing;
      await confirm({ noteId: note.id, request, replacesEditAt: editedAt, notBefore: null });
    },
    retry: ({ noteId, request, replacesEditAt, ownerUid }, notBefore) =>
      confirm({ noteId, request, replacesEditAt, notBefore: notBefore?.getTime() ?? null }, ownerUid),
    async sendNow(job, hold) {
      await changeJob(library.db, job.id, hold === 'wifi' ? { anyNetwork: true } : { notBefore: null });
      wake();
    },
    cancel: (noteId) => library.transaction((tx) => cancelJob(tx, noteId, clock.now())),
    dismissFailure: (noteId) => library.transaction((tx) => dismissFailure(tx, noteId, clock.now())),
    keepResult: (noteId, keep) =>
      library.transaction((tx) => settleHeldResult(tx, noteId, keep, clock.now())),
    async withdrawAll() {
      const uid = signedInUid();
      if (!uid || !cloud) return;
      const withdrawals = (await listOnServer(library.db, uid)).map((id) => cloud.ai.deleteJob(uid, id));
      // Without a connection the wipe goes ahead, and the server's copies expire by themselves.
      await withTimeout(() => Promise.allSettled(withdrawals), WITHDRAWAL_PATIENCE_MS).catch(() => {});
    },
  };
}
