import fc from 'fast-check';
import { changeNote } from '../../../app/db/notes';
import { UserError } from '../../../core/userError';
import { nextStatus } from '../../../core/notes/status';
import { createNodeDatabases } from '../../../dev/node/databases';
import { done, PROCESSING } from '../../support/fakes/scriptedCloud';
import { pass, QUESTION, queuePhone } from './queuePhone';

const AT_REST = ['draft', 'ready', 'failed'];

test('whatever happens, a status moves only as the rules allow', () => {
  const allowed = [
    ...AT_REST.map((status) => `${status} confirm queued`),
    ...AT_REST.flatMap((status) => [`queued cancel ${status}`, `processing cancel ${status}`]),
    'queued begin processing',
    'queued fail failed',
    'processing finish ready',
    'processing fail failed',
    'failed dismiss draft',
    'failed dismiss ready',
  ];
  const seen = new Set();
  const types = fc.constantFrom('confirm', 'begin', 'finish', 'fail', 'cancel', 'dismiss');

  fc.assert(
    fc.property(fc.array(types, { minLength: 60 }), (events) => {
      let [status, earlier, hasResult] = ['draft', 'draft', false];
      for (const type of events) {
        const next = nextStatus(status, { type, earlier, hasResult });
        if (next !== status) seen.add(`${status} ${type} ${next}`);
        if (type === 'cancel') expect(next).toBe(earlier);
        if (AT_REST.includes(next)) earlier = next;
        hasResult ||= next === 'ready';
        status = next;
      }
    }),
    { seed: 1 },
  );
  expect([...seen].sort()).toEqual(allowed.sort());
});

const MOVES = {
  confirm: (phone) => phone.confirm(),
  cancel: (phone) => phone.queue.cancel(phone.id),
  dismiss: (phone) => phone.queue.dismissFailure(phone.id),
  retry: async (phone) => (await phone.job())?.state === 'failed' && phone.queue.retry(await phone.job()),
  type: (phone) => changeNote(phone.db, phone.id, { userText: 'More' }, phone.clock.now()),
  restart: (phone) => phone.restart(),
  goOffline: (phone) => phone.connect('none'),
  goOnline: (phone) => phone.connect('wifi'),
  signOut: (phone) => phone.account.signOut(),
  signIn: (phone) => phone.signIn(),
  signInAsOther: (phone) => phone.signIn('boaz@example.com'),
  loseReplies: ({ server }) => (server.after = () => Promise.reject(new TypeError('lost'))),
  keepReplies: ({ server }) => (server.after = () => {}),
  stall: ({ server }) => (server.reply = PROCESSING),
  refuse: ({ server }) => (server.reply = { state: 'failed', error: { code: 'refused', message: 'No.' } }),
  succeed: ({ server }) => (server.reply = done({ summary: 'Done' })),
};

const STATUS_OF_STATE = { queued: 'queued', processing: 'processing', done: 'ready', failed: 'failed' };

test('through any run of taps and faults, note and job agree, and in the end nothing is stuck or left on the server', async () => {
  jest.useFakeTimers();
  const move = fc.oneof(fc.constant('confirm'), {
    weight: 3,
    arbitrary: fc.constantFrom(...Object.keys(MOVES)),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(move, fc.constantFrom(0, 60, 1500)), { minLength: 15 }),
      async (moves) => {
        const phone = await queuePhone(QUESTION, { databases: createNodeDatabases(':memory:') });
        phone.server.before = () => new Promise((resolve) => setTimeout(resolve, 50));
        for (const [name, pause] of moves) {
          await Promise.resolve(MOVES[name](phone)).catch((error) => expect(error).toBeInstanceOf(UserError));
          await pass(pause);
          const [{ status, errorMessage }, job] = [await phone.note(), await phone.job()];
          expect(job ? [STATUS_OF_STATE[job.state]] : AT_REST).toContain(status);
          expect(errorMessage !== null).toBe(status === 'failed');
        }

        for (const name of ['goOnline', 'keepReplies', 'succeed', 'signInAsOther', 'dismiss', 'signIn']) {
          await MOVES[name](phone);
          await pass(name === 'succeed' ? 150_000 : 1000);
        }
        expect(AT_REST).toContain((await phone.note()).status);
        expect([phone.server.jobs.size, jest.getTimerCount()]).toEqual([0, 0]);
        const owners = new Map();
        for (const {
          uid,
          args: [subject],
        } of phone.server.calls) {
          const id = subject.requestId ?? subject;
          expect(owners.get(id) ?? uid).toBe(uid);
          owners.set(id, uid);
        }
        const charged = phone.server.charges.map(({ request }) => request.requestId);
        expect(charged).toEqual([...new Set(charged)]);
      },
    ),
    { seed: 6, numRuns: 25 },
  );
});
