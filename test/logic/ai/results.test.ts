import { sql } from 'drizzle-orm';
import { correctAiResult } from '../../../app/db/aiResults';
import { listCards } from '../../../app/db/cards';
import { done, PROCESSING } from '../../support/fakes/scriptedCloud';
import { pass, QUESTION, queuePhone } from './queuePhone';

beforeEach(() => jest.useFakeTimers());

async function processWith(phone, reply) {
  phone.server.reply = reply;
  await phone.confirm();
  await pass();
}

const edit = (phone, summary) => correctAiResult(phone.db, phone.id, { summary }, phone.clock.advance(1000));

test('a part that the new result lacks is stored empty', async () => {
  const phone = await queuePhone();
  await processWith(
    phone,
    done({ summary: 'One', prayer: 'Amen', takeaways: ['Rest'], flashcards: [{ front: 'Q', back: 'A' }] }),
  );
  expect(await listCards(phone.db, phone.id)).toMatchObject([{ front: 'Q', back: 'A' }]);

  await processWith(phone, done({ summary: 'Two' }));
  expect(await phone.result()).toMatchObject({
    summary: 'Two',
    prayer: null,
    takeaways: [],
    hasTimestamps: false,
  });
  expect(await listCards(phone.db, phone.id)).toEqual([]);
});

test.each([
  [[0, 4], true],
  [[0, undefined], false],
])('segments starting at %j have timestamps: %s', async (starts, expected) => {
  const phone = await queuePhone();
  await processWith(phone, done({ transcript: starts.map((startSec) => ({ text: 'Words', startSec })) }));
  expect((await phone.result()).hasTimestamps).toBe(expected);
});

test.each([
  [true, 'Amazing Grace'],
  [false, 'Sunday'],
])('with an automatic title (%s) the note ends up as %s', async (titleIsAutomatic, title) => {
  const phone = await queuePhone({ ...QUESTION, titleIsAutomatic });
  await processWith(phone, done({ title: 'Amazing Grace' }));
  expect((await phone.note()).title).toBe(title);
});

test('processing again keeps the old result through a failure, and replaces edits that the user gave up', async () => {
  const phone = await queuePhone();
  await processWith(phone, done({ summary: 'First' }));
  await edit(phone, 'Mine');
  await processWith(phone, { state: 'failed', error: { code: 'refused', message: 'The model declined.' } });
  expect((await phone.result()).summary).toBe('Mine');
  await phone.queue.dismissFailure(phone.id);
  expect(await phone.note()).toMatchObject({ status: 'ready', errorMessage: null });

  await processWith(phone, done({ summary: 'Second' }));
  expect(await phone.result()).toMatchObject({ summary: 'Second', editedAt: null });
});

test.each([
  ['new', 'Second'],
  ['edited', 'Mine'],
])('an edit made while waiting stands until the user chooses the %s text', async (keep, summary) => {
  const phone = await queuePhone();
  await processWith(phone, done({ summary: 'First' }));
  await processWith(phone, PROCESSING);
  await edit(phone, 'Mine');
  phone.server.reply = done({ summary: 'Second' });
  await pass(10_000);
  expect((await phone.result()).summary).toBe('Mine');

  await phone.queue.keepResult(phone.id, keep);
  expect([(await phone.result()).summary, (await phone.job()).heldResult]).toEqual([summary, null]);
});

test('a result that can’t be stored stays on the server, and Retry fetches it without a second charge', async () => {
  const phone = await queuePhone();
  await phone.db.run(
    sql`CREATE TRIGGER no_room BEFORE INSERT ON flashcards BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
  );
  await processWith(phone, done({ summary: 'Kept', flashcards: [{ front: 'Q', back: 'A' }] }));
  expect((await phone.note()).errorMessage).toMatch(/free space/);
  expect(await phone.result()).toBeNull();

  await phone.db.run(sql`DROP TRIGGER no_room`);
  await phone.queue.retry(await phone.job());
  await pass();
  expect([(await phone.result()).summary, phone.server.charges.length]).toEqual(['Kept', 1]);
});
