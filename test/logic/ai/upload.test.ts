import { delay } from 'es-toolkit';
import { listSendings } from '../../../app/db/aiSendings';
import { insertNote } from '../../../app/db/notes';
import { describeOutgoing } from '../../../app/workflows/ai/outgoing';
import { UPLOAD_PART_BYTES } from '../../../core/jobs/contract';
import { PROCESSING } from '../../support/fakes/scriptedCloud';
import { audioPhone, pass } from './queuePhone';

const THREE_PARTS = [2 * UPLOAD_PART_BYTES + 1000];

beforeEach(() => jest.useFakeTimers());

async function cutOffAfterOnePart() {
  const phone = await audioPhone(THREE_PARTS);
  phone.server.after = () => phone.server.calls.length === 1 && phone.connect('none');
  await phone.confirm();
  await pass();
  return phone;
}

test('an upload shows real progress, and resumes where it stopped after a restart', async () => {
  const phone = await cutOffAfterOnePart();
  expect(phone.activity()).toEqual({
    hold: 'connection',
    progress: { stage: 'uploading', done: UPLOAD_PART_BYTES, total: THREE_PARTS[0] },
  });

  await phone.restart();
  phone.connect('wifi');
  await pass();
  expect(phone.partsSent()).toEqual([0, 1, 2]);
  expect(phone.arrivedWhole()).toBe(true);
  expect(await listSendings(phone.db)).toMatchObject([{ kind: 'audio', sentBytes: THREE_PARTS[0] }]);
});

test('an upload that expired on the server starts over by itself', async () => {
  const phone = await cutOffAfterOnePart();
  phone.server.jobs.clear();
  phone.connect('wifi');
  await pass();
  expect(phone.partsSent()).toEqual([0, 1, 0, 1, 2]);
  expect(phone.arrivedWhole()).toBe(true);
});

test('a recording kept as several files goes as one job', async () => {
  const phone = await audioPhone([3000, 2000]);
  await phone.confirm();
  await pass();
  expect(phone.argumentsOf('uploadAudio')[0]).toMatchObject({ fileBytes: [3000, 2000], durationSec: 1200 });
  expect(phone.arrivedWhole()).toBe(true);
});

test('on Wi-Fi only, audio waits for Wi-Fi before each part unless the user says to send it now', async () => {
  const phone = await audioPhone(THREE_PARTS);
  await phone.preferences.change({ uploadOnWifiOnly: true });
  phone.connect('other');
  phone.server.after = () => phone.connect('other');
  await phone.confirm();
  await pass(600_000);
  expect([phone.partsSent(), phone.activity().hold, (await phone.note()).status]).toEqual([
    [],
    'wifi',
    'queued',
  ]);

  phone.connect('wifi');
  await pass(600_000);
  expect(phone.partsSent()).toEqual([0]);

  await phone.queue.sendNow(await phone.job(), 'wifi');
  await pass();
  expect((await phone.note()).status).toBe('ready');
});

test('Cancel aborts the part on its way, and sends no other', async () => {
  const phone = await audioPhone(THREE_PARTS);
  phone.server.before = (name, query, bytes, signal) =>
    query.part === 1 && new Promise((_, reject) => signal.addEventListener('abort', reject));
  await phone.confirm();
  await pass();
  await phone.queue.cancel(phone.id);
  await pass();
  expect(phone.server.calls.map(({ name }) => name)).toEqual(['uploadAudio', 'deleteJob']);
});

test('audio past 120 minutes is refused before upload, while a part of it goes with its place in the whole', async () => {
  const phone = await audioPhone([5000], 3 * 3600);
  await expect(phone.confirm()).rejects.toThrow('at most 120 minutes');
  expect([(await phone.note()).status, phone.server.calls]).toEqual(['draft', []]);

  phone.audioCutter.cut = async ({ startSec, endSec }) => {
    const writer = await phone.files.openWriter('tmp/cut.m4a');
    await writer.write(Buffer.from('the chosen part'));
    await writer.close();
    return { path: 'tmp/cut.m4a', startSec: startSec + 0.01, endSec };
  };
  await phone.confirm({ startSec: 1200, endSec: 4000 });
  await pass();
  const [{ parts, request }] = phone.server.charges;
  expect([Buffer.concat(parts).toString(), request.offsetSec]).toEqual(['the chosen part', 1200.01]);
  expect(await phone.files.list('tmp')).toEqual([]);
  expect((await describeOutgoing(phone, phone.db, phone.id)).lastRange).toEqual({
    startSec: 1200,
    endSec: 4000,
  });
});

test('after Cancel, the next choice still starts from the part that was sent', async () => {
  const phone = await audioPhone([3000, 2000]);
  const range = { startSec: 600, endSec: 1200 };
  phone.server.reply = PROCESSING;
  await phone.confirm(range);
  await pass();
  await phone.queue.cancel(phone.id);
  await pass();
  expect((await describeOutgoing(phone, phone.db, phone.id)).lastRange).toEqual(range);
});

describe('while another note’s part is on its way', () => {
  async function waitingItsTurn() {
    const phone = await audioPhone([3000]);
    await phone.preferences.change({ uploadOnWifiOnly: true });
    const { id, ...fields } = await phone.note();
    const second = await insertNote(phone.db, fields, phone.clock.now());
    phone.server.before = (name) => name === 'uploadAudio' && delay(5000);
    await phone.confirm();
    await pass();
    await phone.queue.enqueue(await describeOutgoing(phone, phone.db, second.id));
    await pass();
    return [phone, second];
  }

  test('audio that is cancelled is not listed as sent', async () => {
    const [phone, second] = await waitingItsTurn();
    await phone.queue.cancel(second.id);
    await pass(60_000);
    expect(await listSendings(phone.db)).toMatchObject([{ noteId: phone.id }]);
  });

  test('audio for Wi-Fi only does not go if Wi-Fi is lost meanwhile', async () => {
    const [phone] = await waitingItsTurn();
    phone.connect('other');
    await pass(60_000);
    expect([phone.partsSent(), phone.activity().hold]).toEqual([[0], 'wifi']);

    phone.connect('wifi');
    await pass(60_000);
    expect(phone.server.charges).toHaveLength(2);
  });
});

test('audio that was removed while queued fails in plain words', async () => {
  const phone = await audioPhone([5000]);
  await phone.queue.shutDown();
  await phone.confirm();
  await phone.files.remove((await phone.note()).audioUri);
  await phone.restart();
  await pass();
  expect((await phone.note()).errorMessage).toBe('This note’s audio is no longer on this phone.');
});
