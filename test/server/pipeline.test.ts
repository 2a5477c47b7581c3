import { readFileSync } from 'node:fs';
import { Timestamp } from 'firebase-admin/firestore';
import { signUpClient } from '../../dev/node/jobClient';
import { serveOnLoopback } from '../../dev/node/loopbackServer';
import { chatReply } from '../../dev/node/modelProtocol';
import { EMULATOR_LOG } from '../../dev/scripts/emulators';
import indexes from '../../firestore.indexes.json';
import { runStep } from '../../functions/src/pipeline/runStep';
import { finishStep } from '../../functions/src/store/steps';
import { sermonSentences } from '../support/sermonText';
import { toneAndSilence } from '../support/wav';
import {
  cancel,
  eventually,
  expectDiscarded,
  firestore,
  holdNextCall,
  jobOf,
  models,
  QUESTION,
  transcriptOf,
  usageOf,
  workOf,
} from './support/server';

const busy = (status, message = 'Busy') =>
  Response.json({ error: { message } }, { status, headers: { 'Retry-After': '0' } });

let user;
beforeEach(async () => {
  user = await signUpClient();
});

describe('each kind of source', () => {
  test('audio is cut at its pauses, heard side by side up to the limit, and timed as a whole', async () => {
    const waiting = new Map();
    models.hear.mockImplementation(
      (seconds) => new Promise((answer) => waiting.set(Math.round(seconds), answer)),
    );
    const takeaways = [
      { text: 'Nothing is wasted.', quote: 'wastes none of our sorrows' },
      { text: 'Give more.', quote: 'double your giving this year' },
    ];
    models.write.mockImplementation(() => chatReply({ summary: 'God works for good.', takeaways }));

    const id = await user.startAudio([toneAndSilence(105, 1, 60), toneAndSilence(59, 1, 30)], 1200);
    const work = await workOf(user, id);
    await eventually(() => expect(waiting.size).toBe(2));
    expect((await work.collection('steps').get()).size).toBe(2);
    expect((await user.get(id)).progress).toEqual({ stage: 'transcribing', done: 0, total: 3 });

    waiting.get(120)(transcriptOf('Turn to Romans 8:28.'));
    await eventually(() => expect(waiting.size).toBe(3));
    expect((await user.get(id)).progress).toEqual({ stage: 'transcribing', done: 1, total: 3 });
    waiting.get(31)(transcriptOf('He wastes none of our sorrows.'));
    waiting.get(105)(transcriptOf('Good morning, church.'));

    const { result } = await user.ending(id);
    expect(result.transcript.map(({ startSec }) => startSec)).toEqual([1200, 1305.2, 1425.2]);
    expect(result).toMatchObject({
      engine: 'listener and scribe',
      takeaways: ['Nothing is wasted.'],
      takeawayCitations: [{ quote: 'wastes none of our sorrows.', atSec: 1425.2 }],
      references: [{ book: 'ROM', chapter: 8, verseStart: 28, origin: 'source', atSec: 1305.2 }],
    });
    expect(await usageOf(user)).toEqual({ audioSec: 256, requests: 1 });
    await expectDiscarded(work);
  });

  test('silence reaches no model, and music makes no note', async () => {
    const NO_SPEECH = { state: 'failed', error: { code: 'invalid', message: 'No speech found' } };
    expect(await user.ending(await user.startAudio([toneAndSilence(0, 30)]))).toEqual(NO_SPEECH);
    expect(models.hear).not.toHaveBeenCalled();

    models.hear.mockImplementation(() => transcriptOf('[Music]', 'Thank you.', 'Thanks for watching!'));
    expect(await user.ending(await user.startAudio([toneAndSilence(30)]))).toEqual(NO_SPEECH);
    expect(models.write).not.toHaveBeenCalled();
  });

  test('a file that is not audio fails without a charge, and is deleted', async () => {
    const id = await user.startAudio([Buffer.from('not audio')]);
    expect((await user.ending(id)).error.message).toMatch('can’t be read');
    expect(await usageOf(user)).toEqual({ audioSec: 0, requests: 0 });
    await expectDiscarded(await workOf(user, id));
  });

  test('a long article is read in sections, and a feed leads to its episode', async () => {
    const sentences = sermonSentences(150);
    const pages = {
      '/article': `<title>Mornings</title><article><p>${sentences.join('</p><p>')}</p></article>`,
      '/feed':
        '<rss version="2.0"><channel><title>Sermons</title><item><title>A Gift</title><enclosure url="/a.wav" type="audio/wav"/></item></channel></rss>',
      '/a.wav': toneAndSilence(4),
    };
    const site = await serveOnLoopback(({ url }) => new Response(pages[new URL(url).pathname]));
    models.write.mockImplementation((text) => {
      const last = text.trim().split('\n').at(-1);
      return chatReply({ summary: last, takeaways: [{ text: last, quote: last }] });
    });
    const read = async (path) =>
      (await user.ending(await user.start({ kind: 'link', link: site.url + path }))).result;
    const [article, episode] = [await read('/article'), await read('/feed')];
    await site.close();

    expect(article.takeaways).toHaveLength(3);
    expect([article.summary, article.takeaways.at(-1)]).toEqual([sentences.at(-1), sentences.at(-1)]);
    expect(episode).toMatchObject({ title: 'A Gift', transcript: [{ text: 'Grace is a gift.' }] });
    expect(await usageOf(user)).toEqual({ audioSec: 4, requests: 2 });
  });

  test('a passage is studied, and its text does not outlast the job', async () => {
    const ref = { book: 'JHN', chapter: 11, verseStart: 35, verseEnd: 35 };
    const id = await user.start({ kind: 'passage', ref, text: 'Jesus wept.' });
    expect((await user.ending(id)).result).toMatchObject({
      transcript: [],
      references: [{ ...ref, origin: 'source' }],
    });
    expect(Object.keys((await jobOf(user, id).get()).data()).sort()).toEqual([
      'expiresAt',
      'result',
      'state',
      'workId',
    ]);
  });
});

describe('when a model fails', () => {
  test('a 429, a 500 and broken JSON are each tried again, for one charge', async () => {
    for (const reply of [chatReply('{"summary": "Cut o'), busy(429), busy(500)])
      models.write.mockReturnValueOnce(reply);
    expect((await user.ending(await user.start(QUESTION))).state).toBe('done');
    expect(models.write).toHaveBeenCalledTimes(4);
    expect(await usageOf(user)).toEqual({ audioSec: 0, requests: 1 });
  });

  test('a lasting fault is ours, is refunded, and is logged without content', async () => {
    models.hear.mockImplementation(() => transcriptOf('Pray for Mehitabel.'));
    models.write.mockImplementation((text) => busy(500, `Could not process: ${text}`));
    const id = await user.startAudio([toneAndSilence(5)]);

    expect((await user.ending(id)).error.code).toBe('internal');
    expect(models.write).toHaveBeenCalledTimes(5);
    expect(await usageOf(user)).toEqual({ audioSec: 0, requests: 0 });
    const work = await workOf(user, id);
    await eventually(() => expect(readFileSync(EMULATOR_LOG, 'utf8')).toContain(work.id));
    expect(readFileSync(EMULATOR_LOG, 'utf8')).not.toContain('Mehitabel');
  });

  test('a refusal is passed on word for word, and is not refunded', async () => {
    models.write.mockImplementation(() => chatReply('', { message: { refusal: 'I can’t help with that.' } }));
    expect((await user.ending(await user.start(QUESTION))).error).toEqual({
      code: 'refused',
      message: 'I can’t help with that.',
    });
    expect(await usageOf(user)).toEqual({ audioSec: 0, requests: 1 });
  });
});

describe('while a part is being heard', () => {
  let id, work, step, answer;

  beforeEach(async () => {
    const held = holdNextCall(models.hear);
    id = await user.startAudio([toneAndSilence(5)]);
    answer = await held;
    work = await workOf(user, id);
    [step] = (await work.collection('steps').get()).docs;
  });

  // A job left running would call the next test's models.
  afterEach(async () => {
    answer(transcriptOf('Too late.'));
    await eventually(async () => expect((await jobOf(user, id).get()).get('state')).not.toBe('processing'));
  });

  test('a second delivery of its trigger does no work', async () => {
    await expect(runStep({}, step.data())).rejects.toThrow('Another run holds this step');
    answer(transcriptOf('In time.'));
    expect((await user.ending(id)).state).toBe('done');
    await runStep({}, step.data());
    expect(models.hear).toHaveBeenCalledTimes(1);
  });

  test('a lapsed lease passes to a new run, and the old run’s work is not kept', async () => {
    const retried = holdNextCall(models.hear);
    await eventually(async () => {
      await step.ref.update({ leaseUntil: 0 });
      await user.get(id);
      expect((await step.ref.get()).exists).toBe(false);
    });
    await finishStep(step.data(), [{ text: 'From the dead run.' }], { kind: 'write', count: 1 }, 1);
    (await retried)(transcriptOf('From the new run.'));

    expect((await user.ending(id)).result.transcript).toMatchObject([{ text: 'From the new run.' }]);
    expect(await usageOf(user)).toEqual({ audioSec: 5, requests: 1 });
  });

  test('cancelling deletes the audio, stops the job, and wins nothing back', async () => {
    await cancel(user, id);
    await finishStep(step.data(), [{ text: 'After the end.' }], { kind: 'write', count: 1 }, 1);
    await expectDiscarded(work);
    await expect(user.get(id)).rejects.toMatchObject({ code: 'not-found' });
    expect(models.write).not.toHaveBeenCalled();
    expect(await usageOf(user)).toEqual({ audioSec: 5, requests: 1 });
  });

  test('a job that passes its deadline fails, and is refunded', async () => {
    await jobOf(user, id).update({ deadline: Timestamp.now() });
    await expect(user.get(id)).rejects.toMatchObject({
      code: 'not-found',
      message: expect.stringMatching('expired'),
    });
    expect(await usageOf(user)).toEqual({ audioSec: 0, requests: 0 });
    await expectDiscarded(work);
  });

  test('every document has a TTL policy and a date for it', async () => {
    const days = {};
    for (const { collectionGroup, fieldPath } of indexes.fieldOverrides.filter(({ ttl }) => ttl)) {
      const { docs } = await firestore.collectionGroup(collectionGroup).select(fieldPath).get();
      const latest = Math.max(...docs.map((document) => document.get(fieldPath).toMillis()));
      days[collectionGroup] = Math.round((latest - Date.now()) / 86_400_000);
    }
    expect(days).toEqual({ chunks: 1, steps: 1, jobs: 30, ledger: 365, charges: 365, pools: 365 });
  });
});
