import { bundledDb } from '../db/bundled';
import type { Db } from '../db/db';
import { type Library, openLibrary } from '../db/library';
import type { Ports } from '../ports';
import { createNotices, type Notices } from './notices';
import { loadPreferences, type Preferences } from './preferences';

/** What workflows work with. Each takes a `Pick` of the parts that it uses. */
export interface Context extends Ports {
  library: Library;
  bundled: Db;
  preferences: Preferences;
  notices: Notices;
}

/** Something that runs for as long as the app does, outside React. */
export interface Service {
  /** Picks up what the last launch left and starts listening. The first screen does not wait for it. */
  launch(): Promise<void>;
  /** Ends all work, timers and listeners. `launch` may follow. */
  shutDown(): Promise<void>;
}

export async function openContext(ports: Ports): Promise<Context> {
  const [library, preferences] = await Promise.all([
    ports.databases.openLibrary().then(openLibrary),
    loadPreferences(ports),
  ]);
  return { ...ports, library, preferences, bundled: bundledDb(ports.databases), notices: createNotices() };
}
