import { listSendings } from '../../../app/db/aiSendings';
import { ServiceError } from '../../../app/ports/aiService';
import { done, PROCESSING } from '../../support/fakes/scriptedCloud';
import { pass, QUESTION, queuePhone } from './queuePhone';

const MINUTE = 60_000;
const JOHN = { book: 'JHN', chapter: 11, verseStart: 35, verseEnd: 35 };

async function phoneMidJob() {
  const phone = await queuePhone();
  phone.server.reply = PROCESSING;
  await phone.confirm();
  await pass();
  return phone;
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [QUESTION, { kind: 'question', question: 'What is grace?' }],
  [
    { source: 'link', linkUrl: 'https://example.org/a' },
    { kind: 'link', link: 'https://example.org/a' },
  ],
  [
    { source: 'scan', scanRef: JOHN },
    { kind: 'passage', ref: JOHN, text: 'Jesus wept.' },
  ],
])(
  'only the chosen content leaves, and the server forgets it once the result is stored: %#',
  async (fields, body) => {
    const phone = await queuePhone(fields);
    await phone.confirm();
    await pass();

    expect(phone.argumentsOf('startJob')).toEqual([{ ...body, requestId: (await phone.job()).id }]);
    expect(await phone.note()).toMatchObject({ status: 'ready', userText: 'Private' });
    expect(phone.server.jobs.size).toBe(0);
    expect(await listSendings(phone.db)).toMatchObject([
      { kind: body.kind, onServer: false, note: { title: 'Sunday' } },
    ]);
    expect(jest.getTimerCount()).toBe(0);
  },
);

describe('without a connection', () => {
  test('a job stays queued through a restart, and goes the moment the network returns', async () => {
    const phone = await queuePhone();
    phone.connect('none');
    await phone.confirm();
    await phone.restart();
    await pass(30 * MINUTE);
    expect((await phone.note()).status).toBe('queued');
    expect(phone.activity().hold).toBe('connection');
    expect(await listSendings(phone.db)).toEqual([]);

    phone.connect('other');
    await pass();
    expect((await phone.note()).status).toBe('ready');
  });

  test('a phone that wrongly believes that it is offline still sends', async () => {
    const phone = await queuePhone();
    phone.network.set('none');
    await phone.confirm();
    await pass();
    expect((await phone.note()).status).toBe('ready');
    expect(await listSendings(phone.db)).toHaveLength(1);
  });

  test('coming back to the app tries again at once', async () => {
    const phone = await queuePhone();
    phone.server.reachable = false;
    await phone.confirm();
    await pass(10 * MINUTE);
    phone.server.reachable = true;
    phone.device.setForeground(true);
    await pass();
    expect((await phone.note()).status).toBe('ready');
  });
});

test('a slow job is polled at growing intervals, each counted as an attempt, and is picked up after a restart', async () => {
  const phone = await queuePhone();
  const times = [];
  phone.server.reply = PROCESSING;
  phone.server.before = (name) => name === 'getJob' && times.push(Date.now());
  await phone.confirm();
  await pass(MINUTE);

  const gaps = times.slice(1).map((time, index) => time - times[index]);
  expect(gaps).toEqual(gaps.toSorted((a, b) => a - b));
  expect([gaps[0], gaps.at(-1)]).toEqual([500, 8000]);
  expect(await phone.job()).toMatchObject({ state: 'processing', attempts: times.length + 1 });
  expect(phone.activity().progress).toEqual(PROCESSING.progress);

  phone.server.reply = done({ summary: 'Late' });
  await phone.restart();
  await pass();
  expect((await phone.result()).summary).toBe('Late');
  expect(phone.argumentsOf('startJob')).toHaveLength(1);
});

test('a double tap, a lost reply and a server fault make one job and one charge', async () => {
  const phone = await queuePhone();
  const faults = [new TypeError('lost'), new ServiceError({ code: 'internal', message: 'Our fault.' })];
  phone.server.after = () => faults.length > 0 && Promise.reject(faults.shift());
  await Promise.all([phone.confirm(), phone.confirm()]);
  await pass(MINUTE);

  expect(phone.argumentsOf('startJob')).toHaveLength(3);
  expect(phone.server.charges).toHaveLength(1);
  expect((await phone.note()).status).toBe('ready');
});

describe('cancelling', () => {
  test.each([
    { status: 'draft', errorMessage: null },
    { status: 'ready', errorMessage: null },
    { status: 'failed', errorMessage: 'No speech found' },
  ])('restores $status and ends the job on the server', async (earlier) => {
    const phone = await queuePhone({ ...QUESTION, ...earlier });
    phone.server.reply = PROCESSING;
    await phone.confirm();
    await pass();
    expect(await phone.note()).toMatchObject({ status: 'processing', errorMessage: null });

    await phone.queue.cancel(phone.id);
    await pass();
    expect(await phone.note()).toMatchObject(earlier);
    expect(phone.server.jobs.size).toBe(0);
  });

  test('does not overtake a start that is still on its way', async () => {
    const phone = await queuePhone();
    phone.server.before = (name) =>
      name === 'startJob' && new Promise((resolve) => setTimeout(resolve, 5000));
    await phone.confirm();
    await pass();
    await phone.queue.cancel(phone.id);
    await pass(MINUTE);
    expect(phone.server.calls.map(({ name }) => name)).toEqual(['startJob', 'deleteJob']);
    expect((await phone.note()).status).toBe('draft');
  });

  test('a note deleted offline is cancelled after a restart, and stays listed without its words', async () => {
    const phone = await phoneMidJob();
    phone.connect('none');
    await phone.deleteNote();
    await pass(MINUTE);
    expect(phone.server.jobs.size).toBe(1);

    phone.server.reachable = true;
    await phone.restart();
    await pass();
    expect(phone.server.jobs.size).toBe(0);
    expect(await listSendings(phone.db)).toMatchObject([{ kind: 'question', sentBytes: 14, note: null }]);
  });

  test('before a wipe the server’s copies are removed, and nothing is left running', async () => {
    const phone = await phoneMidJob();
    await phone.queue.shutDown();
    await phone.queue.withdrawAll();
    expect([phone.server.jobs.size, phone.network.listeners.size, jest.getTimerCount()]).toEqual([0, 0, 0]);
  });
});

describe('losing the account', () => {
  test('signing out fails the job, and Retry collects the result without paying twice', async () => {
    const phone = await phoneMidJob();
    await phone.account.signOut();
    await pass();
    expect(await phone.note()).toMatchObject({ status: 'failed', errorMessage: 'Sign in to continue' });

    phone.server.reply = done({ summary: 'Kept' });
    await phone.signIn();
    await pass(MINUTE);
    await phone.queue.retry(await phone.job());
    await pass();
    expect((await phone.note()).status).toBe('ready');
    expect(phone.server.charges).toHaveLength(1);
  });

  test('no job goes out under another account', async () => {
    const phone = await queuePhone();
    phone.connect('none');
    await phone.confirm();
    await pass();
    await phone.queue.shutDown();
    await phone.signIn('boaz@example.com');
    phone.connect('wifi');
    await phone.restart();
    await pass(MINUTE);

    expect((await phone.note()).errorMessage).toBe('Sign in to continue');
    await expect(phone.queue.retry(await phone.job())).rejects.toThrow('Sign in to continue');
    expect(phone.server.calls).toEqual([]);
  });

  test('deleting the account stops its job, and lists nothing as still held', async () => {
    const phone = await phoneMidJob();
    await phone.account.deleteAccount('password');
    await pass();
    expect((await phone.note()).errorMessage).toBe('Sign in to continue');
    expect(await listSendings(phone.db)).toMatchObject([{ onServer: false }]);
  });

  test('a revoked session signs the phone out', async () => {
    const phone = await queuePhone();
    phone.server.before = () =>
      Promise.reject(new ServiceError({ code: 'unauthenticated', message: 'Revoked' }));
    await phone.confirm();
    await pass();
    expect((await phone.note()).errorMessage).toBe('Sign in to continue');
    expect(phone.account.store.getState().account).toBeNull();
  });
});

describe('failures', () => {
  test('a quota error shows verbatim, and "Retry later" waits for its hour', async () => {
    const phone = await queuePhone();
    const message = 'You have used this month’s <b>allowance</b>.';
    phone.server.before = () => Promise.reject(new ServiceError({ code: 'quota', message }));
    await phone.confirm();
    await pass(MINUTE);
    expect(await phone.note()).toMatchObject({
      status: 'failed',
      errorMessage: message,
      userText: 'Private',
    });
    expect(await phone.job()).toMatchObject({ failure: 'quota', attempts: 1 });

    phone.server.before = () => {};
    await phone.queue.retry(await phone.job(), new Date(phone.clock.now().getTime() + 60 * MINUTE));
    await pass(5 * MINUTE);
    expect((await phone.note()).status).toBe('queued');
    phone.clock.advance(60 * MINUTE);
    await pass(5 * MINUTE);
    expect((await phone.note()).status).toBe('ready');
  });

  test('an expired job fails, and Retry makes a new one', async () => {
    const phone = await queuePhone();
    phone.server.after = () => phone.server.charges.length === 1 && phone.server.jobs.clear();
    await phone.confirm();
    await pass();
    const expired = await phone.job();
    expect(await phone.note()).toMatchObject({ status: 'failed', errorMessage: 'This job has expired.' });

    await phone.queue.retry(expired);
    await pass();
    expect((await phone.job()).id).not.toBe(expired.id);
    expect((await phone.note()).status).toBe('ready');
  });
});
