import { Mutex } from 'async-mutex';
import { omit } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { listActiveJobs } from '../../db/aiJobs';
import { listAbandoned, markOffServer } from '../../db/aiSendings';
import type { AiJob, JobFailure } from '../../db/schema';
import { type AiService, SIGNED_OUT } from '../../ports/aiService';
import type { Unsubscribe } from '../../ports/device';
import type { AccountService } from '../account/accountService';
import type { Context, Service } from '../context';
import { carryOutJob, failureOf } from './carryOutJob';
import { createErrand, type Errand, LONGEST_REST_MS } from './errand';
import { failJob } from './jobChanges';
import type { JobActivity } from './jobRun';

export interface Dispatcher extends Service {
  /** What each job under way is doing, by its id. */
  store: StoreApi<Record<string, JobActivity>>;
  /** Has everything that is waiting try again now. */
  wake(): void;
}

/**
 * Keeps the background work in step with the tables: one errand for each job under way, and one for each job that the
 * server should forget. So a restart, Cancel, a deleted note and a sign-out need no handling of their own.
 */
export function createDispatcher(context: Context, account: AccountService): Dispatcher {
  const { library, clock } = context;
  const store: Dispatcher['store'] = createStore(() => ({}));
  const errands = new Map<string, { errand: Errand; purpose: 'carryOut' | 'withdraw' }>();
  const uplink = new Mutex();
  const reviews = new Mutex();
  let listeners: Unsubscribe[] | null = null;

  const wake = (): void => errands.forEach(({ errand }) => errand.wake());

  const fail = (job: AiJob, failure: JobFailure): Promise<void> =>
    library.transaction((tx) => failJob(tx, job.id, failure, clock.now()));

  /** An id has one errand at a time, so a withdrawal never overtakes a call that is still on its way. */
  function start(
    id: string,
    purpose: 'carryOut' | 'withdraw',
    work: (errand: Errand) => Promise<void>,
  ): void {
    if (!listeners || errands.has(id)) return;
    const errand = createErrand();
    errands.set(id, { errand, purpose });
    void work(errand)
      // What could not even be recorded, as on a full disk, is tried again after a while.
      .catch(() => errand.rest(LONGEST_REST_MS).catch(() => {}))
      .then(() => {
        errands.delete(id);
        store.setState((all) => omit(all, [id]), true);
        return review();
      });
  }

  async function carryOut(ai: AiService, job: AiJob, errand: Errand): Promise<void> {
    try {
      await carryOutJob({
        context,
        ai,
        job,
        errand,
        uplink,
        processor: () => account.store.getState().terms?.notice.processor ?? null,
        report: (changes) => store.setState((all) => ({ [job.id]: { ...all[job.id], ...changes } })),
      });
    } catch (error) {
      if (errand.signal.aborted) return;
      await account.signOutIfEnded(job.ownerUid, error);
      await fail(job, failureOf(error));
    }
  }

  async function withdraw(ai: AiService, uid: string, id: string, errand: Errand): Promise<void> {
    await errand.persist(() => ai.deleteJob(uid, id));
    await markOffServer(library.db, id);
  }

  async function matchTables(): Promise<void> {
    if (!listeners || !account.store.getState().restored) return;
    const jobs = await listActiveJobs(library.db);
    const uid = account.store.getState().account?.uid;
    const own = jobs.filter(({ ownerUid }) => ownerUid === uid);
    const wanted = {
      carryOut: own.map(({ id }) => id),
      withdraw: uid ? await listAbandoned(library.db, uid) : [],
    };

    for (const [id, { errand, purpose }] of errands) if (!wanted[purpose].includes(id)) errand.stop();
    for (const job of jobs) if (!own.includes(job)) await fail(job, SIGNED_OUT);

    const ai = context.cloud?.ai;
    if (!ai || !uid) return;
    for (const id of wanted.withdraw) start(id, 'withdraw', (errand) => withdraw(ai, uid, id, errand));
    for (const job of own) start(job.id, 'carryOut', (errand) => carryOut(ai, job, errand));
  }

  const review = (): Promise<void> => reviews.runExclusive(matchTables).catch(context.notices.showFailure);

  return {
    store,
    wake,
    launch() {
      listeners = [
        library.onChange((tables) => tables.includes('ai_jobs') && review()),
        account.store.subscribe(review),
        context.network.onChange((connection) => connection !== 'none' && wake()),
        context.device.onForegroundChange((inForeground) => inForeground && wake()),
        context.preferences.store.subscribe(
          (now, before) => now.uploadOnWifiOnly !== before.uploadOnWifiOnly && wake(),
        ),
      ];
      return review();
    },
    async shutDown() {
      listeners?.forEach((unsubscribe) => unsubscribe());
      listeners = null;
      errands.forEach(({ errand }) => errand.stop());
      await reviews.waitForUnlock();
    },
  };
}
