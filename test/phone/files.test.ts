import { createFileStore } from '../../app/adapters/fileStore';
import { createMediaStore } from '../../app/adapters/mediaStore';
import { withWriter } from '../../app/ports/withWriter';
import { createNodeFileStore } from '../../dev/node/fileStore';
import { memoryMediaStore } from '../support/fakes/mediaStore';
import { exerciseFileStore, FILE_STORE_BEHAVIOR } from '../support/fileStoreContract';
import { tempFolder } from '../support/ports';

test.each([
  ['the phone’s', () => createFileStore()],
  ['Node’s', () => createNodeFileStore(tempFolder())],
])('%s file store keeps the contract', async (_, create) => {
  expect(await exerciseFileStore(create())).toEqual(FILE_STORE_BEHAVIOR);
});

test.each([
  ['the phone’s', createMediaStore],
  ['the in-memory', () => memoryMediaStore()],
])('%s media store saves under a relative name, and removes', async (_, create) => {
  const files = createFileStore();
  const media = create(files);
  await withWriter(files, 'tmp/Sermon.MP3', (writer) => writer.write(Uint8Array.of(1)));

  const uri = await media.save('audio', await files.urlOf('tmp/Sermon.MP3'));
  expect(uri).toMatch(/^media\/audio\/\w+(\.mp3)?$/);
  expect(await media.exists(uri)).toBe(true);

  await media.remove(uri);
  expect(await media.exists(uri)).toBe(false);
});
