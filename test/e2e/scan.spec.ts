import { signUpAndSend } from './support/account';
import { button, expect, expectAccessible, field, openApp, shown, tab, test } from './support/app';
import { printPage, scanPicture, scanText } from './support/scan';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

const storedPictures = (page) =>
  page.evaluate(async () => {
    const entries = [await navigator.storage.getDirectory()];
    for (const entry of entries)
      if (entry.kind === 'directory') for await (const child of entry.values()) entries.push(child);
    return entries.map(({ name }) => name).filter((name) => name.endsWith('.jpg'));
  });

test('check 6: a scanned verse is reviewed, and its study is requested without the picture', async ({
  page,
}) => {
  await openApp(page);
  const sent = [];
  page.context().on('request', (request) => request.postDataBuffer() && sent.push(request));
  await scanText(page, 'John 3:16 For God so loved…');

  await expect(shown(page, 'JHN 3:16–16')).toBeVisible();
  await expect(shown(page, /For God so loved the world, that he gave/)).toBeVisible();
  await expect(shown(page, 'Unsure — please check')).toBeHidden();
  expect(await storedPictures(page)).toEqual([]);

  await button(page, 'Confirm').click();
  await expect(button(page, 'Request study')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Request study').click();
  await signUpAndSend(page);
  await expect(tab(page, 'Summary')).toBeVisible({ timeout: 90_000 });

  expect(sent.find((request) => request.url().includes('startJob')).postDataJSON()).toMatchObject({
    kind: 'passage',
    ref: { book: 'JHN', chapter: 3, verseStart: 16, verseEnd: 16 },
    text: expect.stringContaining('For God so loved the world'),
  });
  for (const request of sent) {
    expect(request.postDataBuffer().length).toBeLessThan(4000);
    expect(request.postData()).not.toMatch(/JFIF|\/9j\/|data:image|blob:|\.jpg/);
  }
  await button(page, 'Back').click();
  await expect(tab(page, 'Home')).toBeVisible();
});

test('check 7: a verse that does not exist shows an error and disables Confirm', async ({ page }) => {
  await openApp(page);
  await scanText(page, 'John 3:16 For God so loved…');
  await field(page, 'Verse').fill('99');
  await expect(page.getByRole('alert')).toContainText('John 3 has verses 1 to 36.');
  await expect(button(page, 'Confirm')).toBeDisabled();
  await expectAccessible(page);

  await field(page, 'Verse').fill('14');
  await expect(heading(page, 'John 3:14–16')).toBeVisible();
  await expect(button(page, 'Confirm')).toBeEnabled();
});

test('two columns are read in order, rivals are offered, and a blank page leads to manual entry', async ({
  page,
}) => {
  await openApp(page);
  await scanText(
    page,
    'A man there named Zacchaeus,\na chief tax collector, was wealthy.\nHe was trying to see who Jesus\nwas, but being short he could not',
    'because of the crowd. So he ran\nahead and climbed a sycamore\ntree to see him, since he was\ngoing to pass that way.',
  );
  await expect(heading(page, 'Luke 19:2–4')).toBeVisible();
  await expect(shown(page, /he could not because of the crowd/)).toBeVisible();
  await button(page, 'Back').click();

  await scanPicture(
    page,
    await printPage(page, 'For where your treasure is, there your heart will be also.'),
  );
  await expect(shown(page, 'Unsure — please check')).toBeVisible();
  await page.getByRole('radio', { name: 'Luke 12:34' }).click();
  await expect(field(page, 'Chapter')).toHaveValue('12');
  await button(page, 'Back').click();
  await expect(button(page, 'Confirm')).toBeHidden();
  await expectAccessible(page);

  await scanPicture(page, await printPage(page, ''));
  await expect(shown(page, /No text was recognized/)).toBeVisible();
  await expect(button(page, 'Confirm')).toBeDisabled();
  await button(page, 'Choose a book').click();
  await button(page, 'Ruth').click();
  await field(page, 'Chapter').fill('1');
  await field(page, 'Verse').fill('16');
  await button(page, 'Save passage').click();
  await expect(button(page, 'Passage saved')).toBeVisible();
  await button(page, 'Open in Bible').click();
  await expect(shown(page, /Where you die, I will die/)).toBeVisible();
});
