import fs from 'node:fs';
import { join, relative } from 'node:path';
import Sqlite from 'better-sqlite3';
import { mapValues } from 'es-toolkit';
import { createAudioCutter } from '../../../app/adapters/audioCutter';
import { createMediaStore } from '../../../app/adapters/mediaStore';
import { createRecorder } from '../../../app/adapters/recorder';
import { openLibrary } from '../../../app/db/library';
import { findNote } from '../../../app/db/notes';
import { listRemarks } from '../../../app/db/recordings';
import { createNotices } from '../../../app/workflows/notices';
import { createRecordingService } from '../../../app/workflows/recording/recordingService';
import { sweepDiscarded, sweepTemporary } from '../../../app/workflows/sweep';
import { connectTo } from '../../../dev/node/databases';
import { createNodeFileStore } from '../../../dev/node/fileStore';
import { fakeClock, fakeDevice } from '../../support/fakes/device';
import { phone } from '../../support/fakes/nativeAudio';
import { tempFolder } from '../../support/ports';

jest.mock('expo-audio', () => jest.requireActual('../../support/fakes/nativeAudio').expoAudio);
jest.mock('expo-keep-awake', () => jest.requireActual('../../support/fakes/nativeAudio').expoKeepAwake);
jest.mock('react-native', () => jest.requireActual('../../support/fakes/nativeAudio').phone);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

export const PLENTY = 8e9;

/** Files and SQLite answer at once here, so one turn of the event loop finishes all that is under way. */
export const settle = () => new Promise(setImmediate);

let emptyLibrary;

/** The phone's own recording code over a fake expo-audio, with a disk that can fill and a process that can die. */
export function recordingPhone(platform, settings = {}) {
  const root = tempFolder();
  const database = new Sqlite(emptyLibrary ?? ':memory:');
  const disk = createNodeFileStore(root);
  phone.reset(platform, { root, ...settings });

  const world = {
    root,
    freeBytes: PLENTY,
    /** Runs before each step that the app takes outside itself, which it can fail. */
    beforeStep: (name) => {},
    /** The running app; null once it is killed. */
    app: null,
    kill: () => {},

    storedFiles: () =>
      fs
        .readdirSync(root, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => relative(root, join(entry.parentPath, entry.name))),

    async pass(seconds) {
      for (let second = 0; second < seconds; second++) {
        phone.recorder?.hear(1);
        jest.advanceTimersByTime(1000);
        await settle();
      }
    },

    async launch(overrides = {}) {
      let isAlive = true;
      const handles = new Set();
      world.kill = () => {
        isAlive = false;
        world.app = null;
        jest.clearAllTimers();
        handles.forEach((handle) => handle.close());
        handles.clear();
        phone.recorders.forEach((recorder) => recorder.release());
        if (database.inTransaction) database.exec('ROLLBACK');
      };

      // A dead process takes no further step, and runs no `catch` or `finally`.
      const step =
        (name, work) =>
        async (...args) => {
          if (isAlive) world.beforeStep(name);
          return isAlive ? work(...args) : new Promise(() => {});
        };
      const mortal = (port) =>
        mapValues(port, (value, name) => (typeof value === 'function' ? step(name, value) : value));
      const tracked = (open) => async (path) => {
        const handle = await open(path);
        handles.add(handle);
        return mortal({ ...handle, close: () => handles.delete(handle) && handle.close() });
      };
      phone.beforeCall = (name) => step(name, () => {})();

      const files = mortal({
        ...disk,
        openReader: tracked(disk.openReader),
        openWriter: tracked(disk.openWriter),
        freeBytes: () => world.freeBytes,
      });
      async function start() {
        const library = await openLibrary(mortal(connectTo(database)));
        emptyLibrary ??= database.serialize();
        const context = {
          files,
          library,
          media: createMediaStore(files),
          audioCutter: createAudioCutter(files),
          recorder: createRecorder(),
          notices: createNotices(),
          clock: fakeClock(),
          device: fakeDevice(),
          ...overrides,
        };
        await Promise.all([sweepTemporary(context), sweepDiscarded(context)]);
        world.app = { ...context, recording: createRecordingService(context) };
        await world.app.recording.launch();
      }
      await Promise.race([start(), settle()]);
      return world.app;
    },
  };
  return world;
}

/** A phone that has been recording for that long. */
export async function recordFor(seconds, { platform = 'android', ports = {}, ...settings } = {}) {
  const world = recordingPhone(platform, settings);
  const { recording } = await world.launch(ports);
  await recording.start();
  const { noteId } = recording.store.getState();
  await world.pass(seconds);
  const note = () => findNote(world.app.library.db, noteId);
  return {
    world,
    recording,
    noteId,
    note,
    state: recording.store.getState,
    notice: () => world.app.notices.store.getState().current?.message,
    remarks: () => listRemarks(world.app.library.db, noteId),
    audioFile: async () => join(world.root, (await note()).audioUri),
  };
}
