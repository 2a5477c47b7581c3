import type { Databases, SqlConnection } from '../ports/databases';
import { createDb, type Db } from './db';

/** The Bible and the reflection plan. It opens at the first query, so start-up never waits for it. */
export function bundledDb(databases: Pick<Databases, 'openBundled'>): Db {
  let opening: Promise<SqlConnection> | undefined;

  async function open(): Promise<SqlConnection> {
    try {
      const connection = await databases.openBundled();
      await connection.exec('PRAGMA query_only = ON');
      return connection;
    } catch (error) {
      opening = undefined;
      throw error;
    }
  }

  return createDb(async (sql, params) => (await (opening ??= open())).query(sql, params));
}
