import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { findJobOfNote } from '../../../app/db/aiJobs';
import { findAiResult } from '../../../app/db/aiResults';
import { findNote, insertNote } from '../../../app/db/notes';
import { notes } from '../../../app/db/schema';
import { createAccountService } from '../../../app/workflows/account/accountService';
import { createAiQueue } from '../../../app/workflows/ai/aiQueue';
import { describeOutgoing, narrowedTo } from '../../../app/workflows/ai/outgoing';
import { scriptedCloud } from '../../support/fakes/scriptedCloud';
import { afterTest, testContext } from '../../support/ports';

export const QUESTION = { source: 'question', question: 'What is grace?' };

/** Lets the queue do all that it would in that time. It needs Jest's fake timers. */
export const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

/** A signed-in phone with a running queue and one note. */
export async function queuePhone(fields = QUESTION, overrides = {}) {
  const cloud = scriptedCloud();
  const context = await testContext({ cloud, ...overrides });
  const { db } = context.library;
  const { id } = await insertNote(
    db,
    { title: 'Sunday', userText: 'Private', ...fields },
    context.clock.now(),
  );

  const phone = {
    ...context,
    ...cloud,
    db,
    id,
    note: () => findNote(db, id),
    job: () => findJobOfNote(db, id),
    result: () => findAiResult(db, id),
    deleteNote: () => db.delete(notes).where(eq(notes.id, id)),
    signIn: (email = 'ruth@example.com') => phone.account.signIn({ email }),
    connect(connection) {
      cloud.server.reachable = connection !== 'none';
      context.network.set(connection);
    },
    async confirm(range = null) {
      await phone.queue.enqueue(narrowedTo(await describeOutgoing(context, db, id), range));
    },
    async restart() {
      await phone.queue?.shutDown();
      phone.account = createAccountService(context);
      phone.queue = createAiQueue(context, phone.account);
      await Promise.all([phone.queue.launch(), phone.account.launch()]);
    },
    activity: () => Object.values(phone.queue.store.getState())[0],
  };
  await phone.restart();
  await phone.signIn();
  afterTest(() => phone.queue.shutDown());
  return phone;
}

/** The same, with a recording made of files of these sizes. */
export async function audioPhone(sizes, secondsEach = 600) {
  const parts = sizes.map((_, index) => ({ uri: `media/audio/${index}.m4a`, durationSec: secondsEach }));
  const phone = await queuePhone({
    source: 'recording',
    audioUri: parts[0].uri,
    durationSec: secondsEach * parts.length,
    audioParts: parts.length > 1 ? parts : null,
  });
  const contents = sizes.map((size) => randomBytes(size));
  for (const [index, { uri }] of parts.entries()) {
    const writer = await phone.files.openWriter(uri);
    await writer.write(contents[index]);
    await writer.close();
  }
  return Object.assign(phone, {
    arrivedWhole: () => Buffer.concat(phone.server.charges[0].parts).equals(Buffer.concat(contents)),
    partsSent: () => phone.argumentsOf('uploadAudio').map(({ part }) => part),
  });
}
