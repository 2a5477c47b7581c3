import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import fc from 'fast-check';
import { listDiscarded, markDiscarded } from '../../../app/db/discardedFiles';
import { addFolder } from '../../../app/db/folders';
import { recordingSegments } from '../../../app/db/schema';
import { streakOn } from '../../../app/db/streak';
import { withWriter } from '../../../app/ports/withWriter';
import { restoreBackup } from '../../../app/workflows/backup/restoreBackup';
import { pickAndRestore, shareBackup } from '../../../app/workflows/backup/transfer';
import { readZip } from '../../../app/workflows/backup/zip';
import { deleteEverything } from '../../../app/workflows/deleteEverything';
import { indexStaleNotes } from '../../../app/workflows/noteIndex/noteIndexer';
import { currentReflection } from '../../../app/workflows/reflection/currentReflection';
import { measureStorage, removeAudio } from '../../../app/workflows/storage';
import { addFullNote, addMarksAndDays } from '../../support/fullLibrary';
import { allRows, filesUnder, libraryState } from '../../support/libraryState';
import { tempFolder, testContext } from '../../support/ports';
import { launchServices } from '../../support/services';

const DAY_MS = 24 * 3600 * 1000;

/** Backs up through the share sheet, to somewhere off the phone. */
async function backUp(services, withMedia = true) {
  await shareBackup(services, { withMedia });
  const file = join(tempFolder(), 'backup.zip');
  copyFileSync(services.sharing.shared.at(-1).path, file);
  return pathToFileURL(file).href;
}

const everything = async (services) => ({
  ...(await libraryState(services)),
  preferences: services.preferences.store.getState(),
  today: await currentReflection(services),
  streak: await streakOn(services.library.db, (await currentReflection(services)).date),
});

test('back up, delete all and restore gives equal rows, file hashes, streak and plan day', async () => {
  const words = fc.string({ unit: 'grapheme', maxLength: 12 });
  const note = fc.record({
    words,
    sound: fc.uint8Array({ maxLength: 3000, size: 'max' }),
    pinned: fc.boolean(),
    speaker: fc.option(words),
  });
  const daysAgo = fc.uniqueArray(fc.nat(6));

  await fc.assert(
    fc.asyncProperty(
      fc.array(note, { maxLength: 4 }),
      fc.record({ words, daysAgo }),
      fc.nat(900),
      async (notes, marks, age) => {
        const services = await launchServices();
        services.clock.advance(age * DAY_MS);
        await services.preferences.change({ theme: 'dark', translation: 'KJV' });
        const folderIds = [
          await addMarksAndDays(services, marks),
          await addFolder(services.library.db, 'Évening'),
          null,
        ];
        for (const [index, fields] of notes.entries())
          await addFullNote(services, { ...fields, folderId: folderIds[index % 3] });
        const backup = await backUp(services);
        const before = await everything(services);

        await deleteEverything(services);
        expect((await allRows(services)).notes).toEqual([]);
        await restoreBackup(services, backup);

        expect(await everything(services)).toEqual(before);
      },
    ),
    { seed: 8, numRuns: 15 },
  );
});

test('each note is also there as Markdown, and no sign-in is', async () => {
  const services = await launchServices();
  await services.storage.setItem('firebase:authUser', 'secret-token');
  await addFullNote(services, { words: 'Grace/Truth: ../part 1' });
  await addFullNote(services, { words: 'Grace/Truth: ../part 1' });
  const backup = await backUp(services);

  await readZip(
    services.files,
    backup,
    async () => {},
    async (entries) => {
      const pages = [...entries.keys()].filter((name) => name.endsWith('.md'));
      expect(pages).toEqual([1, 2].map((n) => `Notes/2027-01-10 (${n}) Grace Truth part 1.md`));
      expect(await entries.get(pages[0]).text()).toContain('For God so loved the world');
    },
  );
  expect(readFileSync(new URL(backup)).includes('secret-token')).toBe(false);
});

test('without media, notes come back with no audio, photo or waiting job, and a full backup then adds the files', async () => {
  const services = await launchServices();
  await addFullNote(services, { status: 'processing' });
  const newPhone = await testContext();

  await restoreBackup(newPhone, await backUp(services, false));
  expect(await libraryState(newPhone)).toMatchObject({
    rows: { notes: [{ status: 'ready', audioUri: null, userText: 'Grace upon grace' }], attachments: [] },
  });

  for (const { preferences } of [services, newPhone])
    expect(preferences.store.getState().lastBackupOmitsMedia).toBe(true);

  await restoreBackup(newPhone, await backUp(services));
  expect(services.preferences.store.getState().lastBackupOmitsMedia).toBe(false);
  expect((await libraryState(newPhone)).files).toEqual((await libraryState(services)).files);
});

test('a half-written file that an earlier try left behind is written afresh', async () => {
  const services = await launchServices();
  const { audioUri } = await addFullNote(services);
  const newPhone = await testContext();
  await markDiscarded(newPhone.library.db, [audioUri]);
  await withWriter(newPhone.files, audioUri, (writer) => writer.write(Buffer.from('sound of')));

  await restoreBackup(newPhone, await backUp(services));

  expect(await libraryState(newPhone)).toEqual(await libraryState(services));
});

test('a recording’s segment is backed up even if it moved before its row could say so', async () => {
  const services = await launchServices();
  await addFullNote(services);
  const [{ id, path }] = await services.library.db.select().from(recordingSegments);
  await services.files.move(path, `media/audio/${id}.aac`);
  const newPhone = await testContext();

  await restoreBackup(newPhone, await backUp(services));

  expect((await libraryState(newPhone)).files).toEqual((await libraryState(services)).files);
});

test('a restored reminder asks the new phone’s permission, and is scheduled', async () => {
  const services = await launchServices();
  await services.reminder.choose({ hour: 7, minute: 0 });
  const location = await backUp(services);
  const newPhone = await launchServices();
  newPhone.filePicker.pick = async () => ({ location, name: 'backup.zip' });

  await pickAndRestore(newPhone);

  expect(newPhone.notifier.askPermission).toHaveBeenCalledTimes(1);
  expect(newPhone.notifier.scheduled).toEqual({ hour: 7, minute: 0 });
});

test('a backup that a restore would refuse is never handed over', async () => {
  const services = await launchServices();
  await addFullNote(services, { words: 'Manna', preachedOn: 'last week' });

  await expect(backUp(services)).rejects.toThrow('the note “Manna” is damaged');
  expect(services.sharing.shared).toEqual([]);
});

test('with too little room, no backup is begun or counted', async () => {
  const services = await launchServices();
  await addFullNote(services);
  services.files.freeBytes = async () => 1000;

  await expect(backUp(services)).rejects.toThrow(/needs about .* or leave out audio and photos/);
  expect(services.preferences.store.getState().lastBackupAt).toBeNull();
});

test('a backup takes the place of the last one on the phone', async () => {
  const services = await launchServices();
  await backUp(services);
  services.clock.advance(DAY_MS);
  await backUp(services);

  expect(await services.files.list('tmp')).toEqual(['tmp/Sundayleaf-2027-01-11.zip']);
});

test('a backup waits for a recording that is being recovered', async () => {
  const services = await launchServices();
  await services.recording.start();
  await services.recorder.capture(2);
  await services.recording.shutDown();
  const { join: joinTakes } = services.audioCutter;
  const joining = new Promise((resolve) => {
    services.audioCutter.join = (paths) => new Promise((done) => resolve(() => done(joinTakes(paths))));
  });
  void services.recording.launch();
  const finishJoining = await joining;
  const opened = jest.spyOn(services.files, 'openWriter');

  const backup = backUp(services);
  await setImmediate();
  const openedEarly = opened.mock.calls.flat();
  finishJoining();
  const newPhone = await testContext();
  await restoreBackup(newPhone, await backup);

  expect(openedEarly).toEqual([]);
  await services.recording.launch();
  expect(await libraryState(newPhone)).toEqual(await libraryState(services));
});

test('a file that cannot be removed neither fails a restore nor keeps others from being swept', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const services = await launchServices();
  const { id, audioUri } = await addFullNote(services);
  const backup = await backUp(services);
  await markDiscarded(services.library.db, ['media']);

  await removeAudio(services, id);
  expect(await services.media.exists(audioUri)).toBe(false);
  await restoreBackup(services, backup);
  expect(await listDiscarded(services.library.db)).toEqual(['media']);
});

test('deleting all local data leaves no row, word, file, preference or reminder', async () => {
  const services = await launchServices();
  await addFullNote(services, {
    words: 'melchizedek',
    folderId: await addMarksAndDays(services, { words: 'melchizedek' }),
  });
  await indexStaleNotes(services.library);
  for (const path of ['cache/picked.jpg', 'Audio/take.aac', 'media/photo/stray.jpg', 'tmp/shared.md']) {
    await withWriter(services.files, path, (writer) => writer.write(Buffer.from('melchizedek')));
  }
  services.notifier.allowed = true;
  await services.preferences.change({ theme: 'dark', reminderTime: { hour: 7, minute: 0 } });
  await services.storage.setItem('firebase:authUser', 'token');

  await deleteEverything(services);

  expect(Object.values(await allRows(services)).flat()).toEqual([]);
  const left = filesUnder(services.root);
  expect(left.filter((path) => !path.startsWith('library.db'))).toEqual([]);
  expect(left.filter((path) => readFileSync(join(services.root, path)).includes('chizedek'))).toEqual([]);
  expect([...services.storage.items.keys()]).toEqual(['sundayleaf.preferences']);
  expect(services.preferences.store.getState()).toMatchObject({ theme: 'system', reminderTime: null });
  expect(services.notifier.scheduleDaily).toHaveBeenCalled();
  expect(services.notifier.scheduled).toBeNull();
});

test('removing audio frees its space and keeps the note, unless it is being processed', async () => {
  const context = await testContext();
  const done = await addFullNote(context, { sound: 'x'.repeat(500) });
  const busy = await addFullNote(context, { sound: 'x'.repeat(900), status: 'queued' });
  expect((await measureStorage(context)).audio.map(({ bytes }) => bytes)).toEqual([900, 500]);

  await removeAudio(context, done.id);
  await expect(removeAudio(context, busy.id)).rejects.toThrow('being processed');

  expect(await context.media.exists(done.audioUri)).toBe(false);
  expect((await measureStorage(context)).audio).toMatchObject([{ id: busy.id }]);
  expect((await allRows(context)).notes).toContainEqual({ ...done, audioUri: null });
});
