import { UserError } from '../../core/userError';
import type { SqlConnection } from '../ports/databases';
import { inTransaction } from './transaction';

/** Brings the library up to date, wholly or not at all. `user_version` counts the migrations applied. */
export async function migrate(connection: SqlConnection, migrations: string[]): Promise<void> {
  const [row] = await connection.query('PRAGMA user_version', []);
  const applied = Number(row?.[0]);
  if (applied === migrations.length) return;
  if (applied > migrations.length) {
    throw new UserError(
      'Your library was saved by a newer version of Sundayleaf. Update the app to open it. Nothing has been changed.',
    );
  }

  try {
    // A migration may rebuild a table, and dropping the old one must not cascade.
    await connection.exec('PRAGMA foreign_keys = OFF');
    await inTransaction(connection, async () => {
      for (const script of migrations.slice(applied)) await connection.exec(script);
      await connection.exec(`PRAGMA user_version = ${migrations.length}`);
    });
  } catch (cause) {
    throw new UserError(
      'Your library couldn’t be updated for this version, so it was left as it was. Check that the phone has free space, then try again.',
      { cause },
    );
  }
}
