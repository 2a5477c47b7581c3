import { randomUUID } from 'node:crypto';
import { button, expect, field } from './app';

/** From any screen that shows "Sign in" (Settings, or the confirmation), makes a new account and comes back. */
export async function signUp(page) {
  const account = { email: `${randomUUID().slice(0, 13)}@example.com`, password: randomUUID() };
  await button(page, 'Sign in').click();
  await button(page, 'Create an account').click();
  await field(page, 'Email').fill(account.email);
  await field(page, 'Password').fill(account.password);
  await button(page, 'Create account').click();
  await expect(field(page, 'Password')).toBeHidden({ timeout: 60_000 });
  return account;
}

/** From the confirmation while signed out: makes an account and sends. The note is then in front. */
export async function signUpAndSend(page) {
  const account = await signUp(page);
  await button(page, 'Send').click();
  await expect(button(page, 'Send')).toBeHidden();
  return account;
}

/** The dev server transcribes for real, which takes a while on a busy machine. */
export const expectResult = (page) => expect(page.getByRole('tabpanel')).toBeVisible({ timeout: 150_000 });
