import fs from 'node:fs';
import { join } from 'node:path';
import { chunk, range, sumBy } from 'es-toolkit';
import { changeNote } from '../../../app/db/notes';
import { listSegments } from '../../../app/db/recordings';
import { notes } from '../../../app/db/schema';
import { seededRandom } from '../../../bench/measure';
import { audioPartsOf } from '../../../core/notes/note';
import { FRAME_SEC, payloadOf, toneFrames, writeAsMp4 } from '../../support/adts';
import { ffmpeg } from '../../support/audio';
import { phone } from '../../support/fakes/nativeAudio';
import { tempFolder } from '../../support/ports';
import { PLENTY, recordingPhone, settle } from './recordingPhone';

const SERMONS = 100;
const KILLS_IN_EACH = 4;
const RUNS = SERMONS * (1 + KILLS_IN_EACH);

function failNext(world, names) {
  world.failing = new Set(names);
}

/** Wipes a stretch of a closed take, from inside one frame to inside a later one. Only those frames are forfeit. */
function damage({ pick }) {
  const recorder = phone.recorders.find(
    (each) =>
      each.isReleased &&
      !each.mp4 &&
      !each.isSpoiled &&
      each.frames.length > 40 &&
      fs.existsSync(each.file) &&
      fs.statSync(each.file).size > 0,
  );
  if (!recorder) return false;
  const first = pick(range(2, 20));
  const last = pick(range(first + 1, recorder.frames.length - 3));
  const [from, to] = [first, last].map(
    (frame) => sumBy(recorder.frames.slice(0, frame), ({ length }) => length) + 9,
  );
  fs.writeFileSync(recorder.file, fs.readFileSync(recorder.file).fill(pick([0, 0xff]), from, to));
  recorder.frames.splice(first, last - first + 1);
  recorder.isSpoiled = true;
}

async function call({ world }, ending) {
  const { recorder } = phone;
  if (!recorder?.isRecording || recorder.mp4) return false;
  // A copy that is set aside would hold what later damage wipes.
  recorder.isSpoiled = true;
  failNext(world, []);
  recorder.beginCall();
  await world.pass(1);
  if (ending) recorder.endCall(ending);
}

const onRecorder = (fault) => () => (phone.recorder?.isRecording ? fault(phone.recorder) : false);

/** Each gives false when it does not apply at that moment. */
const EVENTS = {
  pause: ({ command }) => command('pause'),
  call: (run) => call(run, {}),
  callThatErases: (run) => call(run, { startsAfresh: true }),
  callThatNeverResumes: (run) => call(run, null),
  mediaReset: onRecorder((recorder) => recorder.resetMediaServices()),
  notificationStop: onRecorder((recorder) => recorder.stopFromNotification()),
  sizeLimit: onRecorder((recorder) => recorder.reachMaxFileSize()),
  async stall({ world }) {
    if (!phone.recorder?.isRecording) return false;
    phone.recorder.isStalled = true;
    await world.pass(12);
  },
  async fullDisk({ world }) {
    world.freeBytes = 1000;
    await world.pass(1);
    world.freeBytes = PLENTY;
  },
  failedStep: ({ world, pick }) =>
    failNext(world, [pick(['write', 'move', 'read', 'query', 'stop', 'prepare', 'remove'])]),
  async damage(run) {
    await run.command('pause');
    return damage(run);
  },
};

/** One sermon with a few faults in it. The app is killed at step `killAt`, and maybe again while it recovers. */
async function sermon(seed, mp4s, killAt, seen) {
  const random = seededRandom(seed * 7919);
  const pick = (options) => options[Math.floor(random() * options.length)];
  const world = recordingPhone(pick(['android', 'ios']));
  const { recording, library, clock } = await world.launch();
  const command = (name) => Promise.race([recording[name]().catch(() => {}), settle()]);

  let steps = 0;
  let savedText = '';
  failNext(world, []);
  world.beforeStep = (name) => {
    if (++steps === killAt) {
      seen.add(`kill at ${name}`);
      world.kill();
    } else if (world.failing.delete(name)) throw new Error(`${name} failed`);
  };

  await command('start');
  const { noteId } = recording.store.getState();
  for (let left = pick([1, 2, 3]); left > 0 && world.app && recording.store.getState().noteId; left--) {
    await world.pass(pick([1, 1, 2, 3]));
    const userText = `${savedText}point ${left}\n`;
    changeNote(library.db, noteId, { userText }, clock.now()).then(
      () => (savedText = userText),
      () => {},
    );
    await settle();

    const event = pick(Object.keys(EVENTS));
    if (world.app && (await EVENTS[event]({ world, pick, command })) !== false) seen.add(event);
    await world.pass(1);
    if (world.app && recording.store.getState().phase === 'recording') {
      expect({ seed, isWriting: phone.recorder.isRecording && !phone.recorder.isStalled }).toEqual({
        seed,
        isWriting: true,
      });
    }
    phone.mp4 = phone.Platform.OS === 'ios' ? pick([null, null, ...mp4s]) : null;
    await command('resume');
  }
  await world.pass(1);
  await command('stop');
  const stepsTaken = steps;

  failNext(world, []);
  world.kill();
  if (killAt < Infinity) {
    killAt = steps + pick(range(1, 120));
    await world.launch();
    world.kill();
  }
  return { world, stepsTaken, savedText };
}

/** Launches once more, and holds what the library has against what the recorders wrote. Gives the audio files. */
async function expectNothingLost(seed, { world, savedText }, seen) {
  world.beforeStep = () => {};
  const stored = await (await world.launch()).library.db.select().from(notes);
  // The spare takes go at the launch after that.
  const { library } = await world.launch();
  const segments = await listSegments(library.db);
  const parts = stored.flatMap(audioPartsOf);
  const frames = phone.recorders.flatMap((recorder) => recorder.frames);
  const read = (path) => fs.readFileSync(join(world.root, path));

  const unplayable = phone.recorders.map(({ unindexed }) => unindexed).filter(Boolean);
  if (unplayable.length > 0) seen.add('unfinished MP4');
  if (parts.length > 1) seen.add('several parts');

  expect({
    seed,
    texts: stored.map(({ userText }) => userText).join('|'),
    frameCount: Math.round(sumBy(parts, (part) => part.durationSec) / FRAME_SEC),
    unsaved: segments.filter(({ kind }) => kind !== 'damaged'),
    leftBehind: world.storedFiles().filter((path) => !path.startsWith('media') && read(path).length > 100),
    unplayableAreKept: unplayable.every((bytes) => segments.some(({ path }) => read(path).equals(bytes))),
  }).toEqual({
    seed,
    texts: savedText,
    frameCount: frames.length,
    unsaved: [],
    leftBehind: [],
    unplayableAreKept: true,
  });
  return { seed, files: parts.map(({ uri }) => join(world.root, uri)), payload: payloadOf(frames) };
}

/** ffmpeg decodes every file without a fault, and finds in them the very frames that were recorded. */
function expectToDecode(runs) {
  const files = runs.flatMap((run) => run.files);
  ffmpeg([
    '-xerror',
    ...files.flatMap((file) => ['-i', file]),
    ...files.flatMap((file, input) => ['-map', `${input}:a`, '-c', 'copy', '-f', 'data', `${file}.data`]),
    ...files.flatMap((_, input) => ['-map', `${input}:a`, '-f', 'null', '-']),
  ]);
  const found = (run) => Buffer.concat(run.files.map((file) => fs.readFileSync(`${file}.data`)));
  expect(runs.filter((run) => !found(run).equals(run.payload)).map(({ seed }) => seed)).toEqual([]);
}

test(`${RUNS} recordings with faults and kills lose no frame that reached the disk, and no saved text`, async () => {
  const frames = toneFrames(1);
  const mp4s = [[], ['-movflags', 'empty_moov']].map((options) => ({
    frames,
    bytes: fs.readFileSync(writeAsMp4(join(tempFolder(), 'take.m4a'), frames, options)),
  }));
  const seen = new Set();
  const random = seededRandom(1);

  for (const seeds of chunk(range(1, SERMONS + 1), 10)) {
    const runs = [];
    for (const seed of seeds) {
      // Each sermon runs to its end once, which counts its steps, and is then killed in each quarter of them.
      const whole = await sermon(seed, mp4s, Infinity, seen);
      runs.push(await expectNothingLost(seed, whole, seen));
      for (const part of range(KILLS_IN_EACH)) {
        const killAt = Math.ceil(((part + random()) / KILLS_IN_EACH) * whole.stepsTaken);
        runs.push(await expectNothingLost(seed, await sermon(seed, mp4s, killAt, seen), seen));
      }
    }
    expectToDecode(runs);
  }

  const kills = ['prepare', 'stop', 'query', 'exec', 'copy', 'write', 'move', 'remove'].map(
    (name) => `kill at ${name}`,
  );
  const wanted = [...Object.keys(EVENTS), ...kills, 'unfinished MP4', 'several parts'];
  expect(wanted.filter((name) => !seen.has(name))).toEqual([]);
}, 300_000);
