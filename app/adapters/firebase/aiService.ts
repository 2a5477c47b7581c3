import { withTimeout } from 'es-toolkit/promise';
import type { Auth as FirebaseAuth } from 'firebase/auth';
import { deleteDoc, doc, type Firestore, getDoc } from 'firebase/firestore/lite';
import { NOTICE_PATH, noticeSchema, userPath, userSchema } from '../../../core/jobs/account';
import {
  errorReplySchema,
  formatUploadQuery,
  jobPath,
  jobReplySchema,
  startReplySchema,
  uploadReplySchema,
} from '../../../core/jobs/contract';
import { type AiService, isSignedOut, ServiceError } from '../../ports/aiService';
import { asAccount } from './session';

/** The phone's `fetch` never gives up by itself. An upload's limit lets a part through at about 100 kbit/s. */
const CALL_TIMEOUT_MS = 60_000;
const UPLOAD_TIMEOUT_MS = 360_000;

interface Call {
  path: string;
  contentType: string;
  body: BodyInit;
  timeoutMs: number;
}

const jsonCall = (path: string, body: object): Call => ({
  path,
  contentType: 'application/json',
  body: JSON.stringify(body),
  timeoutMs: CALL_TIMEOUT_MS,
});

export function createAiService(
  auth: () => FirebaseAuth,
  firestore: () => Firestore,
  functionsUrl: string,
): AiService {
  async function post(token: string, call: Call, signal?: AbortSignal): Promise<unknown> {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), call.timeoutMs);
    try {
      const response = await fetch(`${functionsUrl}/${call.path}`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': call.contentType },
        body: call.body,
        signal: signal ? AbortSignal.any([signal, timeout.signal]) : timeout.signal,
      });
      const reply: unknown = await response.json();
      if (!response.ok) throw new ServiceError(errorReplySchema.parse(reply).error);
      return reply;
    } finally {
      clearTimeout(timer);
    }
  }

  const send = (uid: string, call: Call, signal?: AbortSignal): Promise<unknown> =>
    asAccount(auth(), uid, async (user) => {
      try {
        return await post(await user.getIdToken(), call, signal);
      } catch (error) {
        if (!isSignedOut(error)) throw error;
        // A token can run out on the way, or look fresh to a phone whose clock was changed.
        return post(await user.getIdToken(true), call, signal);
      }
    });

  const inFirestore = <T>(uid: string, work: () => Promise<T>): Promise<T> =>
    asAccount(auth(), uid, () => withTimeout(work, CALL_TIMEOUT_MS));

  const read = async (path: string): Promise<unknown> => (await getDoc(doc(firestore(), path))).data();

  return {
    async uploadAudio(uid, query, bytes, signal) {
      const call = {
        path: `uploadAudio?${formatUploadQuery(query)}`,
        contentType: 'application/octet-stream',
        body: bytes as Uint8Array<ArrayBuffer>,
        timeoutMs: UPLOAD_TIMEOUT_MS,
      };
      return uploadReplySchema.parse(await send(uid, call, signal));
    },
    startJob: async (uid, request) => startReplySchema.parse(await send(uid, jsonCall('startJob', request))),
    getJob: async (uid, remoteId, signal) =>
      jobReplySchema.parse(await send(uid, jsonCall('getJob', { remoteId }), signal)),
    deleteJob: (uid, remoteId) => inFirestore(uid, () => deleteDoc(doc(firestore(), jobPath(uid, remoteId)))),
    async readTerms(uid) {
      const [user = {}, notice] = await inFirestore(uid, () =>
        Promise.all([read(userPath(uid)), read(NOTICE_PATH)]),
      );
      return { user: userSchema.parse(user), notice: noticeSchema.parse(notice) };
    },
  };
}
