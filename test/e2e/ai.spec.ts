import { insertNote } from '../../app/db/notes';
import { AI_DISCLAIMER } from '../../core/jobs/result';
import { seedBrowser } from '../../dev/scripts/seedBrowser';
import { expectResult, signUp } from './support/account';
import { button, expect, expectAccessible, openApp, shown, tab, test } from './support/app';

const rowWithStatus = (page, status) =>
  page.getByRole('button', { name: new RegExp(`, Question, ${status}`) });

/** Leaves the confirmation of a draft in front, signed in. */
async function openConfirmation(page) {
  const question = 'What does Psalm 23 say about the shepherd?';
  await seedBrowser(page, ({ library }) =>
    insertNote(library.db, { title: question, source: 'question', question }, new Date()),
  );
  await openApp(page);
  await rowWithStatus(page, 'Draft').click();
  await button(page, 'Process with AI').click();
  await signUp(page);
}

test('check 4: a result with only a summary makes a ready note with one tab, under the disclaimer', async ({
  page,
}) => {
  await page.route('**/getJob', async (route) => {
    const response = await route.fetch({ timeout: 0 });
    const reply = await response.json();
    await route.fulfill({
      response,
      json: reply.result ? { ...reply, result: { summary: 'God provides.' } } : reply,
    });
  });
  await openConfirmation(page);
  await button(page, 'Send').click();

  await expectResult(page);
  await expect(tab(page, 'Summary')).toBeVisible();
  await expect(page.getByRole('tabpanel')).toContainText('God provides.');
  await expect(page.getByRole('tabpanel')).toContainText(AI_DISCLAIMER);
  await expect(tab(page, 'Flashcards')).toBeHidden();
  await button(page, 'Back').click();
  await expect(rowWithStatus(page, 'Ready')).toBeVisible();
});

test('check 5: a note confirmed offline is queued, and sends by itself on reconnecting', async ({
  page,
  context,
}) => {
  await openConfirmation(page);
  await context.setOffline(true);
  await button(page, 'Send').click();
  await expect(shown(page, 'Waiting for a connection')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(rowWithStatus(page, 'Queued')).toBeVisible();

  await context.setOffline(false);
  await expect(rowWithStatus(page, 'Ready')).toBeVisible({ timeout: 120_000 });
});
