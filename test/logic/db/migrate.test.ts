import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { openLibrary } from '../../../app/db/library';
import { migrate } from '../../../app/db/migrate';
import { connectTo } from '../../../dev/node/databases';
import migrations from '../../../generated/migrations.json';
import { addFullNote } from '../../support/fullLibrary';
import { allRows } from '../../support/libraryState';
import { tempFolder, testContext } from '../../support/ports';

test('a migration that fails leaves the database as it was, and says so', async () => {
  const context = await testContext();
  await addFullNote(context);
  const before = await allRows(context);
  const connection = await context.databases.openLibrary();

  await expect(migrate(connection, [...migrations, 'DROP TABLE attachments', 'NOT SQL'])).rejects.toThrow(
    'left as it was',
  );

  expect(await allRows(context)).toEqual(before);
  expect(await connection.query('PRAGMA user_version', [])).toEqual([[migrations.length]]);
});

test('a database from a newer release is not altered by a byte', async () => {
  const file = join(tempFolder(), 'library.db');
  new Sqlite(file).exec(`CREATE TABLE later (x); PRAGMA user_version = ${migrations.length + 1}`).close();
  const before = readFileSync(file);

  await expect(openLibrary(connectTo(new Sqlite(file)))).rejects.toThrow('newer version');
  expect(readFileSync(file).equals(before)).toBe(true);
});
