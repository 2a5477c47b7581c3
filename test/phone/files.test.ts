import TextRecognition from '@react-native-ml-kit/text-recognition';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Image, Platform } from 'react-native';
import { createFilePicker } from '../../app/adapters/filePicker';
import { createFileStore } from '../../app/adapters/fileStore';
import { createMediaStore } from '../../app/adapters/mediaStore';
import { createTextRecognizer } from '../../app/adapters/textRecognizer';
import { withWriter } from '../../app/ports/withWriter';
import { createNodeFileStore } from '../../dev/node/fileStore';
import { memoryMediaStore } from '../support/fakes/mediaStore';
import { exerciseFileStore, FILE_STORE_BEHAVIOR } from '../support/fileStoreContract';
import { tempFolder } from '../support/ports';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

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

test('the cache is cleared past an entry that the system keeps', async () => {
  for (const name of ['kept', 'photo.jpg']) new File(Paths.cache, name).create();
  jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('Not permitted');
  });

  await createFileStore().clearCache();

  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['kept']);
});

if (Platform.OS === 'android') {
  test('a picked file is copied by the app, and a failed copy leaves only the original', async () => {
    const files = createNodeFileStore(tempFolder());
    await withWriter(files, 'Download/a.mp3', (writer) => writer.write(Uint8Array.of(1, 2)));
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: await files.urlOf('Download/a.mp3'), name: 'a.mp3' }],
    });
    const copy = (from, to) => files.copy(from, to).then(() => Promise.reject(new Error('ENOSPC')));

    await expect(createFilePicker({ ...files, copy }).pick([])).rejects.toThrow('free space');
    const { location } = await createFilePicker(files).pick([]);

    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ copyToCacheDirectory: false }));
    expect(await files.list('tmp')).toEqual([location]);
    expect([await files.size(location), await files.size('Download/a.mp3')]).toEqual([2, 2]);
  });
} else {
  test('a damaged photo never reaches ML Kit', async () => {
    jest.spyOn(Image, 'getSize').mockResolvedValueOnce({ width: 0, height: 0 });

    await expect(createTextRecognizer().recognize('file:///damaged.jpg')).rejects.toThrow('not a picture');
    expect(TextRecognition.recognize).not.toHaveBeenCalled();
  });
}
