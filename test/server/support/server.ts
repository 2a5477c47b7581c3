import { retry } from 'es-toolkit';
import { deleteApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { userPath } from '../../../core/jobs/account';
import { jobPath } from '../../../core/jobs/contract';
import { DOCUMENTS_URL } from '../../../dev/addresses';
import { emulatorAdmin } from '../../../dev/emulatorAdmin';
import { serveOnLoopback } from '../../../dev/node/loopbackServer';
import { chatReply, materialOf, secondsIn } from '../../../dev/node/modelProtocol';

export const firestore = getFirestore(emulatorAdmin());
export const auth = getAuth(emulatorAdmin());

export const QUESTION = { kind: 'question', question: 'What is grace?' };

export const transcriptOf = (...lines) =>
  Response.json({
    text: lines.join(' '),
    segments: lines.map((text, index) => ({ text, start: index, end: index + 1 })),
  });

/** What the model server does. `hear` is given a part's length in seconds, and `write` the material. */
export const models = { hear: jest.fn(), write: jest.fn() };

let modelServer;

beforeAll(async () => {
  modelServer = await serveOnLoopback(
    async (request) =>
      request.url.endsWith('/chat/completions')
        ? models.write(materialOf(await request.json()))
        : models.hear(await secondsIn(request)),
    Number(process.env.MODEL_PORT),
  );
});

beforeEach(() => {
  models.hear.mockReset().mockImplementation(() => transcriptOf('Grace is a gift.'));
  models.write.mockReset().mockImplementation(() => chatReply({ summary: 'A summary.' }));
});

afterAll(() => Promise.all([modelServer.close(), firestore.terminate(), deleteApp(emulatorAdmin())]));

/** Waits until the expectations in `check` hold. */
export const eventually = (check) => retry(async () => check(), { retries: 900, delay: 100 });

export const jobOf = (user, id) => firestore.doc(jobPath(user.uid, id));

export const workOf = async (user, id) =>
  firestore.doc(`work/${(await jobOf(user, id).get()).get('workId')}`);

export const expectDiscarded = (work) =>
  eventually(async () => expect(await work.listCollections()).toHaveLength(0));

export async function usageOf(user) {
  const { audioSec = 0, requests = 0 } = (await firestore.doc(userPath(user.uid)).get()).get('usage') ?? {};
  return { audioSec, requests };
}

/** Deletes the job as the app does, under the rules. */
export async function cancel(user, id) {
  const headers = { Authorization: `Bearer ${user.token}` };
  const { status } = await fetch(`${DOCUMENTS_URL}/${jobPath(user.uid, id)}`, { method: 'DELETE', headers });
  expect(status).toBe(200);
}

/** Makes the model's next call wait. Resolves, once that call has come, to the function that answers it. */
export const holdNextCall = (model) =>
  new Promise((arrived) => model.mockImplementationOnce(() => new Promise((answer) => arrived(answer))));
