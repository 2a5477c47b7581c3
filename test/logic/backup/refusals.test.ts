import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';
import { mapKeys, omitBy } from 'es-toolkit';
import { restoreBackup } from '../../../app/workflows/backup/restoreBackup';
import { writeBackup } from '../../../app/workflows/backup/writeBackup';
import { addFullNote, addMarksAndDays } from '../../support/fullLibrary';
import { libraryState } from '../../support/libraryState';
import { tempFolder, testContext, testPorts } from '../../support/ports';
import { launchServices } from '../../support/services';

let backup, phone, before;

beforeEach(async () => {
  const oldPhone = await testContext();
  await addFullNote(oldPhone, { folderId: await addMarksAndDays(oldPhone) });
  await addFullNote(oldPhone, { sound: 'the last recording' });
  await writeBackup(oldPhone, 'backup.zip', { withMedia: true });
  backup = readFileSync(join(oldPhone.root, 'backup.zip'));
  phone = await testContext();
  await addFullNote(phone, { words: 'Already here' });
  before = await libraryState(phone);
});

function restore(bytes, onProgress?) {
  writeFileSync(join(phone.root, 'picked.zip'), bytes);
  return restoreBackup(phone, 'picked.zip', onProgress);
}

/** Unpacks the backup, changes its files, and compresses them again. */
async function rezipped(change) {
  const contents = {};
  for (const entry of await new ZipReader(new Uint8ArrayReader(backup)).getEntries()) {
    contents[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
  }
  const zip = new ZipWriter(new Uint8ArrayWriter());
  for (const [name, content] of Object.entries(change(contents)))
    await zip.add(name, new Uint8ArrayReader(Buffer.from(content)));
  return Buffer.from(await zip.close());
}

const replaced = (bytes, from, to) => Buffer.from(bytes.toString('latin1').replaceAll(from, to), 'latin1');
const edited = (name, from, to) => rezipped((all) => ({ ...all, [name]: replaced(all[name], from, to) }));

test.each([
  ['an empty file', () => '', 'isn’t a Sundayleaf backup'],
  ['a photo', () => 'JFIF'.repeat(100), 'isn’t a Sundayleaf backup'],
  ['another app’s zip', () => rezipped(() => ({ 'notes.txt': 'hello' })), 'isn’t a Sundayleaf backup.'],
  ['half a backup', () => backup.subarray(0, backup.length / 2), 'only part of it'],
  [
    'a changed byte in the last audio file',
    () => replaced(backup, 'last recording', 'lost recording'),
    'damaged',
  ],
  ['a missing photo', () => rezipped((all) => omitBy(all, (_, name) => name.endsWith('.jpg'))), 'damaged'],
  ['a missing note', () => rezipped((all) => omitBy(all, (_, name) => name.endsWith('2.json'))), 'damaged'],
  ['a newer format', () => edited('sundayleaf.json', '"format":1', '"format":2'), 'newer version'],
  ['a path that leaves its folder', () => replaced(backup, 'Notes/', '../../'), 'leaves its folder'],
  [
    'a note whose audio is the database',
    () => edited('data/notes/1.json', /media\/audio\/[\w.]+/g, 'library.db'),
    'damaged',
  ],
])('%s is refused, and the library stays as it was', async (_, make, words) => {
  await expect(restore(await make())).rejects.toThrow(words);
  expect(await libraryState(phone)).toEqual(before);
});

test.each([
  ['beforehand', { freeBytes: async () => 10 }],
  [
    'midway',
    { openWriter: async () => ({ write: () => Promise.reject(new Error('ENOSPC')), close: async () => {} }) },
  ],
])('too little space, found %s, is refused', async (_, fault) => {
  Object.assign(phone.files, fault);
  await expect(restore(backup)).rejects.toThrow('enough free space');
  expect(await libraryState(phone)).toEqual(before);
});

test('a backup that a computer unpacked and zipped again restores', async () => {
  const inFolder = (all) => ({
    ...mapKeys(all, (_, name) => `My backup/${name}`),
    '__MACOSX/My backup/._sundayleaf.json': 'x',
  });
  await expect(restore(await rezipped(inFolder))).resolves.toMatchObject({ noteCount: 2 });
  expect(Object.keys((await libraryState(phone)).files)).toHaveLength(9);
});

test('a kill at any step leaves the library as it was', async () => {
  const disks = [];
  await restore(backup, () => {
    disks.push(tempFolder());
    cpSync(phone.root, disks.at(-1), { recursive: true });
  });

  expect(disks.length).toBeGreaterThan(15);
  for (const root of disks)
    expect(await libraryState(await launchServices(testPorts({ root })))).toEqual(before);
});
