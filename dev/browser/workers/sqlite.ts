import initSqlite, { type BindableValue, type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import { retry } from 'es-toolkit';
import { filesIn, SEED_FOLDER } from '../opfs';

const POOL_FOLDER = 'SQLite';

const loading = initSqlite();
let database: Database;

/** The last page's worker may hold the files a moment longer, and a pool that fails to open erases itself. */
async function waitForPoolFiles(): Promise<void> {
  for (const file of await filesIn(`${POOL_FOLDER}/.opaque`)) {
    (await retry(() => file.createSyncAccessHandle(), { retries: 200, delay: 50 })).close();
  }
}

const worker = {
  async openStored(name: string): Promise<void> {
    if (database) return;
    await waitForPoolFiles();
    const pool = await (await loading).installOpfsSAHPoolVfs({ directory: POOL_FOLDER });
    for (const seed of await filesIn(SEED_FOLDER)) {
      await pool.importDb(name, await (await seed.getFile()).arrayBuffer());
      await seed.remove();
    }
    database = new pool.OpfsSAHPoolDb(name);
    // This storage has no shared memory, and WAL works without it only under an exclusive lock.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
  },
  async openFetched(url: string): Promise<void> {
    const [sqlite, bytes] = await Promise.all([
      loading,
      fetch(url).then((response) => response.arrayBuffer()),
    ]);
    sqlite.capi.sqlite3_js_posix_create_file(url, bytes);
    database = new sqlite.oo1.DB(url, 'r');
  },
  query: (sql: string, params: unknown[]): unknown[][] =>
    database.selectArrays(sql, params.length > 0 ? (params as BindableValue[]) : undefined),
  exec(script: string): void {
    database.exec(script);
  },
};

export type SqliteWorker = typeof worker;

expose(worker);
