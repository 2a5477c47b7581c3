import { truncateSync } from 'node:fs';
import { makeTone } from '../support/audio';
import { button, expect, expectAccessible, field, openApp, shown, tab, test } from './support/app';

const secondsIn = (time) => time.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
const timerSec = async (page) => secondsIn(await page.getByRole('timer').textContent());

const recordUntil = (page, seconds) =>
  expect.poll(() => timerSec(page), { intervals: [100], timeout: 60_000 }).toBeGreaterThanOrEqual(seconds);

const playerSec = async (page, which) =>
  Number(await page.getByRole('slider', { name: 'Place in the audio' }).getAttribute(`aria-value${which}`));

/** Notes how far the browser has really played, whatever the screen says. */
const followPlayback = (page) =>
  page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.playing = this;
      return play.call(this);
    };
  });

const played = (page) =>
  page.evaluate(() => {
    const { played: ranges, duration } = window.playing ?? {};
    return ranges?.length
      ? { from: ranges.start(0), to: ranges.end(ranges.length - 1), duration }
      : { to: 0 };
  });

async function startRecording(page) {
  await button(page, 'Record a sermon').click();
  await expect(shown(page, /Record only when you have permission/)).toBeVisible();
  await button(page, 'Start recording').click();
  await expect(button(page, 'Stop')).toBeEnabled();
}

async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, buttonName).first().click(),
  ]);
  await chooser.setFiles(file);
}

test('check 2: recording 30 s while typing "grace" gives a draft with that text and playable audio', async ({
  page,
}) => {
  await openApp(page);
  await followPlayback(page);
  await startRecording(page);
  await field(page, 'Your notes').pressSequentially('grace');
  await recordUntil(page, 30);
  await button(page, 'Stop').click();

  await button(page, 'Play').click();
  await expect(shown(page, 'grace')).toBeVisible();
  expect(await playerSec(page, 'max')).toBeCloseTo(30, -1);
  await expect.poll(async () => (await played(page)).to).toBeGreaterThan(1);
  expect((await played(page)).duration).toBeCloseTo(30, -1);

  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^Sermon on .*Draft/ })).toBeVisible();
});

test('a recording goes on behind the Bible, and its audio seeks to a mark made after a pause', async ({
  page,
}) => {
  await openApp(page);
  await followPlayback(page);
  await startRecording(page);
  await page.waitForFunction(() => document.querySelector('[role=meter]').ariaValueNow > 0);

  await button(page, 'Back').click();
  await tab(page, 'Bible').click();
  await button(page, 'Recording. Back to the recording').click();
  await recordUntil(page, 2);
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await expectAccessible(page);

  const pausedSec = await timerSec(page);
  await button(page, 'Resume').click();
  await recordUntil(page, pausedSec + 8);
  await button(page, 'Mark').click();
  const markedSec = secondsIn((await shown(page, /^Marked /).textContent()).replace('Marked ', ''));
  await button(page, 'Stop').click();

  await page.getByRole('button', { name: /^Play mark at/ }).click();
  await expect.poll(async () => (await played(page)).to).toBeGreaterThan(pausedSec + 1);
  const { from, duration } = await played(page);
  expect(from).toBeGreaterThan(pausedSec + 1);
  expect(from).toBeLessThan(markedSec);
  expect(Math.abs(duration - (await playerSec(page, 'max')))).toBeLessThan(1.1);
});

test('a recording whose page is killed comes back with its audio and text', async ({ page, context }) => {
  await openApp(page);
  await startRecording(page);
  await field(page, 'Your notes').pressSequentially('mercy triumphs');
  await recordUntil(page, (await timerSec(page)) + 4);
  const killedSec = await timerSec(page);
  const reopened = await context.newPage();
  const session = await context.newCDPSession(page);
  await Promise.all([page.waitForEvent('crash'), void session.send('Page.crash').catch(() => {})]);
  await page.close();

  await openApp(reopened);
  await followPlayback(reopened);
  await reopened.getByRole('button', { name: /^Sermon on/ }).click();
  await expect(shown(reopened, /The app was closed while recording/)).toBeVisible();
  await expect(shown(reopened, 'mercy triumphs')).toBeVisible();
  await button(reopened, 'Play').click();
  await expect.poll(async () => (await played(reopened)).duration).toBeGreaterThanOrEqual(killedSec - 2);
});

test('check 3: importing a 250 MB mp3 gives a size error and no note', async ({ page }, testInfo) => {
  const tooLarge = makeTone(testInfo.outputPath('conference.mp3'), 2);
  truncateSync(tooLarge, 250 * 2 ** 20);
  await openApp(page);
  await chooseFile(page, 'Import', tooLarge);

  await expect(shown(page, 'This file is too large: it is 250 MB, and the limit is 200 MB.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(shown(page, 'No notes yet')).toBeVisible();

  await followPlayback(page);
  await chooseFile(page, 'Import', makeTone(testInfo.outputPath('Evening service.aac'), 6));
  await button(page, 'Play').click();
  await expect.poll(async () => (await played(page)).duration).toBeCloseTo(6, 0);
});
