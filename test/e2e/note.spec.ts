import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { seedBrowser } from '../../dev/scripts/seedBrowser';
import { makeTone } from '../support/audio';
import { addSermonNote, FULL_RESULT } from '../support/sermonNote';
import { button, expect, expectAccessible, field, openApp, shown, tab, test } from './support/app';

const seekBar = (page) => page.getByRole('slider', { name: 'Place in the audio' });
const position = async (page) => Number(await seekBar(page).getAttribute('aria-valuenow'));

/** The sound itself has moved on from there, since only the player's reports advance the bar. */
async function expectPlayingFrom(page, seconds) {
  await expect.poll(async () => Math.ceil(((await position(page)) - seconds) / 30)).toBe(1);
  await expect(button(page, 'Pause')).toBeVisible();
}

async function openNote(page, title = /^Through the valley/) {
  await openApp(page);
  await page.getByRole('button', { name: title }).click();
}

async function openSermon(page, fields?) {
  await seedBrowser(page, async (seed) => {
    const { audioUri, durationSec } = await addSermonNote(seed, fields);
    makeTone(fileURLToPath(await seed.files.urlOf(audioUri)), durationSec, ['-ar', '8000']);
  });
  await openNote(page);
}

test('paragraphs and marks play their moments, through edits and a restart', async ({ page }) => {
  await openSermon(page);
  await expect(button(page, 'Psalm 23:4')).toContainText('Even though I walk');
  await expectAccessible(page);

  await shown(page, 'Call Mom this week').click();
  await expectPlayingFrom(page, 475);
  await button(page, 'Play mark at 5:01').click();
  await expectPlayingFrom(page, 296);
  await button(page, 'Pause').click();
  await expect(button(page, 'Play')).toBeVisible();

  await seekBar(page).click({ position: { x: 1, y: 24 } });
  await expect(seekBar(page)).toHaveAttribute('aria-valuenow', '0');
  await button(page, 'Forward 15 seconds').click();
  await expect(seekBar(page)).toHaveAttribute('aria-valuenow', '15');
  await button(page, 'Mark this moment').click();

  await button(page, 'Edit notes').click();
  await field(page, 'Your notes').fill(
    'Call Mom this week\nA guide, never a map\nThe valley is on the route, Psalm 23:4',
  );
  await button(page, 'Done').click();
  await expect(button(page, 'Edit notes')).toBeVisible();

  await openNote(page);
  await expect(page.getByRole('button', { name: /^Play from/ })).toHaveText(['8:00', '0:22', '2:13']);
  await expect(button(page, 'Play mark at 0:15')).toBeVisible();
  await expect(seekBar(page)).toHaveAttribute('aria-valuenow', '15');
});

test('an organized note can be checked against the audio and the Bible, and corrected', async ({ page }) => {
  await openSermon(page, { result: FULL_RESULT });
  await expect(shown(page, FULL_RESULT.summary)).toBeInViewport();
  await expect(shown(page, 'Made by Scripted writer')).toBeVisible();

  await button(page, 'Hear it').last().click();
  await expectPlayingFrom(page, 410);
  await button(page, 'Pause').click();
  await tab(page, 'Transcript').click();
  await expect(shown(page, `(${Math.floor((await position(page)) / 5)})`)).toBeInViewport();
  await expectAccessible(page);

  await seekBar(page).click({ position: { x: 1, y: 24 } });
  await expect(page.getByRole('tabpanel').getByText('A guide, not a map')).toBeVisible();
  await button(page, 'Play from 0:10').click();
  await expectPlayingFrom(page, 10);

  await tab(page, 'Scripture').click();
  await expect(button(page, 'Read Psalm 23:4')).toContainText(/Heard at 2:10.*Even though I walk/);
  await expect(button(page, 'Read John 10:11')).toContainText(/Suggested.*the good shepherd/);

  await tab(page, 'Summary').click();
  await button(page, 'Correct').click();
  await button(page, 'Correct takeaway 2').click();
  await field(page, 'Text').fill('The valley is on the route.');
  await button(page, 'Save').click();
  await expect(shown(page, 'Corrected by you')).toBeVisible();
  await expect(page.getByRole('tabpanel')).toContainText('The valley is on the route.');
});

/** A large JPEG whose Exif block names a place. */
function taggedPhoto(place) {
  const jpeg = execFileSync(
    'ffmpeg',
    '-v error -f lavfi -i color=navy:s=3000x600 -frames:v 1 -f mjpeg -'.split(' '),
  );
  const exif = Buffer.from(`Exif\0\0MM\0*\0\0\0\b\0\0\0\0\0\0${place}`, 'latin1');
  const buffer = Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.of(0xff, 0xe1, 0, exif.length + 2),
    exif,
    jpeg.subarray(2),
  ]);
  return { name: 'slide.jpg', mimeType: 'image/jpeg', buffer };
}

async function pickPhoto(page, file) {
  await button(page, 'Add photo').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose from gallery').click(),
  ]);
  await chooser.setFiles(file);
}

test('a written note keeps its last keystroke and its photos, and vanishes if left empty', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Write').click();
  await expect(field(page, 'Your notes')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Write').click();
  await field(page, 'Your notes').pressSequentially('See jn 3:16');
  await expect(button(page, 'John 3:16')).toContainText('For God so loved');
  await page.keyboard.type(' again');
  await button(page, 'Back').click();

  const rows = page.getByRole('button', { name: /^Notes, / });
  await expect(rows).toHaveCount(1);
  await rows.click();
  await expect(field(page, 'Your notes')).toHaveValue('See jn 3:16 again');

  await pickPhoto(page, taggedPhoto('51.5138N 0.0984W'));
  await button(page, 'Photo 1 of 1').click();
  const picture = page.getByRole('img', { name: 'Photo', exact: true });
  await expect(picture).toHaveJSProperty('naturalWidth', 2048);
  const stored = await picture.evaluate(async (image) => (await fetch(image.src)).text());
  expect(stored).toContain('JFIF');
  expect(stored).not.toMatch(/Exif|51\.5138N/);
  await expectAccessible(page);
  await button(page, 'Zoom in or out').click();
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(900);

  await button(page, 'Remove photo').click();
  await button(page, 'Remove').click();
  await pickPhoto(page, { name: 'torn.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') });
  await expect(shown(page, 'That picture couldn’t be read')).toBeVisible();
  await expect(button(page, 'Photo 1 of 1')).toBeHidden();
});

test('a long note folds while recording, and is whole after Stop', async ({ page }) => {
  const notes = Array.from({ length: 170 }, (_, point) => `Point ${point} is worth keeping\n`).join('');
  await openApp(page);
  await button(page, 'Record a sermon').click();
  await button(page, 'Start recording').click();
  await field(page, 'Your notes').fill(notes);
  await button(page, 'Show earlier notes').click();
  await expect(field(page, 'Your notes')).toHaveValue(notes);

  await field(page, 'Your notes').press('Control+End');
  await page.keyboard.type('Rom 8:28\n');
  await expect(button(page, 'Romans 8:28')).toBeVisible();
  await expect(field(page, 'Your notes')).not.toHaveValue(/Point 0 /);
  await expect(page.getByRole('timer')).not.toHaveText(/^0:0[01]$/);
  await page.keyboard.type('Amen');

  await button(page, 'Romans 8:28').click();
  await button(page, 'Read Romans 8:28').click();
  await button(page, 'Recording. Back to the recording').click();
  await button(page, 'Stop').click();
  await button(page, 'Edit notes').click();
  await expect(field(page, 'Your notes')).toHaveValue(`${notes}Rom 8:28\nAmen`);
});
