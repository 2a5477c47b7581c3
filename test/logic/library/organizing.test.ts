import {
  addFolder,
  listFolders,
  moveNotes,
  orderFolders,
  removeFolder,
  renameFolder,
} from '../../../app/db/folders';
import { listUsedMonths, listUsedNames } from '../../../app/db/noteDetails';
import { listHomeNotes, listNotes } from '../../../app/db/noteLists';
import { changeNote } from '../../../app/db/notes';
import { findNoteIds } from '../../../app/db/noteSearch';
import { aiResults, attachments, flashcards, noteReferences } from '../../../app/db/schema';
import { deleteNotes } from '../../../app/workflows/deleteNotes';
import { indexStaleNotes } from '../../../app/workflows/noteIndex/noteIndexer';
import { suggestNames } from '../../../core/library/names';
import { testContext, testPorts } from '../../support/ports';
import { addSermon, saveMedia } from '../../support/sermons';
import { launchServices } from '../../support/services';

const later = new Date(2028, 0, 1);
const emptyDb = async () => (await testContext()).library.db;
const titles = async (db, filter = {}) =>
  (await listNotes(db, filter, { limit: 20, offset: 0 })).map(({ title }) => title);
const counts = async (db) => (await listFolders(db)).map(({ name, noteCount }) => `${name} ${noteCount}`);

describe('folders', () => {
  test.each([
    ['   ', 'Give the folder a name.'],
    ['x'.repeat(41), 'Use at most 40 characters.'],
    [' ÉTÉ\u00a0', 'You already have a folder named “Été”.'],
    ['e\u0301te\u0301', 'You already have a folder named “Été”.'],
  ])('the name %j is refused, new or as a new name', async (name, message) => {
    const db = await emptyDb();
    await addFolder(db, 'Été');
    const other = await addFolder(db, 'Other');

    await expect(addFolder(db, name)).rejects.toThrow(message);
    await expect(renameFolder(db, other, name)).rejects.toThrow(message);
    expect(await counts(db)).toEqual(['Été 0', 'Other 0']);
  });

  test('a name has 1 to 40 characters without its outer spaces, and may change its own case', async () => {
    const db = await emptyDb();
    await renameFolder(db, await addFolder(db, 'a'), 'A');
    await addFolder(db, `  ${'🙏'.repeat(40)} `);
    expect(await counts(db)).toEqual(['A 0', `${'🙏'.repeat(40)} 0`]);
  });

  test('they keep their order and counts, and deleting one keeps its notes', async () => {
    const db = await emptyDb();
    const [advent, lent] = [await addFolder(db, 'Advent'), await addFolder(db, 'Lent')];
    for (const id of ['a', 'b', 'c']) await addSermon(db, { id, title: id, folderId: advent });

    await moveNotes(db, ['a', 'b', ...Array.from({ length: 50_000 }, (_, n) => `gone ${n}`)], lent, later);
    await orderFolders(db, [lent, advent]);
    await addFolder(db, 'Easter');
    expect(await counts(db)).toEqual(['Lent 2', 'Advent 1', 'Easter 0']);

    await removeFolder(db, lent);
    expect((await listHomeNotes(db)).recent.map(({ folderName }) => folderName)).toEqual([
      'Advent',
      null,
      null,
    ]);
  });
});

describe('the list', () => {
  async function threeSundays() {
    const db = await emptyDb();
    await addSermon(db, {
      id: 'old',
      title: 'Old',
      madeAt: new Date(2026, 11, 31, 23, 59),
      speaker: 'guest speaker',
    });
    await addSermon(db, {
      title: 'Pinned',
      madeAt: new Date(2027, 0, 1),
      pinned: true,
      speaker: 'Youth pastor',
    });
    await addSermon(db, {
      title: 'New',
      madeAt: new Date(2027, 0, 9),
      preachedOn: '2019-04-21',
      speaker: 'Guest speaker',
      series: 'Easter',
    });
    return db;
  }

  test('pinned notes are first, then the newest, and no edit reorders them', async () => {
    const db = await threeSundays();
    await changeNote(db, 'old', { userText: 'edited', preachedOn: '2027-12-25' }, later);

    expect(await titles(db)).toEqual(['Pinned', 'New', 'Old']);
    expect(await listHomeNotes(db)).toMatchObject({
      pinned: [{ title: 'Pinned' }],
      recent: [{ title: 'New' }, { title: 'Old' }],
    });
  });

  test('filters combine, and a date is the one preached or else the local date made', async () => {
    const db = await threeSundays();

    expect(await titles(db, { speaker: 'Guest speaker' })).toEqual(['New', 'Old']);
    expect(await titles(db, { speaker: 'Guest speaker', series: 'Easter' })).toEqual(['New']);
    expect(await listUsedMonths(db)).toEqual(['2019-04', '2026-12', '2027-01']);
    expect(await titles(db, { period: '2027' })).toEqual(['Pinned']);
    expect(await titles(db, { period: '2026-12' })).toEqual(['Old']);
    expect(await titles(db, { period: '2019-04' })).toEqual(['New']);
  });

  test('earlier speakers are suggested once each, the latest first', async () => {
    const earlier = await listUsedNames(await threeSundays(), 'speaker');

    expect(suggestNames(earlier, '')).toEqual(['Guest speaker', 'Youth pastor']);
    expect(suggestNames(earlier, ' PAS')).toEqual(['Youth pastor']);
    expect(suggestNames(earlier, 'Youth pastor')).toEqual([]);
  });
});

describe('deleting notes', () => {
  async function addWithMedia(services, id) {
    const uris = [];
    for (const kind of ['audio', 'audio', 'photo'])
      uris.push(await saveMedia(services, kind, new Uint8Array(8)));
    await addSermon(services.library.db, {
      id,
      title: 'Grace',
      userText: 'John 1:14',
      audioUri: uris[0],
      audioParts: uris.slice(0, 2).map((uri) => ({ uri, durationSec: 1 })),
      photos: [{ imageUri: uris[2] }],
      cards: [{ front: 'Q', back: 'A' }],
      spoken: { 0: 'Amen.' },
    });
    return () => Promise.all(uris.map((uri) => services.media.exists(uri)));
  }

  test('removes their rows, search entries, audio and photos, and no other note’s', async () => {
    const services = await launchServices();
    const { db } = services.library;
    const [goneFiles, keptFiles] = [
      await addWithMedia(services, 'gone'),
      await addWithMedia(services, 'kept'),
    ];
    await indexStaleNotes(services.library);

    await deleteNotes(services, ['gone']);

    expect([await goneFiles(), await keptFiles()]).toEqual([
      [false, false, false],
      [true, true, true],
    ]);
    expect(await findNoteIds(db, { text: 'amen' })).toEqual(['kept']);
    for (const table of [aiResults, attachments, flashcards, noteReferences]) {
      expect(await db.select().from(table)).toMatchObject([{ noteId: 'kept' }]);
    }
  });

  test('files that could not be removed then are removed at the next launch', async () => {
    const ports = testPorts();
    const services = await launchServices(ports);
    const files = await addWithMedia(services, 'gone');
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(ports.media, 'remove').mockRejectedValueOnce(new Error('busy'));
    await deleteNotes(services, ['gone']);
    expect(await files()).toContain(true);
    await services.shutDown();

    await launchServices(ports);
    expect(await files()).toEqual([false, false, false]);
  });
});
