import { cpSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { RECOGNIZER_FILES } from './recognizerFiles';

/** What the browser's stand-ins load by address, since Metro bundles no workers. */
const COPIES: Record<string, string> = {
  'bundled.db': 'generated/bundled.db',
  'workers/sqlite3.wasm': require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
  ...RECOGNIZER_FILES,
};

buildSync({
  entryPoints: ['dev/browser/workers/*.ts'],
  bundle: true,
  format: 'esm',
  outdir: 'dev/public/workers',
});
for (const [target, source] of Object.entries(COPIES)) cpSync(source, `dev/public/${target}`);
