import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createSharing } from '../../app/adapters/sharing';
import { createNodeFileStore } from '../../dev/node/fileStore';
import { tempFolder } from '../support/ports';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

test('a PDF reaches the share sheet under the note’s name, and no copy stays in the cache', async () => {
  const root = tempFolder();
  const files = createNodeFileStore(root);
  await (await files.openWriter('cache/Print/1f3a.pdf')).close();
  printToFileAsync.mockImplementation(async ({ html }) => {
    writeFileSync(join(root, 'cache/Print/1f3a.pdf'), html);
    return { uri: await files.urlOf('cache/Print/1f3a.pdf') };
  });

  await createSharing(files).sharePdf({ html: '<h1>Grace</h1>', name: 'Free grace.pdf' });

  expect(shareAsync).toHaveBeenCalledWith(await files.urlOf('tmp/Free grace.pdf'), {
    mimeType: 'application/pdf',
    dialogTitle: 'Free grace.pdf',
  });
  expect(readFileSync(join(root, 'tmp/Free grace.pdf'), 'utf8')).toBe('<h1>Grace</h1>');
  expect(await files.list('cache/Print')).toEqual([]);
});
