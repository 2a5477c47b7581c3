import { readdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { sumBy } from 'es-toolkit';
import { execa } from 'execa';
import prettyBytes from 'pretty-bytes';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

const NOT_SHIPPED = /^\/?(dev|test|bench)\//;

const run = execa({ preferLocal: true, env: EXPO_ENVIRONMENT });

const filesUnder = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name));

/** A bundle's source map names all that went into it: Metro's from the project's root, esbuild's from the map. */
function checkBundle(bundle: string): void {
  const map: { sources: string[] } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const sources = map.sources.map((source) =>
    source.startsWith('.') ? relative('.', join(dirname(bundle), source)) : source,
  );
  if (!sources.some((source) => /^\/?core\//.test(source)))
    throw new Error(`${bundle}.map names none of our sources.`);

  const strays = sources.filter((source) => NOT_SHIPPED.test(source));
  if (strays.length > 0) throw new Error(`${bundle} holds code that must not ship: ${strays.join(', ')}`);
  console.log(`${bundle}: ${prettyBytes(statSync(bundle).size)}, with nothing from dev/`);
}

/** Builds what ships (both phones' Hermes bundles and the functions), and fails if any holds dev code. */
async function checkBundles(): Promise<void> {
  await run`npm run build --workspace functions`;
  checkBundle('functions/lib/index.js');

  await run`expo export --platform android --platform ios --source-maps`;
  for (const platform of ['android', 'ios']) {
    checkBundle(filesUnder(`dist/_expo/static/js/${platform}`).find((file) => file.endsWith('.hbc'))!);
  }
  console.log(`Assets: ${prettyBytes(sumBy(filesUnder('dist/assets'), (file) => statSync(file).size))}`);
}

void checkBundles();
