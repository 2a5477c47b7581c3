import { ServiceError, SIGNED_OUT } from '../../../app/ports/aiService';
import { startJobSchema } from '../../../core/jobs/contract';
import { jobResultSchema } from '../../../core/jobs/result';

const AMOUNT = { audioSec: 7200, requests: 10 };
const TERMS = {
  user: { plan: 'free', role: 'member' },
  notice: { processor: 'the test’s script', allowances: { unverified: AMOUNT, free: AMOUNT, plus: AMOUNT } },
};

export const done = (result) => ({ state: 'done', result: jobResultSchema.parse(result) });
export const PROCESSING = { state: 'processing', progress: { stage: 'writing', done: 0, total: 1 } };

/**
 * The AI service as a test scripts it, for faults and timings that the emulators can't be made to show.
 * `before` and `after` see each call, and may throw to lose the request or its reply. An email is its own uid.
 */
export function scriptedCloud() {
  let signedIn = null;
  const server = {
    reachable: true,
    reply: done({ summary: 'Grace is a gift.' }),
    before: () => {},
    after: () => {},
    calls: [],
    jobs: new Map(),
    charges: [],
  };

  const call =
    (name, answer) =>
    async (uid, ...args) => {
      if (uid !== signedIn) throw new ServiceError(SIGNED_OUT);
      if (!server.reachable) throw new TypeError('Network request failed');
      await server.before(name, ...args);
      server.calls.push({ name, uid, args });
      const reply = answer(...args);
      await server.after(name, ...args);
      return reply;
    };

  function jobNamed(id) {
    if (!server.jobs.has(id)) server.jobs.set(id, { parts: [] });
    return server.jobs.get(id);
  }

  const accountOf = (email) => ({ uid: email, email, emailVerified: true });

  return {
    server,
    argumentsOf: (name) => server.calls.filter((made) => made.name === name).map(({ args }) => args[0]),
    auth: {
      signIn: async ({ email }) => accountOf((signedIn = email)),
      signOut: async () => void (signedIn = null),
      deleteAccount: async () => server.jobs.clear(),
      reload: async (uid) => accountOf(uid),
    },
    ai: {
      uploadAudio: call('uploadAudio', ({ requestId, part }, bytes) => {
        const { parts } = jobNamed(requestId);
        if (part === parts.length) parts.push(bytes);
        return { uploadRef: requestId, nextPart: parts.length };
      }),
      startJob: call('startJob', (request) => {
        const job = jobNamed(request.requestId);
        if (!job.request) server.charges.push(Object.assign(job, { request: startJobSchema.parse(request) }));
        return { remoteId: request.requestId };
      }),
      getJob: call('getJob', (id) => {
        if (!server.jobs.has(id))
          throw new ServiceError({ code: 'not-found', message: 'This job has expired.' });
        return server.reply;
      }),
      deleteJob: call('deleteJob', (id) => void server.jobs.delete(id)),
      readTerms: call('readTerms', () => TERMS),
    },
  };
}
