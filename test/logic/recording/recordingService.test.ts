import fs from 'node:fs';
import { join } from 'node:path';
import { changeNote } from '../../../app/db/notes';
import { listSegments } from '../../../app/db/recordings';
import { notes } from '../../../app/db/schema';
import { deleteNotes } from '../../../app/workflows/deleteNotes';
import { removeAudio } from '../../../app/workflows/storage';
import { payloadIn, payloadOf, toneFrames } from '../../support/adts';
import { decodedSeconds } from '../../support/audio';
import { memoryMediaStore } from '../../support/fakes/mediaStore';
import { phone } from '../../support/fakes/nativeAudio';
import { PLENTY, recordFor, recordingPhone, settle } from './recordingPhone';

const STORAGE_FULL = 'Storage is full. Recording has stopped, and what was recorded is kept.';

describe.each(['android', 'ios'])('on %s', (platform) => {
  test('a recording is a draft from the start, and Stop joins its takes into one m4a', async () => {
    const { world, recording, note, state, audioFile } = await recordFor(3, { platform });
    expect(await note()).toMatchObject({
      title: 'Sermon on January 10',
      source: 'recording',
      status: 'draft',
    });

    await recording.pause();
    await world.pass(60);
    expect(recording.audioSec()).toBeCloseTo(3, 1);
    await recording.resume();
    await world.pass(2);
    expect(recording.audioSec()).toBeCloseTo(5, 1);
    await recording.stop();

    expect(state()).toMatchObject({ noteId: null, phase: 'idle' });
    expect((await note()).durationSec).toBeCloseTo(5, 1);
    expect(
      payloadIn(await audioFile()).equals(payloadOf(phone.recorders.flatMap(({ frames }) => frames))),
    ).toBe(true);
    expect(phone.recorders.map(({ isReleased }) => isReleased)).toEqual([true, true]);
    expect(jest.getTimerCount()).toBe(0);

    await world.launch();
    expect(world.storedFiles()).toEqual([expect.stringMatching(/^media\/audio\/\w+\.m4a$/)]);
  });

  test('it records mono AAC at 64 kbit/s in the document folder, in a mode that outlasts the lock screen', async () => {
    const { recording } = await recordFor(1, { platform });
    const format = { directory: 'document', extension: '.aac', numberOfChannels: 1, bitRate: 64_000 };
    expect(phone.recorder.preparedWith).toMatchObject({
      ...format,
      android: { outputFormat: 'aac_adts', maxFileSize: 2 ** 31 - 1 },
    });
    expect(phone.recorder.options).toMatchObject({
      isMeteringEnabled: true,
      outputFormat: expect.stringMatching(/^aac/),
    });
    expect(phone.mode).toMatchObject({
      allowsRecording: true,
      allowsBackgroundRecording: true,
      playsInSilentMode: true,
    });

    await recording.stop();
    expect(phone.mode).toMatchObject({
      allowsRecording: false,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
  });

  test('a media reset pauses it, and Resume carries on in the same note', async () => {
    const { world, recording, state, note } = await recordFor(4, { platform });
    phone.recorder.resetMediaServices();
    await world.pass(5);
    expect(state()).toMatchObject({ phase: 'paused', interruption: 'failed', elapsedSec: 3 });

    await recording.resume();
    await world.pass(2);
    await recording.stop();
    expect((await note()).durationSec).toBeCloseTo(6, 1);
  });

  test('a refused microphone makes no note', async () => {
    const { recording, library } = await recordingPhone(platform, { allowsMicrophone: false }).launch();
    expect(await recording.start()).toBe(false);
    expect(await library.db.select().from(notes)).toEqual([]);
  });
});

test('without notifications, Android records in the foreground and keeps the screen on', async () => {
  const { recording, state } = await recordFor(1, { allowsNotifications: false });
  expect(state()).toMatchObject({ phase: 'recording', needsScreenOn: true });
  expect(phone.keepsAwake).toBe(true);
  await recording.stop();
  expect(phone.keepsAwake).toBe(false);
});

test.each([
  ['the phone and not through earbuds', false, 'phone'],
  ['earbuds if it may not leave them', true, undefined],
])('iOS records through %s', async (_, refusesInput, input) => {
  const inputs = [
    { type: 'BluetoothHFP', uid: 'earbuds' },
    { type: 'MicrophoneBuiltIn', uid: 'phone' },
  ];
  const { state } = await recordFor(1, { platform: 'ios', inputs, refusesInput });
  expect([state().phase, phone.recorder.input]).toEqual(['recording', input]);
});

test('a recorder that never gets ready is given up, with a message and no note', async () => {
  const { recording, library } = await recordingPhone('android').launch();
  phone.beforeCall = (name) => (name === 'prepare' ? new Promise(() => {}) : undefined);
  const outcome = recording.start().catch((error) => error.message);
  await settle();
  jest.advanceTimersByTime(10_000);
  expect(await outcome).toMatch(/microphone couldn’t be started/);
  expect(await library.db.select().from(notes)).toEqual([]);
  expect(phone.recorder.isReleased).toBe(true);
});

test('repeated taps make one note and one take', async () => {
  const { recording, library } = await recordingPhone('android').launch();
  await Promise.all([recording.start(), recording.start(), recording.resume()]);
  await Promise.all([recording.stop(), recording.stop(), recording.pause(), recording.resume()]);
  expect(await library.db.select().from(notes)).toHaveLength(1);
  expect(phone.recorders).toHaveLength(1);
});

test.each([true, false])(
  'a call stops the timer and keeps both sides (file started afresh: %s)',
  async (startsAfresh) => {
    const { world, recording, state, audioFile } = await recordFor(60, { platform: 'ios' });
    phone.recorder.beginCall();
    await world.pass(20);
    expect(state()).toMatchObject({ phase: 'paused', interruption: 'interrupted', elapsedSec: 59 });

    phone.recorder.endCall({ startsAfresh });
    await world.pass(30);
    expect(state()).toMatchObject({ phase: 'recording', interruption: null });
    expect(recording.audioSec()).toBeCloseTo(90, 0);
    await recording.stop();
    expect(decodedSeconds(await audioFile())).toBeCloseTo(90, 0);
    await world.launch();
    expect(world.storedFiles()).toHaveLength(1);
  },
);

test('Stop in the notification leaves it paused, to be resumed or saved', async () => {
  const { state } = await recordFor(2);
  phone.recorder.stopFromNotification();
  await settle();
  expect(state()).toMatchObject({ phase: 'paused', interruption: 'stopped' });
});

test('a file that stops growing stops the timer, and later notes are timed from the sound written', async () => {
  const { world, recording, state } = await recordFor(5);
  phone.recorder.isStalled = true;
  await world.pass(30);
  expect(state()).toMatchObject({ phase: 'paused', interruption: 'stalled' });

  await recording.resume();
  await world.pass(1);
  expect(recording.audioSec()).toBeCloseTo(6, 0);
});

test('a long silence warns without a buzz and is marked as a gap, and a quiet room is not one', async () => {
  const { world, state, remarks } = await recordFor(30, { levelDb: -58 });
  expect(state().isSilent).toBe(false);

  world.app.device.haptic.mockClear();
  phone.levelDb = -160;
  await world.pass(20);
  expect(state()).toMatchObject({ phase: 'recording', isSilent: true });
  phone.levelDb = -20;
  await world.pass(1);

  expect(state().isSilent).toBe(false);
  expect(await remarks()).toMatchObject([
    { kind: 'silence', startSec: expect.closeTo(30, 0), endSec: expect.closeTo(51, 0) },
  ]);
  expect(world.app.device.haptic).not.toHaveBeenCalled();
});

test('after a kill the next launch recovers the audio, and says so once', async () => {
  const { world, notice, remarks, audioFile } = await recordFor(31);
  world.kill();
  await world.launch();
  expect(notice()).toBe('Recovered “Sermon on January 10”, with 0:30 of audio.');
  expect(await remarks()).toMatchObject([{ kind: 'recovered' }]);
  expect(decodedSeconds(await audioFile())).toBeCloseTo(31, 0);

  world.kill();
  await world.launch();
  expect(notice()).toBeUndefined();
});

test('a take that no row knows of becomes a note', async () => {
  const world = recordingPhone('ios');
  fs.mkdirSync(join(world.root, 'ExpoAudio'));
  fs.writeFileSync(join(world.root, 'ExpoAudio/stray.aac'), Buffer.concat(toneFrames(3)));
  const { library } = await world.launch();
  expect(await library.db.select().from(notes)).toMatchObject([
    { title: 'Recovered recording', durationSec: expect.closeTo(3, 1) },
  ]);
});

describe('full storage', () => {
  test('stops the recording, which plays as it is until there is room to repackage it', async () => {
    const { world, recording, noteId, state, notice, remarks, audioFile } = await recordFor(4);
    world.freeBytes = 50_000;
    await world.pass(1);
    expect(state().phase).toBe('idle');
    expect(notice()).toBe(STORAGE_FULL);
    expect(await remarks()).toMatchObject([{ kind: 'storageFull' }]);
    expect(await audioFile()).toMatch(/media\/audio\/\w+\.aac$/);
    await expect(recording.saveAgain(noteId)).rejects.toThrow('There still isn’t room');
    expect(decodedSeconds(await audioFile())).toBeCloseTo(5, 1);

    world.freeBytes = PLENTY;
    await recording.saveAgain(noteId);
    expect(await audioFile()).toMatch(/\.m4a$/);
    expect(decodedSeconds(await audioFile())).toBeCloseTo(5, 1);
    await world.launch();
    expect(world.storedFiles()).toEqual([expect.stringMatching(/\.m4a$/)]);
  });

  test('keeps the take when MediaStore.save fails, and the next launch saves it', async () => {
    const media = memoryMediaStore({ diskFull: true });
    const { world, note, recording, notice, audioFile } = await recordFor(3, { ports: { media } });
    await recording.stop();
    expect(notice()).toBe(STORAGE_FULL);
    expect(decodedSeconds(await audioFile())).toBeCloseTo(3, 1);

    world.kill();
    await world.launch();
    expect((await note()).audioUri).toMatch(/\.m4a$/);
    await world.launch();
    expect(world.storedFiles()).toEqual([expect.stringMatching(/\.m4a$/)]);
  });

  async function savedAsRecorded() {
    const recorded = await recordFor(4, { platform: 'ios' });
    phone.recorder.beginCall();
    await recorded.world.pass(1);
    recorded.world.freeBytes = 50_000;
    await recorded.recording.stop();
    recorded.world.freeBytes = PLENTY;
    return recorded;
  }

  test('leaves takes that Finish saving does not pull from under an upload', async () => {
    const { world, recording, noteId } = await savedAsRecorded();
    await changeNote(world.app.library.db, noteId, { status: 'processing' }, new Date());
    const before = world.storedFiles();

    await expect(recording.saveAgain(noteId)).rejects.toThrow('being processed');
    expect(world.storedFiles()).toEqual(before);
  });

  test('leaves takes that go for good when the audio is removed', async () => {
    const { world, noteId, note } = await savedAsRecorded();
    await removeAudio(world.app, noteId);
    world.kill();
    await world.launch();

    expect([(await note()).audioUri, world.storedFiles()]).toEqual([null, []]);
  });

  test('refuses to start', async () => {
    const world = recordingPhone('ios');
    world.freeBytes = 10_000_000;
    await expect((await world.launch()).recording.start()).rejects.toThrow('Storage is full');
    expect(world.storedFiles()).toEqual([]);
  });
});

test('deleting the note ends its recording and removes its takes', async () => {
  const { world, recording, noteId, state } = await recordFor(2);
  await recording.pause();
  await recording.resume();
  await deleteNotes(world.app, [noteId]);

  expect(state()).toMatchObject({ noteId: null, phase: 'idle' });
  expect(phone.recorder.isReleased).toBe(true);
  expect(world.storedFiles()).toEqual([]);
  expect(await listSegments(world.app.library.db)).toEqual([]);
});

test('shutting down leaves no timer, and launching again saves the audio', async () => {
  const { recording, note } = await recordFor(2);
  await recording.shutDown();
  expect(jest.getTimerCount()).toBe(0);
  await recording.launch();
  expect((await note()).durationSec).toBeCloseTo(2, 1);
});
