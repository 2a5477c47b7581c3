import { EMULATORS, PROJECT_ID } from '../../dev/addresses';
import { signUp } from './support/account';
import { button, expect, expectAccessible, field, openApp, shown, test } from './support/app';

/** Opens the link of the last mail of that kind which the Auth emulator would have sent. */
async function openMailedLink(email, kind, newPassword = '') {
  const { host, port } = EMULATORS.auth;
  const { oobCodes } = await (
    await fetch(`http://${host}:${port}/emulator/v1/projects/${PROJECT_ID}/oobCodes`)
  ).json();
  const link = new URL(
    oobCodes.findLast((mail) => mail.email === email && mail.requestType === kind).oobLink,
  );
  link.searchParams.set('newPassword', newPassword);
  expect((await fetch(link)).ok).toBe(true);
}

test('an account is made, verified, kept across a restart, recovered and deleted', async ({ page }) => {
  await openApp(page);
  await button(page, 'Settings').click();
  const { email, password } = await signUp(page);
  await expect(shown(page, 'Email not verified')).toBeVisible();
  await expect(shown(page, /of audio and \d+ requests left\.$/)).toBeVisible();

  await openMailedLink(email, 'VERIFY_EMAIL');
  await openApp(page);
  await button(page, 'Settings').click();
  await expect(shown(page, 'Email verified')).toBeVisible();
  await expect(shown(page, 'Renews on')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Sign out').click();
  await button(page, 'Sign in').click();
  await button(page, 'Create an account').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();
  await field(page, 'Password').fill(password);
  await button(page, 'Create account').click();
  await expect(shown(page, 'That email already has an account.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'I already have an account').click();
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send reset link').click();
  await expect(shown(page, 'a link is on its way')).toBeVisible();
  await expectAccessible(page);
  const newPassword = `new ${password}`;
  await openMailedLink(email, 'PASSWORD_RESET', newPassword);
  await button(page, 'Back to sign in').click();
  await button(page, 'Sign in').click();
  await expect(shown(page, 'That email and password don’t match.')).toBeVisible();
  await field(page, 'Password').fill(newPassword);
  await field(page, 'Password').press('Enter');

  await button(page, 'Delete account').click();
  const dialog = page.getByRole('dialog');
  await field(dialog, 'Password').fill(newPassword);
  await button(dialog, 'Delete account').click();
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(newPassword);
  await field(page, 'Password').press('Enter');
  await expect(shown(page, 'That email and password don’t match.')).toBeVisible();
});
