import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { buildBundledDatabase } from './bundled/build';

const MIGRATIONS = 'app/db/migrations';

/** Metro, Jest and Node all read JSON, and none of them reads SQL files unaided. */
function collectMigrations(): void {
  const names = readdirSync(MIGRATIONS).filter((name) => name.endsWith('.sql'));
  const scripts = names.sort().map((name) => readFileSync(`${MIGRATIONS}/${name}`, 'utf8'));
  writeFileSync('generated/migrations.json', JSON.stringify(scripts));
}

mkdirSync('generated', { recursive: true });
collectMigrations();
buildBundledDatabase();
