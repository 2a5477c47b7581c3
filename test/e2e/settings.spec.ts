import { writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { writeSampleBackup } from '../../dev/sample/sampleBackup';
import { FILE_STORE_BEHAVIOR } from '../support/fileStoreContract';
import { button, doubleTap, expect, expectAccessible, openApp, shown, tab, test } from './support/app';

async function restore(page, file) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a backup file').click();
  await (await choosing).setFiles(file);
}

async function openBackup(page) {
  await button(page, 'Settings').click();
  await button(page, /^Backup/).click();
}

test('changing phones: back up, delete all local data, restore', async ({ page }) => {
  const sample = test.info().outputPath('sample.zip');
  const backup = test.info().outputPath('backup.zip');
  await writeSampleBackup(sample, 0);
  await openApp(page);
  await expectAccessible(page);
  await openBackup(page);
  await expect(shown(page, 'No backup yet')).toBeVisible();

  writeFileSync(backup, 'not a zip');
  await restore(page, backup);
  await expect(shown(page, 'This file isn’t a Sundayleaf backup')).toBeVisible();
  await expectAccessible(page);

  await restore(page, sample);
  await expect(shown(page, 'with 3 notes')).toBeVisible();
  const downloading = page.waitForEvent('download');
  await button(page, 'Back up now').click();
  await (await downloading).saveAs(backup);
  await expect(shown(page, 'The backup was made')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, /^Backup, Last backup/)).toBeVisible();
  await doubleTap(button(page, 'Delete all local data'), () =>
    expect(button(page, 'Delete everything')).toBeVisible(),
  );
  await button(page, 'Delete everything').click();
  await expect(shown(page, 'No notes yet')).toBeVisible();

  await openApp(page);
  await openBackup(page);
  await restore(page, backup);
  await expect(shown(page, 'with 3 notes')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Storage').click();
  await expect(button(page, /^Remove the audio of/)).toHaveCount(3);
  await expectAccessible(page);
  await button(page, 'Remove the audio of The father runs').click();
  await button(page, 'Remove audio').click();
  await expect(button(page, /^Remove the audio of/)).toHaveCount(2);

  await openApp(page);
  await expect(shown(page, 'The father runs')).toBeVisible();
  await expectAccessible(page);
});

test('Settings sets the reminder, keeps the theme, and says what leaves the phone and who wrote the plan', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Settings').click();
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await page.getByRole('radio', { name: 'PM' }).click();
  await expectAccessible(page);
  await button(page, 'Set reminder').click();
  await expect(button(page, /^Reminder time, 7:30\sPM$/)).toBeVisible();
  for (const [name, words] of [
    ['Privacy', 'ML Kit itself sends'],
    ['About', 'model-written'],
  ]) {
    await button(page, name).click();
    await expect(shown(page, words)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Back').click();
  }

  await page.getByRole('radio', { name: 'Dark' }).click();
  await openApp(page);
  await expect(page.getByRole('heading', { name: 'Sundayleaf' })).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('a second tab says why it waits, and carries on when the first closes', async ({ page, context }) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(shown(second, 'open in another tab')).toBeVisible();
  await page.close();
  await expect(tab(second, 'Home')).toBeVisible();
});

test('the browser’s file store keeps the contract', async ({ page }) => {
  const contents = `
    import { createBrowserFileStore } from './dev/browser/fileStore';
    import { exerciseFileStore } from './test/support/fileStoreContract';
    globalThis.seen = exerciseFileStore(createBrowserFileStore());`;
  const { outputFiles } = buildSync({ stdin: { contents, resolveDir: '.' }, bundle: true, write: false });
  await page.goto('/workers/files.js');
  await page.evaluate(outputFiles[0].text);
  expect(await page.evaluate('seen')).toEqual(FILE_STORE_BEHAVIOR);
});
