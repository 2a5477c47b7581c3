import { makeSpeech } from '../support/audio';
import { expectResult, signUp } from './support/account';
import { button, expect, expectAccessible, field, openApp, shown, tab, test } from './support/app';

const SERMON = `The good shepherd knows every one of his sheep by name, and he will never leave them alone.
  We can trust the love of God in the morning, and we can trust the love of God in the night.
  So this week, be kind to your neighbor, and give thanks for everything that you have.`;

const wordsOf = (text) => text.toLowerCase().match(/[a-z]{4,}/g);
const shareFoundIn = (text, words) =>
  words.filter((word) => wordsOf(text).includes(word)).length / words.length;

test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  microphone: ({}, provide, testInfo) =>
    provide(makeSpeech(testInfo.outputPath('sermon.wav'), SERMON, ['-af', 'apad=pad_dur=120'])),
});

test('a sermon is recorded, processed into a note of its own words, and still there after a restart', async ({
  page,
}) => {
  test.slow();
  await openApp(page);
  await button(page, 'Record a sermon').click();
  await button(page, 'Start recording').click();
  await field(page, 'Your notes').fill('grace for Monday');
  await expect(shown(page, /^0:[2-5]\d$/).first()).toBeVisible({ timeout: 60_000 });
  await button(page, 'Stop').click();

  await button(page, 'Process with AI').click();
  await expect(shown(page, 'The whole recording')).toBeVisible();
  await expect(shown(page, 'only content that you have permission')).toBeVisible();
  await signUp(page);
  await expect(shown(page, 'It will be processed by')).toBeVisible();
  await page.getByRole('switch', { name: 'Send only a part' }).click();
  await expectAccessible(page);
  await button(page, 'Send').click();

  await expectResult(page);
  const panel = page.getByRole('tabpanel');
  expect(shareFoundIn(await panel.innerText(), wordsOf(SERMON))).toBeGreaterThan(0.2);
  await tab(page, 'Transcript').click();
  const timestamp = panel.getByRole('button', { name: /^Play from / }).last();
  await expect(timestamp).toBeVisible();
  await expect.poll(async () => shareFoundIn(await panel.innerText(), wordsOf(SERMON))).toBeGreaterThan(0.6);

  const atSec = Number((await timestamp.getAttribute('aria-label')).split(':').at(-1));
  const place = async () =>
    Number(await page.getByRole('slider', { name: 'Place in the audio' }).getAttribute('aria-valuenow'));
  expect([await place(), atSec > 2]).toEqual([0, true]);
  // The first place that the player shows tells a seek from playing up to it.
  const firstMove = page.waitForFunction(() =>
    Number(document.querySelector('[aria-label="Place in the audio"]').ariaValueNow),
  );
  await timestamp.click();
  expect(await (await firstMove).jsonValue()).toBeGreaterThanOrEqual(atSec);

  await openApp(page);
  await page.getByRole('button', { name: /, Ready/ }).click();
  await expect(shown(page, 'grace for Monday').last()).toBeVisible();
  await expect(tab(page, 'Transcript')).toBeVisible();
  await button(page, 'Process again').click();
  await expect(button(page, 'Send')).toBeEnabled();
});
