import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { buildSync } from 'esbuild';
import { addBible } from './bible';
import { addPlan } from './plan';
import { addScanIndex } from './scanIndex';

const DATABASE = 'generated/bundled.db';
const MANIFEST = 'generated/bundled.json';

/** A hash of all that the database is made from: this script and its imports, the plan, and the packages. */
function sourceVersion(): string {
  const { metafile } = buildSync({
    entryPoints: ['scripts/bundled/build.ts'],
    bundle: true,
    platform: 'node',
    packages: 'external',
    write: false,
    metafile: true,
  });
  const plan = readdirSync('content/plan').map((name) => `content/plan/${name}`);
  const hash = createHash('sha256');
  for (const file of [...Object.keys(metafile.inputs), ...plan, 'package-lock.json'])
    hash.update(readFileSync(file));
  return hash.digest('hex').slice(0, 12);
}

/** Builds the read-only database that ships with the app, unless it is up to date. */
export function buildBundledDatabase(): void {
  const manifest = JSON.stringify({ version: sourceVersion() });
  if (existsSync(DATABASE) && existsSync(MANIFEST) && readFileSync(MANIFEST, 'utf8') === manifest) return;

  const database = new Sqlite(':memory:');
  database.transaction(() => [addBible, addScanIndex, addPlan].forEach((add) => add(database)))();
  for (const file of [MANIFEST, DATABASE]) rmSync(file, { force: true });
  database.prepare('VACUUM INTO ?').run(DATABASE);
  writeFileSync(MANIFEST, manifest);
}
