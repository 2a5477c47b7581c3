import { type Remote, wrap } from 'comlink';
import type { Databases, SqlConnection } from '../../app/ports/databases';
import { holdTabLock } from './tabLock';
import type { SqliteWorker } from './workers/sqlite';

const startWorker = (): Remote<SqliteWorker> => wrap(new Worker('/workers/sqlite.js', { type: 'module' }));

const connectionTo = (worker: Remote<SqliteWorker>): SqlConnection => ({
  query: (sql, params) => worker.query(sql, params),
  exec: (script) => worker.exec(script),
});

/** SQLite's own WebAssembly build, since expo-sqlite's has no FTS5. */
export function createBrowserDatabases(): Databases {
  const library = startWorker();
  const bundled = startWorker();
  const tabLock = holdTabLock();
  // Fetched at once, so that the Bible is there offline as it is on a phone. Tests wait for the attribute.
  const bundledLoaded = bundled
    .openFetched('/bundled.db')
    .then(() => document.documentElement.toggleAttribute('data-bundled-loaded'));

  return {
    async openLibrary() {
      await tabLock;
      await library.openStored('/library.db');
      return connectionTo(library);
    },
    async openBundled() {
      await bundledLoaded;
      return connectionTo(bundled);
    },
  };
}
