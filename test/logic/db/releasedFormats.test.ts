import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { restoreBackup } from '../../../app/workflows/backup/restoreBackup';
import stored from '../../fixtures/format1/contents.json';
import { allRows, libraryState } from '../../support/libraryState';
import { tempFolder, testContext } from '../../support/ports';

/** The fixtures are what users of the first release have. They are never regenerated. */
function phoneWith(fixture) {
  const root = tempFolder();
  copyFileSync(join('test/fixtures/format1', fixture), join(root, fixture));
  return testContext({ root });
}

test('a database of the first format opens whole', async () => {
  expect(await allRows(await phoneWith('library.db'))).toMatchObject(stored.rows);
});

test('a backup of the first format restores whole', async () => {
  const phone = await phoneWith('backup.zip');
  await restoreBackup(phone, 'backup.zip');

  expect(await libraryState(phone)).toMatchObject(stored);
  expect(phone.preferences.store.getState()).toMatchObject({
    translation: 'KJV',
    firstUseDate: '2026-12-11',
  });
});
