import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '../ports/databases';

/** What every query function takes first. Transactions belong to the `Library`, which queues them. */
export type Db = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export const createDb = (query: SqlConnection['query']): Db =>
  drizzle(
    async (sql, params, method) => {
      const rows = await query(sql, params);
      return { rows: method === 'get' ? rows[0]! : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
