import { Timestamp } from 'firebase-admin/firestore';
import { newId } from '../../core/ids';
import { NOTICE_PATH, noticeSchema } from '../../core/jobs/account';
import { UPLOAD_PART_BYTES } from '../../core/jobs/contract';
import { MAX_AUDIO_BYTES } from '../../core/limits';
import { JobClient, signUpClient } from '../../dev/node/jobClient';
import { startJob } from '../../functions/src/calls/startJob';
import { uploadAudio } from '../../functions/src/calls/uploadAudio';
import { createRemoteModels } from '../../functions/src/models/remoteModels';
import { readSettings } from '../../functions/src/settings';
import { toneAndSilence } from '../support/wav';
import {
  auth,
  cancel,
  eventually,
  expectDiscarded,
  firestore,
  jobOf,
  models,
  QUESTION,
  usageOf,
  workOf,
} from './support/server';

const SIGNED_OUT = { status: 401, code: 'unauthenticated', message: 'Sign in to continue' };
const FULL_PART = Buffer.alloc(UPLOAD_PART_BYTES);

let user;
beforeEach(async () => {
  user = await signUpClient();
});

describe('who may call', () => {
  test.each(['uploadAudio', 'startJob', 'getJob'])(
    '%s refuses a missing or malformed token',
    async (call) => {
      for (const token of ['', 'not-a-token'])
        await expect(new JobClient('', '', token).call(call, {})).rejects.toMatchObject(SIGNED_OUT);
    },
  );

  test('a revoked token is refused', async () => {
    // Revocation has a resolution of one second, and spares tokens from that same second.
    await eventually(async () => {
      await auth.revokeRefreshTokens(user.uid);
      await expect(user.get(newId())).rejects.toMatchObject(SIGNED_OUT);
    });
  });

  test('a disabled account is refused', async () => {
    await auth.updateUser(user.uid, { disabled: true });
    await expect(user.start(QUESTION)).rejects.toMatchObject(SIGNED_OUT);
  });

  test('a stranger can neither see an upload nor start a job on it', async () => {
    const uploadRef = await user.upload([toneAndSilence(2)]);
    const stranger = await signUpClient();
    await expect(stranger.get(uploadRef)).rejects.toMatchObject({ code: 'not-found' });
    await expect(stranger.start({ kind: 'audio', uploadRef }, uploadRef)).rejects.toMatchObject({
      code: 'not-found',
    });
    await expect(stranger.get(`../../${user.uid}/jobs/${uploadRef}`)).rejects.toMatchObject({
      code: 'invalid',
    });
    expect(await user.get(uploadRef)).toEqual({ state: 'uploading', nextPart: 1 });
  });
});

describe('startJob', () => {
  test('a double tap and a repeat after a lost reply make one job and one charge', async () => {
    const id = newId();
    await Promise.all([user.start(QUESTION, id), user.start(QUESTION, id)]);
    const ending = await user.ending(id);
    await user.start(QUESTION, id);

    expect(ending).toMatchObject({
      state: 'done',
      result: { summary: 'A summary.', engine: 'scribe', flashcards: [] },
    });
    expect(await user.get(id)).toEqual(ending);
    expect(models.write.mock.calls).toEqual([[QUESTION.question]]);
    expect(await usageOf(user)).toEqual({ audioSec: 0, requests: 1 });
  });

  test('checks its input itself, and says what is wrong', async () => {
    const ref = { book: 'JHN', chapter: 3, verseStart: 99, verseEnd: 99 };
    for (const [request, message] of [
      [{ kind: 'question', question: 'x'.repeat(1001) }, /at most 1000/],
      [{ kind: 'link', link: 'ftp://127.0.0.1/sermon' }, /http/],
      [{ kind: 'passage', ref, text: 'For God' }, /verses 1 to 36/],
      [{ kind: 'photo' }, /isn’t valid/],
    ])
      await expect(user.start(request)).rejects.toMatchObject({
        status: 400,
        message: expect.stringMatching(message),
      });
  });

  test('with no model address, both calls refuse in plain words', async () => {
    const settings = readSettings({ WRITER_URL: '' });
    const setup = { settings, ...createRemoteModels(settings) };
    const refusal = { code: 'refused', message: expect.stringMatching(/no \w+ model set up/) };
    const query = { requestId: newId(), fileBytes: '1', part: '0', durationSec: '1' };
    await expect(
      startJob(setup, user.uid, { body: { ...QUESTION, requestId: newId() } }),
    ).rejects.toMatchObject(refusal);
    await expect(uploadAudio(setup, user.uid, { query, body: Buffer.alloc(1) })).rejects.toMatchObject(
      refusal,
    );
  });
});

describe('uploadAudio', () => {
  test('resumes where it stopped, ignores repeats, and serves one job once it is whole', async () => {
    const audio = toneAndSilence(130);
    const query = { requestId: newId(), fileBytes: [audio.length], durationSec: 130 };
    const send = (part) =>
      user.sendPart(
        { ...query, part },
        audio.subarray(part * UPLOAD_PART_BYTES, (part + 1) * UPLOAD_PART_BYTES),
      );
    const start = (id) => user.start({ kind: 'audio', uploadRef: query.requestId }, id);

    expect([await send(1), await send(0), await send(0)]).toEqual([0, 1, 1]);
    await expect(start(query.requestId)).rejects.toMatchObject({ code: 'not-found' });
    expect(await send(1)).toBe(2);
    await expect(start(newId())).rejects.toMatchObject({ code: 'not-found' });

    expect((await user.ending(await start(query.requestId))).state).toBe('done');
    expect(await send(0)).toBe(2);
    expect(await usageOf(user)).toEqual({ audioSec: 130, requests: 1 });
  });

  test('refuses audio that is too large, too long, or not the size it was said to be', async () => {
    const send = (changes) =>
      user.sendPart(
        { requestId: newId(), fileBytes: [9], part: 0, durationSec: 1, ...changes },
        Buffer.alloc(9),
      );
    await expect(send({ fileBytes: [9, MAX_AUDIO_BYTES] })).rejects.toThrow('200 MB');
    await expect(send({ durationSec: 121 * 60 })).rejects.toThrow('120 minutes');
    await expect(send({ fileBytes: [8] })).rejects.toMatchObject({ code: 'invalid' });
  });

  test('caps a user’s pending bytes, which cancelling frees', async () => {
    const begin = (requestId) =>
      user.sendPart({ requestId, fileBytes: [MAX_AUDIO_BYTES], part: 0, durationSec: 1 }, FULL_PART);
    const first = newId();
    await begin(first);
    const rivals = await Promise.allSettled([begin(newId()), begin(newId())]);
    expect(rivals.flatMap(({ reason }) => reason ?? [])).toEqual([
      expect.objectContaining({ status: 429, code: 'quota' }),
    ]);

    const work = await workOf(user, first);
    expect(await work.listCollections()).toHaveLength(1);
    await cancel(user, first);
    await expectDiscarded(work);
    expect(await begin(newId())).toBe(1);
  });

  test('an expired upload is gone, and can be sent afresh', async () => {
    const id = await user.upload([toneAndSilence(2)]);
    await jobOf(user, id).update({ expiresAt: Timestamp.now() });
    await expect(user.get(id)).rejects.toMatchObject({ code: 'not-found' });

    await user.upload([toneAndSilence(3)], id);
    expect((await user.ending(await user.start({ kind: 'audio', uploadRef: id }, id))).state).toBe('done');
  });
});

test('the notice says who processes content, and each plan’s allowance', async () => {
  const notice = noticeSchema.parse((await firestore.doc(NOTICE_PATH).get()).data());
  expect(notice).toMatchObject({ processor: expect.any(String), allowances: { free: { audioSec: 36_000 } } });
});
