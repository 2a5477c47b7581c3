import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { createMediaStore } from '../../app/adapters/mediaStore';
import { bundledDb } from '../../app/db/bundled';
import { openLibrary } from '../../app/db/library';
import type { Context } from '../../app/workflows/context';
import { loadPreferences } from '../../app/workflows/preferences';
import { createNodeDatabases } from './databases';
import { createNodeFileStore } from './fileStore';
import { memoryStorage } from './storage';

export type NodeLibrary = Pick<Context, 'library' | 'bundled' | 'files' | 'media' | 'preferences' | 'clock'>;

/** A library in the folder `root`, for scripts and benchmarks. */
export async function openNodeLibrary(root: string): Promise<NodeLibrary> {
  mkdirSync(root, { recursive: true });
  const databases = createNodeDatabases(join(root, 'library.db'));
  const files = createNodeFileStore(root);
  const clock = { now: () => new Date() };
  return {
    library: await openLibrary(await databases.openLibrary()),
    bundled: bundledDb(databases),
    files,
    media: createMediaStore(files),
    preferences: await loadPreferences({ storage: memoryStorage(), clock }),
    clock,
  };
}
