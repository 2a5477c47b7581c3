import { Mutex } from 'async-mutex';
import migrations from '../../generated/migrations.json';
import type { SqlConnection } from '../ports/databases';
import type { Unsubscribe } from '../ports/device';
import { createDb, type Db } from './db';
import { migrate } from './migrate';
import { tablesRead, tablesWritten } from './tableUse';
import { inTransaction } from './transaction';

type ChangeListener = (tables: string[]) => void;

/** The user's database. Statements and transactions share one queue, so none sees another's half-done work. */
export interface Library {
  db: Db;
  /** Inside `work`, use only `tx`: `db` waits for the transaction to end. */
  transaction<T>(work: (tx: Db) => Promise<T>): Promise<T>;
  /** Like `db`, and adds each table that it reads to `tables`. */
  watchedDb(tables: Set<string>): Db;
  /** Tells which tables were written, after the commit. */
  onChange(listener: ChangeListener): Unsubscribe;
}

export async function openLibrary(connection: SqlConnection): Promise<Library> {
  await migrate(connection, migrations);
  await connection.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');

  const queue = new Mutex();
  const listeners = new Set<ChangeListener>();

  function announce(tables: string[]): void {
    if (tables.length > 0) listeners.forEach((listener) => listener(tables));
  }

  const queuedQuery: SqlConnection['query'] = async (sql, params) => {
    const rows = await queue.runExclusive(() => connection.query(sql, params));
    announce(tablesWritten(sql));
    return rows;
  };

  return {
    db: createDb(queuedQuery),
    async transaction(work) {
      const written = new Set<string>();
      const tx = createDb((sql, params) => {
        tablesWritten(sql).forEach((table) => written.add(table));
        return connection.query(sql, params);
      });
      const result = await queue.runExclusive(() => inTransaction(connection, () => work(tx)));
      announce([...written]);
      return result;
    },
    watchedDb: (tables) =>
      createDb((sql, params) => {
        tablesRead(sql).forEach((table) => tables.add(table));
        return queuedQuery(sql, params);
      }),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
