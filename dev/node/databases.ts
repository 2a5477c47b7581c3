import Sqlite from 'better-sqlite3';
import type { Databases, SqlConnection } from '../../app/ports/databases';

export function connectTo(database: Sqlite.Database): SqlConnection {
  return {
    async query(sql, params) {
      const statement = database.prepare<unknown[], unknown[]>(sql);
      if (statement.reader) return statement.raw().all(...params);
      statement.run(...params);
      return [];
    },
    async exec(script) {
      database.exec(script);
    },
  };
}

/** Real SQLite under Node, for tests, benchmarks and scripts. */
export const createNodeDatabases = (libraryFile = ':memory:'): Databases => ({
  openLibrary: async () => connectTo(new Sqlite(libraryFile)),
  openBundled: async () => connectTo(new Sqlite('generated/bundled.db', { readonly: true })),
});
