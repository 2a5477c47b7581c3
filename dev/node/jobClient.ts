import { randomUUID } from 'node:crypto';
import { delay } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { newId } from '../../core/ids';
import {
  errorReplySchema,
  formatUploadQuery,
  type JobReply,
  jobReplySchema,
  uploadPartsOf,
  type UploadQuery,
  uploadReplySchema,
} from '../../core/jobs/contract';
import { AUTH_URL, FUNCTIONS_URL } from '../addresses';
import { emulatorAdmin } from '../emulatorAdmin';

const POLL_MS = 150;

/** The three calls as one user of the emulators makes them, for tests and benchmarks. */
export class JobClient {
  constructor(
    readonly uid: string,
    readonly email: string,
    readonly token: string,
    private readonly send: typeof fetch = fetch,
  ) {}

  /** Rejects with the status, code and message of a refusal. */
  async call(name: string, body: object): Promise<unknown> {
    const isBytes = body instanceof Uint8Array;
    const response = await this.send(`${FUNCTIONS_URL}/${name}`, {
      method: 'POST',
      headers: {
        // The emulator may close an idle connection just as it is used again.
        Connection: 'close',
        Authorization: `Bearer ${this.token}`,
        'Content-Type': isBytes ? 'application/octet-stream' : 'application/json',
      },
      body: isBytes ? (body as BodyInit) : JSON.stringify(body),
    });
    const reply = await response.json();
    if (response.ok) return reply;
    throw Object.assign(new Error(), errorReplySchema.parse(reply).error, { status: response.status });
  }

  /** Returns the number of the part to send next. */
  async sendPart(query: UploadQuery, bytes: Buffer): Promise<number> {
    return uploadReplySchema.parse(await this.call(`uploadAudio?${formatUploadQuery(query)}`, bytes))
      .nextPart;
  }

  async upload(files: Buffer[], requestId = newId()): Promise<string> {
    const fileBytes = files.map(({ length }) => length);
    for (const [part, { file, offset, length }] of uploadPartsOf(fileBytes).entries())
      await this.sendPart(
        { requestId, fileBytes, part, durationSec: 0 },
        files[file]!.subarray(offset, offset + length),
      );
    return requestId;
  }

  async start(request: object, requestId = newId()): Promise<string> {
    await this.call('startJob', { ...request, requestId });
    return requestId;
  }

  async startAudio(files: Buffer[], offsetSec?: number): Promise<string> {
    const uploadRef = await this.upload(files);
    return this.start({ kind: 'audio', uploadRef, offsetSec }, uploadRef);
  }

  async get(remoteId: string): Promise<JobReply> {
    return jobReplySchema.parse(await this.call('getJob', { remoteId }));
  }

  /** Polls until the job is done or has failed. */
  async ending(remoteId: string, pollMs = POLL_MS): Promise<JobReply> {
    for (;;) {
      const reply = await this.get(remoteId);
      if (reply.state !== 'processing') return reply;
      await delay(pollMs);
    }
  }
}

/** Makes an account in the Auth emulator and signs in to it. */
export async function signUpClient({
  email = `${randomUUID()}@example.com`,
  emailVerified = true,
  send,
}: { email?: string; emailVerified?: boolean; send?: typeof fetch } = {}): Promise<JobClient> {
  const password = randomUUID();
  const { uid } = await getAuth(emulatorAdmin()).createUser({ email, password, emailVerified });
  const signedIn = await fetch(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=none`,
    {
      method: 'POST',
      headers: { Connection: 'close', 'Content-Type': 'application/json' },
      body: JSON.stringify({ email, password, returnSecureToken: true }),
    },
  );
  return new JobClient(uid, email, (await signedIn.json()).idToken, send);
}
