import { mkdirSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import Sqlite from 'better-sqlite3';
import { createMediaStore } from '../../app/adapters/mediaStore';
import { openLibrary } from '../../app/db/library';
import type { Context } from '../../app/workflows/context';
import { SEED_FOLDER } from '../browser/opfs';
import { connectTo } from '../node/databases';
import { createNodeFileStore } from '../node/fileStore';
import { inTempFolder } from '../node/tempFolder';

export type Seed = Pick<Context, 'library' | 'files' | 'media'>;

/** Through a file input, the one way to hand a page a large file without copying it over the wire. */
async function copyIntoBrowser(page: Page, root: string): Promise<void> {
  const paths = readdirSync(root, { recursive: true, encoding: 'utf8' }).filter((path) =>
    statSync(join(root, path)).isFile(),
  );
  await page.route(
    '/seed',
    (route) => route.fulfill({ contentType: 'text/html', body: '<input type="file" multiple>' }),
    { times: 1 },
  );
  await page.goto('/seed');
  await page.locator('input').setInputFiles(paths.map((path) => join(root, path)));
  await page.locator('input').evaluate(async (input: HTMLInputElement, targets) => {
    for (const [index, names] of targets.map((target) => target.split(/[\\/]/)).entries()) {
      let folder = await navigator.storage.getDirectory();
      for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create: true });
      const file = await folder.getFileHandle(names.at(-1)!, { create: true });
      await input.files![index]!.stream().pipeTo(await file.createWritable());
    }
  }, paths);
}

/** Builds a library under Node with the app's own code, and installs it in the browser. Open the app afterwards. */
export async function seedBrowser<T>(page: Page, fill: (seed: Seed) => Promise<T>): Promise<T> {
  return inTempFolder(async (root) => {
    mkdirSync(join(root, SEED_FOLDER));
    const database = new Sqlite(join(root, SEED_FOLDER, 'library.db'));
    const files = createNodeFileStore(root);
    const result = await fill({
      library: await openLibrary(connectTo(database)),
      files,
      media: createMediaStore(files),
    });
    database.close();
    await copyIntoBrowser(page, root);
    return result;
  });
}
