import { setImmediate as settle } from 'node:timers/promises';
import { findNote } from '../../../app/db/notes';
import { listPhotos } from '../../../app/db/photos';
import { memoryMediaStore } from '../../support/fakes/mediaStore';
import { testPorts } from '../../support/ports';
import { addSermonNote } from '../../support/sermonNote';
import { launchServices } from '../../support/services';

async function setUp(overrides?) {
  const ports = testPorts(overrides);
  const services = await launchServices(ports);
  const { id } = await addSermonNote(services);
  return { ...services, ports, id, stored: (noteId = id) => listPhotos(services.library.db, noteId) };
}

/** The camera opens, and its answer never comes back to the caller. */
async function loseCamera({ photos, photoSource }, noteId) {
  photoSource.pick.mockReturnValueOnce(new Promise(() => {}));
  void photos.add(noteId, 'camera', 95);
  await settle();
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('photos keep their order, place and text, and removing one removes its file', async () => {
  const { photos, photoSource, textRecognizer, files, stored, id } = await setUp();
  textRecognizer.sees('Point one: Romans 8:28');
  await photos.add(id, 'camera', 61);
  photoSource.pick.mockResolvedValueOnce([await photoSource.makePhoto(), await photoSource.makePhoto()]);
  await photos.add(id, 'gallery', null);
  await settle();

  const [first, ...rest] = await stored();
  expect([first, ...rest]).toMatchObject(
    [61, null, null].map((atSec) => ({ atSec, text: 'Point one: Romans 8:28' })),
  );
  await photos.remove(first);
  expect(await stored()).toEqual(rest);
  expect((await files.list('media/photo')).sort()).toEqual(rest.map(({ imageUri }) => imageUri).sort());
});

test('a photo whose text could not be read is kept, and read at the next launch', async () => {
  const { photos, textRecognizer, ports, stored, id } = await setUp();
  textRecognizer.sees('Grace');
  textRecognizer.recognize.mockRejectedValueOnce(new Error('busy'));
  await photos.add(id, 'camera', 5);
  await settle();
  expect(await stored()).toMatchObject([{ text: null }]);

  await launchServices(ports);
  await settle();
  expect(await stored()).toMatchObject([{ text: 'Grace' }]);
});

test.each([
  ['the disk is full', { media: memoryMediaStore({ diskFull: true }) }, undefined],
  ['its note is gone', {}, 'gone'],
])('when %s, the user is told and no file is left', async (_, overrides, noteId) => {
  const { photos, files, stored, id } = await setUp(overrides);
  await expect(photos.add(noteId ?? id, 'camera', null)).rejects.toThrow('couldn’t be saved');
  expect([await stored(), await files.list('cache'), await files.list('media/photo')]).toEqual([[], [], []]);
});

describe('when Android closes the app behind the camera', () => {
  test('the next launch gives the photo to its note, even one with nothing else in it', async () => {
    const app = await setUp();
    const written = await app.writtenNotes.begin();
    await loseCamera(app, written);
    app.photoSource.takePending.mockResolvedValueOnce([await app.photoSource.makePhoto()]);

    await launchServices(app.ports);
    expect(await app.stored(written)).toMatchObject([{ atSec: 95 }]);
    expect(await findNote(app.library.db, written)).not.toBeNull();
  });

  test('the photo arrives on returning, if a recording kept the app alive', async () => {
    const app = await setUp();
    await loseCamera(app, app.id);
    app.photoSource.takePending.mockResolvedValueOnce([await app.photoSource.makePhoto()]);

    app.device.setForeground(true);
    await settle();
    expect(await app.stored()).toMatchObject([{ atSec: 95 }]);
  });

  test('an earlier scan’s photo does not join the next note that is given one', async () => {
    const app = await setUp();
    app.photoSource.takePending.mockResolvedValueOnce([await app.photoSource.makePhoto()]);
    await loseCamera(app, app.id);

    app.device.setForeground(true);
    await settle();
    expect([await app.stored(), await app.files.list('cache')]).toEqual([[], []]);
  });

  test('a later scan’s photo is not mistaken for it', async () => {
    const app = await setUp();
    await loseCamera(app, app.id);
    await launchServices(app.ports);
    app.photoSource.takePending.mockResolvedValueOnce([await app.photoSource.makePhoto()]);

    await launchServices(app.ports);
    expect(await app.stored()).toEqual([]);
  });
});
