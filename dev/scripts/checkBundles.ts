import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { partition, sumBy } from 'es-toolkit';
import prettyBytes from 'pretty-bytes';
import { exportWithExpo } from './expo';

const NOT_SHIPPED = /^\/?(dev|test|bench)\//;

const filesIn = (folder: string): string[] => readdirSync(folder).map((name) => join(folder, name));
const sizeOf = (files: string[]): string => prettyBytes(sumBy(files, (file) => statSync(file).size));

/** A source map names all that went into its bundle: Metro's from the project's root, esbuild's from the map. */
function sourcesOf(map: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(map, 'utf8'));
  return sources.map((source) =>
    source.startsWith('.') ? relative('.', join(dirname(map), source)) : source,
  );
}

function checkBundle(name: string, folder: string): void {
  const [maps, code] = partition(filesIn(folder), (file) => file.endsWith('.map'));
  const sources = maps.flatMap(sourcesOf);
  if (!sources.some((source) => /^\/?core\//.test(source)))
    throw new Error(`The maps in ${folder} name none of our sources.`);

  const strays = sources.filter((source) => NOT_SHIPPED.test(source));
  if (strays.length > 0)
    throw new Error(`The ${name} bundle holds code that must not ship: ${strays.join(', ')}`);
  console.log(`${name} bundle: ${sizeOf(code)}, with nothing from dev/`);
}

execSync('npm run build --workspace functions -- --sourcemap');
checkBundle('Functions', 'functions/lib');

exportWithExpo('--platform', 'android', '--platform', 'ios', '--source-maps');
checkBundle('Android', 'dist/_expo/static/js/android');
checkBundle('iOS', 'dist/_expo/static/js/ios');
console.log(`Assets: ${sizeOf(filesIn('dist/assets'))}`);
