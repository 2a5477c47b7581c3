import { randomUUID } from 'node:crypto';
import { newId } from '../../core/ids';
import { userPath } from '../../core/jobs/account';
import { signUpClient } from '../../dev/node/jobClient';
import { ledgerIdOf } from '../../functions/src/store/ledger';
import { toneAndSilence } from '../support/wav';
import {
  auth,
  eventually,
  expectDiscarded,
  firestore,
  jobOf,
  models,
  QUESTION,
  usageOf,
  workOf,
} from './support/server';

const today = () => new Date().toISOString().slice(0, 10);

const hasUsed = (user, usage) =>
  firestore.doc(`ledger/${ledgerIdOf(user.email)}`).set({
    usage: { month: today().slice(0, 7), audioSec: 0, requests: 0, ...usage },
    expiresAt: new Date(),
  });

const ask = async (user) => (await user.ending(await user.start(QUESTION))).state;

test('the decoded length is what is refused, before any model is called', async () => {
  const user = await signUpClient();
  await hasUsed(user, { audioSec: 599 * 60 });
  const refusal = {
    code: 'quota',
    message: expect.stringMatching(/takes 2 minutes.* 1 minute left.* renews on \w+ 1\./),
  };

  const honest = { requestId: newId(), fileBytes: [1], part: 0, durationSec: 90 };
  await expect(user.sendPart(honest, Buffer.alloc(1))).rejects.toMatchObject(refusal);
  expect((await user.ending(await user.startAudio([toneAndSilence(90)]))).error).toEqual(refusal);
  expect(models.hear).not.toHaveBeenCalled();
});

test('jobs started together cannot overspend', async () => {
  const user = await signUpClient();
  await hasUsed(user, { audioSec: 600 * 60 - 15 });
  const ids = [await user.upload([toneAndSilence(10)]), await user.upload([toneAndSilence(10)])];
  const endings = await Promise.all(
    ids.map(async (id) => user.ending(await user.start({ kind: 'audio', uploadRef: id }, id))),
  );
  expect(endings.map(({ state }) => state).sort()).toEqual(['done', 'failed']);
  expect(await usageOf(user)).toEqual({ audioSec: 600 * 60 - 5, requests: 1 });
});

test('a plan set by the operator raises the allowance', async () => {
  const user = await signUpClient();
  await hasUsed(user, { requests: 100 });
  await expect(ask(user)).rejects.toMatchObject({ status: 429, code: 'quota' });
  await firestore.doc(userPath(user.uid)).set({ plan: 'plus' }, { merge: true });
  expect(await ask(user)).toBe('done');
});

test('an unverified allowance never renews, and verifying counts at once', async () => {
  const user = await signUpClient({ emailVerified: false });
  await hasUsed(user, { month: '2020-01', requests: 10 });
  await expect(ask(user)).rejects.toThrow('Verify your email');
  await auth.updateUser(user.uid, { emailVerified: true });
  expect(await ask(user)).toBe('done');
  expect(await usageOf(user)).toEqual({ audioSec: 0, requests: 1 });
});

test.each([
  ['unverified', false],
  ['verified', true],
])('a full %s pool for the day leaves the other open', async (name, emailVerified) => {
  const pool = firestore.doc(`pools/${today()}-${name}`);
  await pool.set({ requests: 1e6 });
  try {
    await expect(ask(await signUpClient({ emailVerified }))).rejects.toThrow('tomorrow');
    expect(await ask(await signUpClient({ emailVerified: !emailVerified }))).toBe('done');
  } finally {
    await pool.delete();
  }
});

test('deleting an account removes its data, and signing up again wins nothing back', async () => {
  const name = randomUUID();
  const user = await signUpClient({ email: `${name}@example.com` });
  const finished = await user.startAudio([toneAndSilence(7)]);
  await user.ending(finished);
  const unfinished = await workOf(user, await user.upload([toneAndSilence(2)]));

  await auth.deleteUser(user.uid);
  await expectDiscarded(unfinished);
  await eventually(async () => {
    const left = await firestore.getAll(firestore.doc(userPath(user.uid)), jobOf(user, finished));
    expect(left.filter(({ exists }) => exists)).toHaveLength(0);
  });

  const again = await signUpClient({ email: `${name.toUpperCase()}+again@example.com` });
  await eventually(async () => expect(await usageOf(again)).toEqual({ audioSec: 7, requests: 1 }));
});
