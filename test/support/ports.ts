import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { createAudioCutter } from '../../app/adapters/audioCutter';
import { createMediaStore } from '../../app/adapters/mediaStore';
import { openContext } from '../../app/workflows/context';
import { connectTo } from '../../dev/node/databases';
import { createNodeFileStore } from '../../dev/node/fileStore';
import { memoryStorage } from '../../dev/node/storage';
import { fakeClock, fakeDevice } from './fakes/device';
import { fakeNetwork } from './fakes/network';
import { fakeNotifier } from './fakes/notifier';
import { fakePhotoSource } from './fakes/photoSource';
import { fakePlayer } from './fakes/player';
import { fakeRecorder } from './fakes/recorder';
import { fakeSharing } from './fakes/sharing';
import { fakeTextRecognizer } from './fakes/textRecognizer';

const cleanUps = [];

/** Runs after the current test, last registered first. */
export const afterTest = (cleanUp) => cleanUps.push(cleanUp);

afterEach(async () => {
  while (cleanUps.length > 0) await cleanUps.pop()();
});

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'sundayleaf-'));
  afterTest(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function openForTest(file, options?) {
  const database = new Sqlite(file, options);
  afterTest(() => database.close());
  return connectTo(database);
}

/** A phone with real SQLite and real files. Opening the same ports again is a restart. */
export function testPorts({ root = tempFolder(), ...overrides } = {}) {
  const files = overrides.files ?? createNodeFileStore(root);
  return {
    root,
    databases: {
      openLibrary: () => openForTest(join(root, 'library.db')),
      openBundled: () => openForTest('generated/bundled.db', { readonly: true }),
    },
    files,
    media: createMediaStore(files),
    storage: memoryStorage(),
    clock: fakeClock(),
    device: fakeDevice(),
    recorder: fakeRecorder(files),
    audioCutter: createAudioCutter(files),
    player: fakePlayer(),
    filePicker: { pick: jest.fn(async () => null) },
    photoSource: fakePhotoSource(files),
    textRecognizer: fakeTextRecognizer(),
    notifier: fakeNotifier(),
    sharing: fakeSharing(),
    network: fakeNetwork(),
    cloud: null,
    ...overrides,
  };
}

/** The opened library and preferences, with no service running. */
export const testContext = (overrides = {}) => openContext(testPorts(overrides));
