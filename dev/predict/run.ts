import { createInterface } from 'node:readline';
import { z } from 'zod';
import { bundledDb } from '../../app/db/bundled';
import { scanIndexIn } from '../../app/db/scanIndex';
import { findReferences } from '../../core/scripture/findReferences';
import { matchPage } from '../../core/scripture/scan/matchPage';
import { createNodeDatabases } from '../node/databases';
import { predictAudio } from './audio';

const withText = z.object({ text: z.string() });
const withPath = z.object({ path: z.string() });
const scanIndex = scanIndexIn(bundledDb(createNodeDatabases()));

const TASKS: Record<string, (input: unknown) => Promise<unknown>> = {
  references: async (input) => ({ refs: findReferences(withText.parse(input).text).map(({ ref }) => ref) }),
  scan: (input) => matchPage(scanIndex, withText.parse(input).text),
  audio: (input) => predictAudio(withPath.parse(input)),
};

/** Answers one JSON object a line from standard input, with the code that the app ships. */
async function main(name = ''): Promise<void> {
  const task = TASKS[name];
  if (!task) throw new Error(`usage: npm run -s predict -- ${Object.keys(TASKS).join('|')} < cases.jsonl`);
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) console.log(JSON.stringify(await task(JSON.parse(line))));
  }
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
  process.exit(1);
});
