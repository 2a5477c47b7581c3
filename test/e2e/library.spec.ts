import { readFileSync } from 'node:fs';
import { addFolder } from '../../app/db/folders';
import { AI_DISCLAIMER } from '../../core/jobs/result';
import { seedBrowser } from '../../dev/scripts/seedBrowser';
import { addSermon, saveMedia, verses } from '../support/sermons';
import { button, expect, expectAccessible, field, openApp, shown, tab, test } from './support/app';

const PHOTO = readFileSync('assets/icon.png');

const row = (page, title, role = 'button') => page.getByRole(role, { name: new RegExp(`^${title}, `) });
const option = (page, name, role = 'radio') => page.getByRole(role, { name, exact: true });

async function openLibrary(page, fill) {
  const seeded = fill && (await seedBrowser(page, (seed) => fill(seed.library.db, seed)));
  await openApp(page);
  await tab(page, 'Library').click();
  await expect(button(page, 'New folder')).toBeVisible();
  return seeded;
}

async function fromMenu(page, title, item) {
  await button(page, `Options for ${title}`).click();
  await button(page, item).click();
}

/** By where they are drawn, since a recycling list keeps its rows in any order. */
async function expectTopToBottom(locators) {
  await expect(async () => {
    const tops = await Promise.all(locators.map(async (each) => (await each.boundingBox()).y));
    expect(tops).toEqual(tops.toSorted((a, b) => a - b));
  }).toPass({ timeout: 20_000 });
}

const isStored = (page, path) =>
  page.evaluate(async (names) => {
    let folder = await navigator.storage.getDirectory();
    for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
    return (await Array.fromAsync(folder.keys())).includes(names.at(-1));
  }, path.split('/'));

async function sharedBy(page, action) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, action).click()]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

test('check 1: on first launch the Library is empty and says so', async ({ page }) => {
  await openLibrary(page);

  await expect(shown(page, 'No notes yet')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(0);
  await expectAccessible(page);
});

test('check 12: deleting a note removes it and its files, and its folder’s count drops', async ({ page }) => {
  const files = await openLibrary(page, async (db, seed) => {
    const folderId = await addFolder(db, 'Advent');
    const [imageUri, audioUri] = [
      await saveMedia(seed, 'photo', PHOTO),
      await saveMedia(seed, 'audio', PHOTO),
    ];
    await addSermon(db, { title: 'Hope', folderId, audioUri, durationSec: 60, photos: [{ imageUri }] });
    await addSermon(db, { title: 'Peace', folderId });
    return [imageUri, audioUri];
  });
  const stored = () => Promise.all(files.map((path) => isStored(page, path)));
  await fromMenu(page, 'Hope', 'Delete note');
  await button(page, 'Cancel').click();
  await expect(button(page, 'Advent, 2 notes')).toBeVisible();
  expect(await stored()).toEqual([true, true]);

  await fromMenu(page, 'Hope', 'Delete note');
  await button(page.getByRole('dialog', { name: 'Delete “Hope”?' }), 'Delete').click();

  await expect(button(page, 'Advent, 1 note')).toBeVisible();
  await expect(row(page, 'Hope')).toHaveCount(0);
  await expect(row(page, 'Peace')).toBeVisible();
  await expect.poll(stored).toEqual([false, false]);
});

test('notes are pinned and filed, and folders are made, ordered, renamed and deleted', async ({ page }) => {
  await openLibrary(page, async (db) => {
    for (const name of ['Advent', 'Lent']) await addFolder(db, name);
    for (const [day, title] of ['Hope', 'Peace', 'Joy'].entries()) {
      await addSermon(db, { title, madeAt: new Date(2026, 11, day + 1) });
    }
  });
  await fromMenu(page, 'Hope', 'Pin');
  await expectTopToBottom(['Hope', 'Joy', 'Peace'].map((title) => row(page, title)));

  await button(page, 'Select notes').click();
  await button(page, 'Select all').click();
  await expect(shown(page, '3 selected')).toBeVisible();
  await row(page, 'Joy', 'checkbox').click();
  await button(page, 'Move').click();
  await button(page.getByRole('dialog'), 'New folder').click();
  await field(page, 'Folder name').fill(' advent ');
  await button(page, 'Create').click();
  await expect(shown(page, 'You already have a folder named “Advent”.')).toBeVisible();
  await field(page, 'Folder name').fill('Easter');
  await button(page, 'Create').click();
  await expect(button(page, 'Easter, 2 notes')).toBeVisible();

  await button(page, 'Library options').click();
  await button(page, 'Reorder folders').click();
  await button(page, 'Move Easter up').click();
  await expectAccessible(page);
  const lowest = await shown(page, 'Lent').boundingBox();
  await shown(page, 'Advent').hover();
  await page.mouse.down();
  await expect(button(page, 'Move Advent up').locator('..')).not.toHaveCSS('box-shadow', 'none');
  await page.mouse.move(lowest.x + lowest.width / 2, lowest.y + 60, { steps: 12 });
  await expectTopToBottom(['Easter', 'Lent', 'Advent'].map((name) => button(page, `Move ${name} up`)));
  await page.mouse.up();
  await expect(button(page, 'Move Advent down')).toBeDisabled();
  await button(page, 'Save').click();
  await expectTopToBottom(['Easter', 'Lent', 'Advent'].map((name) => row(page, name)));

  await fromMenu(page, 'the folder Easter', 'Rename');
  await field(page, 'Folder name').fill('Eastertide');
  await button(page, 'Save').click();
  await button(page, 'Eastertide, 2 notes').click();
  await expect(page.getByRole('heading', { name: 'Notes 2' })).toBeVisible();
  await button(page, 'Folder options').click();
  await button(page, 'Delete folder').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Folders 2' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Notes 3' })).toBeVisible();
});

test('notes are found by speaker, date, reference and a word in a transcript', async ({ page }) => {
  await openLibrary(page, async (db) => {
    const spoken = Object.fromEntries(
      Array.from({ length: 200 }, (_, line) => [line * 10, `Sentence ${line}.`]),
    );
    await addSermon(db, {
      title: 'More than conquerors',
      speaker: 'Guest speaker',
      spoken: { ...spoken, 1500: 'My grandfather kept a lighthouse.' },
      result: {
        summary: 'Love holds.',
        references: [{ ...verses('ROM', 8, 37), origin: 'source', atSec: 90 }],
      },
    });
    await addSermon(db, { title: 'Manna' });
    await addSermon(db, { title: 'Sabbath' });
  });
  await fromMenu(page, 'Manna', 'Sermon details');
  await field(page, 'Speaker').fill('gu');
  await button(page, 'Guest speaker').click();
  await button(page, 'Date preached, Not set').click();
  await button(page, 'Previous year').click();
  await option(page, 'Sunday, January 4, 2026').click();
  await button(page, 'Save').click();
  await expect(row(page, 'Manna, Jan 4, 2026, Guest speaker')).toBeVisible();

  await button(page, 'Speaker').click();
  await option(page, 'Guest speaker').click();
  await expect(row(page, 'Sabbath')).toHaveCount(0);
  await button(page, 'Date').click();
  await option(page, '2026').click();
  await button(page, 'Show notes').click();
  await expect(page.getByRole('heading', { name: 'Matching notes 1' })).toBeVisible();

  const search = page.getByRole('searchbox', { name: 'Search notes' });
  await search.fill('Romans 8');
  await expect(shown(page, 'No notes match')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(row(page, 'More than conquerors')).toContainText('Heard at 1:30Romans 8:37');

  await search.fill('lighth');
  await expect(page.getByTestId('match')).toHaveText('lighthouse');
  await expectAccessible(page);
  await shown(page, 'Transcript at 25:00').click();
  await expect(tab(page, 'Transcript')).toHaveAttribute('aria-selected', 'true');
  await expect(shown(page, /^My grandfather kept a lighthouse\.$/)).toBeInViewport();

  await shown(page, /^My grandfather kept a lighthouse\.$/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(shown(page, 'Sentence 199.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await tab(page, 'Summary').click();
  await tab(page, 'Transcript').click();
  await expect(shown(page, 'Sentence 196.')).toBeInViewport();
});

test('a long Library keeps its place while a note is open', async ({ page }) => {
  await openLibrary(page, async (db) => {
    for (let week = 1; week <= 120; week++)
      await addSermon(db, { title: `Week ${week}`, madeAt: new Date(2024, 0, 7 * week) });
  });
  await row(page, 'Week 120').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(row(page, 'Week 1')).toBeInViewport({ ratio: 0.98, timeout: 200 });
  }).toPass({ intervals: [50] });

  await row(page, 'Week 3').click();
  await expect(field(page, 'Your notes')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Week 3')).toBeInViewport();
  expect(await page.getByTestId('listed-note').count()).toBeLessThan(60);
});

test('a note is shared offline and signed out, with only the chosen parts', async ({ page, context }) => {
  await openLibrary(page, async (db, seed) =>
    addSermon(db, {
      title: 'Living water',
      userText: 'Ask <b>Dad</b> to lunch',
      photos: [{ imageUri: await saveMedia(seed, 'photo', PHOTO) }],
      result: { summary: 'He meets her at noon.', prayer: 'Give us this water.' },
      cards: [{ front: 'Where?', back: 'Sychar', generated: true }],
    }),
  );
  await context.setOffline(true);
  await fromMenu(page, 'Living water', 'Share');
  await option(page, 'Prayer', 'checkbox').click();
  await expectAccessible(page);

  const { text } = await sharedBy(page, 'Share as text');
  expect(text).toBe(`Living water\nJan 10, 2027\n\nSUMMARY\n(${AI_DISCLAIMER})\n\nHe meets her at noon.`);
  await expect(page.getByRole('region', { name: 'Preview' })).toHaveText(text);

  await option(page, 'Anki').click();
  expect(await sharedBy(page, 'Export for Anki')).toEqual({
    name: 'Living water flashcards.txt',
    text: expect.stringContaining('\nWhere?\tSychar'),
  });

  await option(page, 'PDF').click();
  for (const part of ['My notes', 'Photos']) await option(page, part, 'checkbox').click();
  await button(page, 'Share as PDF').click();
  const printed = page.frameLocator('#printed-page');
  await expect(printed.getByText('Ask <b>Dad</b> to lunch')).toBeAttached();
  await expect(printed.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});
