import { fileURLToPath } from 'node:url';
import { seedBrowser } from '../../dev/scripts/seedBrowser';
import { makeTone } from '../support/audio';
import { addSermonNote, FULL_RESULT } from '../support/sermonNote';
import { button, expect, expectAccessible, field, openApp, shown, tab, test } from './support/app';

const verse = (page, number) => page.getByRole('checkbox', { name: `Verse ${number}.` });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const search = (page, typed) => page.getByRole('searchbox').fill(typed);

async function openBible(page) {
  await openApp(page);
  await tab(page, 'Bible').click();
}

async function read(page, reference) {
  await search(page, reference);
  await button(page, `Read ${reference}`).click();
}

test('check 8: in airplane mode, a search for “shepherd” finds Psalm 23:1', async ({ page, context }) => {
  await openApp(page);
  await context.setOffline(true);
  await tab(page, 'Bible').click();
  await expectAccessible(page);

  await search(page, 'shepherd');
  const psalm = button(page, /^Psalm 23:1,/);
  await expect(psalm.getByTestId('match')).toHaveText('shepherd');
  await expect(shown(page, '99 verses')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Sort in Bible order').click();
  await button(page, /^Genesis 46:32,/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await button(page, /^Revelation 7:17,/).count()).toBe(1);
  }).toPass({ intervals: [100] });

  await tab(page, 'New Testament').dispatchEvent('click');
  await expect(tab(page, 'New Testament')).toBeInViewport({ ratio: 0.98 });
  await tab(page, 'Book').click();
  await button(page, 'Hebrews').click();
  await expect(shown(page, '1 verse')).toBeVisible();
  await search(page, 'the Lord is my shepard');
  await expect(shown(page, /^Showing “the Lord is my shepherd”\. No verse has every word/)).toBeVisible();
  await button(page, 'Search the whole Bible').click();
  await expect(psalm).toContainText('KJV wording');
  await psalm.click();
  await expect(page.getByRole('heading', { name: 'A Psalm by David.' })).toBeInViewport();
  await expect(verse(page, 1)).toContainText('Yahweh is my shepherd:');
});

test('check 9: a yellow highlight outlasts a restart and is listed in Saved', async ({ page }) => {
  await openBible(page);
  await button(page, 'Genesis').click();
  await expect(button(page, 'Genesis 2')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Genesis 2').click();
  await verse(page, 1).hover();
  await page.mouse.down();
  await expect(verse(page, 1)).toBeChecked();
  await page.mouse.up();
  await radio(page, 'Highlight yellow').click();
  await expect(verse(page, 1)).toHaveAccessibleName(/Highlighted yellow/);

  await openBible(page);
  await button(page, 'Continue reading, Genesis 2').click();
  await expect(verse(page, 1)).toHaveCSS('background-color', 'rgba(247, 205, 40, 0.3)');
  await button(page, 'Translation: WEB').click();
  await radio(page, 'King James Version').click();
  await expect(verse(page, 1)).toHaveAccessibleName(/all the host of them\. Highlighted yellow/);
  await verse(page, 1).click();
  await expect(radio(page, 'Highlight yellow')).toBeChecked();
  await expectAccessible(page);

  // On a page this short, as with very large text, the sheet still leaves verses in reach.
  await page.setViewportSize({ ...page.viewportSize(), height: 360 });
  const sheetTop = async () => (await page.getByRole('dialog').boundingBox()).y / 360;
  await expect.poll(sheetTop).toBeCloseTo(0.45, 1);

  await button(page, 'Back').click();
  await tab(page, 'Saved').click();
  await expect(button(page, 'Genesis 2:1, Yellow highlight')).toContainText('Thus the heavens');
});

test('a range is copied, saved, annotated and highlighted, then managed in Saved', async ({ page }) => {
  await openBible(page);
  await read(page, 'Genesis 1:14–15');
  async function withBoth(action) {
    await verse(page, 14).click();
    await verse(page, 15).click();
    await action.click();
  }

  await withBoth(button(page, 'Save passage'));
  await field(page, 'Label (optional)').fill('Seasons');
  await button(page, 'Save').click();
  await withBoth(button(page, 'Add note'));
  await field(page, 'Your note').fill('Even the calendar is a gift');
  await button(page, 'Save').click();
  await withBoth(radio(page, 'Highlight green'));
  await expect(verse(page, 15)).toHaveAccessibleName(/Highlighted green\. Has a note\. Saved\./);
  await withBoth(button(page, 'Copy'));
  await expect(shown(page, 'Copied Genesis 1:14–15')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^God said, .* it was so\.\n— Genesis 1:14–15 \(WEB\)$/,
  );

  await button(page, 'Back').click();
  await tab(page, 'Saved').click();
  const rows = button(page, /^Genesis 1:14–15, /);
  await expect(rows).toHaveCount(3);
  await expectAccessible(page);

  await search(page, 'calendar');
  await expect(rows).toHaveCount(1);
  await button(page, /^Edit note/).click();
  await field(page, 'Your note').fill('The calendar is his idea');
  await button(page, 'Save').click();
  await expect(rows).toContainText('The calendar is his idea');
  await button(page, /^Delete note/).click();
  await expect(rows).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(rows).toContainText('The calendar is his idea');

  await tab(page, 'Highlights').click();
  await tab(page, 'Green').click();
  await button(page, /^Edit green highlight/).click();
  await radio(page, 'Highlight pink').click();
  await expect(shown(page, 'Nothing saved matches')).toBeVisible();
  await tab(page, 'Pink').click();
  await rows.click();
  await expect(verse(page, 14)).toBeInViewport();
});

test('the reader opens at any verse, crosses books, explains gaps and keeps its place', async ({ page }) => {
  await openBible(page);
  await read(page, 'Malachi 4');
  await button(page, 'Next chapter: Matthew 1').click();
  await expect(verse(page, 1)).toContainText('The book of the genealogy');
  await button(page, 'Previous chapter: Malachi 4').click();
  await button(page, 'Text size and paper').click();
  await radio(page, 'Largest').click();
  await radio(page, 'Warm').click();
  await button(page, 'Back').click();

  await read(page, 'Psalm 119:176');
  await expect(verse(page, 176)).toBeInViewport({ ratio: 0.98 });
  await button(page, 'Back').click();

  await read(page, 'Luke 15:20');
  await expect(verse(page, 21)).toBeInViewport();
  await button(page, 'Back').click();

  await read(page, 'Acts 8:37');
  await expect(verse(page, 37)).toContainText('Not printed here.');
  await button(page, 'Read in the KJV').click();
  await expect(verse(page, 37)).toContainText('If thou believest');
  await expect(verse(page, 37)).toBeInViewport();
  await expectAccessible(page);

  await verse(page, 37).hover();
  await page.mouse.wheel(0, (await verse(page, 37).boundingBox()).height + 40);
  await expect(verse(page, 37)).not.toBeInViewport();
  await button(page, 'Back').click();
  await button(page, 'Clear search').click();
  await expect(button(page, 'Continue reading, Acts 8:38')).toBeVisible();
  await openBible(page);
  await button(page, 'Continue reading, Acts 8:38').click();
  await expect(verse(page, 38)).toBeInViewport({ ratio: 0.98 });
});

test('a verse plays the moment it was preached, and the map leads to the sermon', async ({ page }) => {
  await seedBrowser(page, async (seed) => {
    const fields = { durationSec: 240, userText: '', paragraphTimes: [], result: FULL_RESULT };
    const { audioUri, durationSec } = await addSermonNote(seed, fields);
    makeTone(fileURLToPath(await seed.files.urlOf(audioUri)), durationSec, ['-ar', '8000']);
  });
  await openBible(page);

  await button(page, /^Sermon map/).click();
  await expect(shown(page, '1 of 66 books')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Psalms, 1 note').click();
  await expect(button(page, /^Through the valley/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Read Psalms').click();
  await button(page, 'Psalm 23').click();
  await expect(button(page, '1 sermon on this chapter')).toBeVisible();
  await expect(verse(page, 4)).toHaveAccessibleName(/In 1 sermon\.$/);
  await verse(page, 4).click();
  await button(page, /^Through the valley.*Psalm 23:4 heard at 2:10$/).click();

  await button(page, 'Pause').click();
  const place = Number(
    await page.getByRole('slider', { name: 'Place in the audio' }).getAttribute('aria-valuenow'),
  );
  expect(place).toBeGreaterThanOrEqual(130);
  expect(place).toBeLessThan(170);
  await expect(button(page, 'Compare')).toBeHidden();
});
