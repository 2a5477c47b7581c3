import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { dependencies } from '../../functions/package.json';

beforeAll(() => {
  execFileSync('npm', ['run', 'build', '-w', 'functions']);
});

test('its bundle imports exactly the packages that a deploy installs', () => {
  const code = readdirSync('functions/lib')
    .map((name) => readFileSync(`functions/lib/${name}`, 'utf8'))
    .join('\n');
  const imported = [...code.matchAll(/ from "(?!node:|\.)((?:@[^/]+\/)?[^/"]+)[^"]*";$/gm)].map(
    ([, name]) => name,
  );
  expect(new Set(imported)).toEqual(new Set(Object.keys(dependencies)));
});

test('it loads with no settings, and only the three calls can be reached from outside', () => {
  const script = `console.log(JSON.stringify(Object.entries(await import('./functions/lib/index.js')).map(([name, { __endpoint }]) => ({ name, ...__endpoint }))))`;
  const output = execFileSync(process.execPath, ['--input-type=module', '-e', script], {
    env: { GCLOUD_PROJECT: 'demo-sundayleaf' },
  });
  const calls = JSON.parse(output).filter(({ eventTrigger }) => !eventTrigger);
  expect(calls.map(({ name }) => name)).toEqual(['getJob', 'startJob', 'uploadAudio']);
});
