import { button, doubleTap, expect, expectAccessible, field, openApp, shown, test } from './support/app';

const homeCard = (page) => page.getByRole('button', { name: /^Today’s reflection/ });
const figure = (page, name) => page.getByRole('group', { name, exact: true });

async function openOnDay(page, day) {
  await page.clock.setSystemTime(new Date(2027, 5, day, 9));
  await openApp(page);
}

async function completeDay(page, journal = '') {
  await homeCard(page).click();
  for (const step of ['Teaching', 'Prayer']) {
    await button(page, 'Next').click();
    await expect(page.getByRole('heading', { name: step })).toBeVisible();
  }
  await field(page, 'Journal (optional)').fill(journal);
  await button(page, 'Complete day').click();
  await expect(page.getByRole('heading', { name: 'Day complete' })).toBeVisible();
}

test('check 10: a reflection left at Teaching resumes there, and only Prayer offers Complete', async ({
  page,
}) => {
  await openOnDay(page, 1);
  await homeCard(page).click();
  await expect(shown(page, 'In the beginning, God created').last()).toBeVisible();
  await expect(button(page, 'Complete day')).toBeHidden();
  await doubleTap(button(page, 'Next'), () => expect(button(page, 'Previous step')).toBeVisible());
  await button(page, 'Back').click();
  await expect(homeCard(page)).toContainText('Step 2 of 3: Teaching');

  await openApp(page);
  await homeCard(page).click();
  await expect(page.getByRole('heading', { name: 'Teaching' })).toBeVisible();
  await expect(button(page, 'Complete day')).toBeHidden();

  await button(page, 'Next').click();
  await expect(button(page, 'Complete day')).toBeEnabled();
  await field(page, 'Journal (optional)').fill('Light for the unformed corner');
  await expect(shown(page, 'Saved on this phone.')).toBeVisible();
  await expectAccessible(page);

  await openApp(page);
  await expect(button(page, '0-day streak')).toBeVisible();
  await homeCard(page).click();
  await expect(field(page, 'Journal (optional)')).toHaveValue('Light for the unformed corner');
});

test('check 11: with days 1, 2 and 4 completed, the streak on day 4 is 1', async ({ page }) => {
  await openOnDay(page, 1);
  await completeDay(page);
  await openOnDay(page, 2);
  await completeDay(page, 'Tiny and treasured');
  await expect(figure(page, 'Day streak: 2')).toBeVisible();

  await openOnDay(page, 4);
  await expect(button(page, '0-day streak')).toBeVisible();
  await completeDay(page);
  await expect(figure(page, 'Day streak: 1')).toBeVisible();
  await expect(figure(page, 'Days completed: 3')).toBeVisible();

  await openApp(page);
  await expect(homeCard(page)).toContainText('Day complete');
  await button(page, '1-day streak').click();
  const secondDay = button(page, 'Wednesday, June 2, completed, with journal');
  await expect(secondDay).toBeVisible();
  await expectAccessible(page);
  await page.setViewportSize({ width: 320, height: 693 });
  await expect(shown(page, /^Wed$/)).toHaveCount(5);
  await expectAccessible(page);
  await secondDay.click();
  await expect(page.getByRole('heading', { name: 'Psalm 8:3–6' })).toBeVisible();
  await expect(field(page, 'Journal (optional)')).toHaveValue('Tiny and treasured');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await doubleTap(button(page, 'Previous month'), () => expect(shown(page, 'May 2027')).toBeVisible());
  await expect(shown(page, 'April 2027')).toBeVisible();
});

test('left open past midnight, Home moves on to the new day and keeps the streak', async ({ page }) => {
  await openOnDay(page, 1);
  await completeDay(page);
  await button(page, 'Done').click();
  await expect(homeCard(page)).toContainText('Day complete');

  await page.clock.fastForward('15:00:00');
  await expect(homeCard(page)).toContainText('Psalm 8:3–6');
  await expect(homeCard(page)).toContainText('Not started');
  await expect(button(page, '1-day streak')).toBeVisible();
});
