import fs from 'node:fs';
import { join } from 'node:path';
import { readNoteRecord } from '../../../app/db/backup/readRecords';
import { deleteNotes } from '../../../app/workflows/deleteNotes';
import { measureStorage, removeAudio } from '../../../app/workflows/storage';
import { payloadIn, payloadOf } from '../../support/adts';
import { phone } from '../../support/fakes/nativeAudio';
import { recordFor } from './recordingPhone';

describe.each(['android', 'ios'])('on %s', (platform) => {
  test.each([
    ['missing', (file) => fs.rmSync(file)],
    ['empty', (file) => fs.truncateSync(file)],
    ['half written', (file) => fs.truncateSync(file, fs.statSync(file).size >> 1)],
    ['all zeros', (file) => fs.writeFileSync(file, Buffer.alloc(fs.statSync(file).size))],
  ])('audio that a power cut just after Stop left %s is whole at the next launch', async (_, spoil) => {
    const { world, recording, note, audioFile } = await recordFor(3, { platform });
    await recording.pause();
    await recording.resume();
    await world.pass(2);
    await recording.stop();
    spoil(await audioFile());
    world.kill();

    await world.launch();
    expect(
      payloadIn(await audioFile()).equals(payloadOf(phone.recorders.flatMap(({ frames }) => frames))),
    ).toBe(true);
    expect(world.storedFiles()).toEqual([(await note()).audioUri]);
  });

  test.each([
    ['its audio', (app, noteId) => removeAudio(app, noteId)],
    ['the note', (app, noteId) => deleteNotes(app, [noteId])],
  ])('removing %s just after Stop leaves no sound behind', async (_, remove) => {
    const { world, recording, noteId } = await recordFor(3, { platform });
    await recording.stop();
    expect((await readNoteRecord(world.app.library.db, noteId)).recordingSegments).toEqual([]);
    await remove(world.app, noteId);
    expect(world.storedFiles()).toEqual([]);
  });

  test('Storage counts the takes that are spared after Stop', async () => {
    const { world, recording } = await recordFor(3, { platform });
    await recording.stop();
    const [audio, take] = world.storedFiles().map((path) => fs.statSync(join(world.root, path)).size);
    expect((await measureStorage(world.app)).audio).toMatchObject([{ bytes: audio + take }]);
  });
});
