import { Asset } from 'expo-asset';
import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import { Platform } from 'react-native';
import bundledAsset from '../../generated/bundled.db';
import bundled from '../../generated/bundled.json';
import type { Databases, SqlConnection } from '../ports/databases';
import type { FileStore } from '../ports/fileStore';

/** Where expo-sqlite keeps its databases, inside the document folder. */
const FOLDER = 'SQLite';

async function connect(name: string): Promise<SqlConnection> {
  // Otherwise a second try shares the first one's connection, which Android closes when that is garbage-collected.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    exec: (script) => database.execAsync(script),
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[]);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}

/** The copy is named after its content, so an app update replaces it; it gets that name only once whole. */
async function installBundled(files: FileStore): Promise<string> {
  const name = `bundled-${bundled.version}.db`;
  const path = `${FOLDER}/${name}`;
  if ((await files.size(path)) !== null) return name;

  for (const other of await files.list(FOLDER)) {
    if (other.startsWith(`${FOLDER}/bundled-`)) await files.remove(other);
  }
  const asset = await Asset.fromModule(bundledAsset).downloadAsync();
  // Android has just unpacked a copy into the cache, while iOS points into the app itself.
  const take = Platform.OS === 'android' ? files.move : files.copy;
  await take(asset.localUri ?? asset.uri, `${path}.part`);
  await files.move(`${path}.part`, path);
  return name;
}

export const createDatabases = (files: FileStore): Databases => ({
  openLibrary: () => connect('library.db'),
  openBundled: async () => connect(await installBundled(files)),
});
