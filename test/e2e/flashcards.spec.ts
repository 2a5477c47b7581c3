import { makeSpeech } from '../support/audio';
import { expectResult, signUp } from './support/account';
import { button, expect, expectAccessible, field, openApp, shown, tab, test } from './support/app';

const SERMON = `The good shepherd knows every one of his sheep by name, and he will never leave them alone.
  We can trust the love of God in the morning, and we can trust the love of God in the night.
  Now please open your Bible to John chapter three, verse sixteen.
  Listen again to the gospel of John, chapter three, verse sixteen.
  The father gave his only son because he loves the people of this world.`;

const named = (page, name) => page.getByRole('button', { name });
const reviewRow = (page) => named(page, /^Review flashcards/);

async function selectJohn316(page) {
  await tab(page, 'Bible').click();
  await page.getByRole('searchbox').fill('John 3:16');
  await button(page, 'Read John 3:16').click();
  const verse = page.getByRole('checkbox', { name: /^Verse 16\./ });
  // The reader scrolls to the verse as it opens, and a scroll cancels a press.
  await expect(async () => {
    if (!(await verse.isChecked())) await verse.click();
    await expect(verse).toBeChecked({ timeout: 5000 });
  }).toPass();
}

test('a verse becomes a card with no account, to review, edit and delete', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2027, 5, 1, 9));
  await openApp(page);
  await selectJohn316(page);
  await button(page, 'Make flashcard').click();
  await button(page, 'Back').click();
  await tab(page, 'Home').click();

  await button(page, 'Review flashcards, 1 card due').click();
  await expect(button(page, 'Again')).toBeDisabled();
  await button(page, 'Front: John 3:16 (WEB)').click();
  await expect(named(page, /^Back: For God so loved the world/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Good').dblclick();
  await expect(page.getByRole('group', { name: 'Good: 1' })).toBeVisible();
  await button(page, 'Undo last answer').click();
  await button(page, 'Again').click();
  await expect(page.getByRole('group', { name: 'Again: 1' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Try 1 card again').click();
  await named(page, /^Front: /).click();
  await button(page, 'Good').click();
  await button(page, 'Done').click();
  await expect(reviewRow(page)).toContainText('Next card tomorrow');

  await button(page, 'Verse cards').click();
  await named(page, /^Edit card: /).click();
  await field(page, 'Front').fill(' ');
  await button(page, 'Save card').click();
  await expect(shown(page, 'Write a question or a cue.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Front').fill('How much does God love?');
  await button(page, 'Back').click();
  await expect(shown(page, 'Discard your changes?')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Save card').click();
  await expect(shown(page, 'Due tomorrow · 2 reviews')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Edit card: How much does God love?').click();
  await button(page, 'Delete card').click();
  await expect(shown(page, 'No verse cards')).toBeVisible();
});

test('a processed sermon leaves cards due days later, and a verse that plays the moment it was preached', async ({
  page,
}, testInfo) => {
  test.slow();
  await openApp(page);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import').first().click();
  await (
    await chooser
  ).setFiles(makeSpeech(testInfo.outputPath('Shepherd.m4a'), SERMON, ['-af', 'apad=pad_dur=30']));
  await button(page, 'Process with AI').click();
  await signUp(page);
  await button(page, 'Send').click();
  await expectResult(page);

  await tab(page, 'Flashcards').click();
  const review = named(page, /^Review \d+ cards?$/);
  const cards = Number((await review.innerText()).match(/\d+/));
  await review.click();
  for (let card = 0; card < cards; card++) {
    await named(page, /^Front: /).click();
    await button(page, 'Hear it').click();
    await expect(button(page, 'Stop listening')).toBeVisible();
    await button(page, 'Good').click();
  }
  await expect(page.getByRole('group', { name: `Good: ${cards}` })).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await expect(reviewRow(page)).toContainText('Next card');

  await page.clock.setSystemTime(Date.now() + 3 * 86_400_000);
  await openApp(page);
  await expect(reviewRow(page)).toContainText(new RegExp(`${cards} cards? due`));

  await selectJohn316(page);
  const sermon = named(page, /John 3:16 heard at 0:\d\d$/);
  const heardAtSec = Number((await sermon.getAttribute('aria-label')).split(':').at(-1));
  expect(heardAtSec).toBeGreaterThan(3);
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.playedFromSec ??= this.currentTime;
      return play.call(this);
    };
  });
  await sermon.click();
  await expect(button(page, 'Pause')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Math.floor(window.playedFromSec))).toBe(heardAtSec);
});
