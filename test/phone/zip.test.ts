import { readFileSync } from 'node:fs';
import { createFileStore } from '../../app/adapters/fileStore';
import { withWriter } from '../../app/ports/withWriter';

test('a zip is written and read with only the streams that Expo gives a phone', async () => {
  const lacking = [
    'ReadableStream',
    'WritableStream',
    'TransformStream',
    'CompressionStream',
    'DecompressionStream',
    'WebAssembly',
    'crypto',
  ];
  for (const name of lacking) delete globalThis[name];
  // Metro also runs this file as a script, ahead of the app.
  (0, eval)(readFileSync(require.resolve('expo/virtual/streams.js'), 'utf8'));
  globalThis.Blob = jest.requireActual('react-native/Libraries/Blob/Blob').default;
  const { readZip, writeZip } = jest.requireActual('../../app/workflows/backup/zip');
  const files = createFileStore();
  await withWriter(files, 'sermon.m4a', (writer) => writer.write(new Uint8Array(700_000).fill(7)));

  await writeZip(files, 'backup.zip', jest.fn(), async (zip) => {
    await zip.addText('Notes/Grâce.md', 'Grâce 🙏');
    await zip.addFile('media/sermon.m4a', 'sermon.m4a');
  });
  const text = await readZip(files, 'backup.zip', jest.fn(), async (entries) => {
    await entries.get('media/sermon.m4a').extractTo('restored.m4a');
    return entries.get('Notes/Grâce.md').text();
  });

  expect(text).toBe('Grâce 🙏');
  expect(await files.size('restored.m4a')).toBe(700_000);
});
