import { UserError } from '../../../core/userError';

const NO_MATCH = 'That email and password don’t match. Check them and try again.';
const NO_CONNECTION = 'There’s no connection to the account service. Check your internet and try again.';
const WEAK_PASSWORD =
  'That password is too easy to guess. Make it longer, and mix letters, numbers and symbols.';
const SWITCHED_OFF = 'Accounts are switched off for this service at the moment.';
const TOO_MANY = 'There have been too many tries. Wait a few minutes, then try again.';

const PLAIN_WORDS: Record<string, string> = {
  'auth/admin-restricted-operation': SWITCHED_OFF,
  'auth/email-already-in-use': 'That email already has an account. Sign in instead, or reset its password.',
  'auth/invalid-credential': NO_MATCH,
  'auth/invalid-email': 'That doesn’t look like an email address.',
  'auth/network-request-failed': NO_CONNECTION,
  'auth/operation-not-allowed': SWITCHED_OFF,
  'auth/password-does-not-meet-requirements': WEAK_PASSWORD,
  'auth/quota-exceeded': TOO_MANY,
  'auth/requires-recent-login': 'For your safety, sign out and in again first.',
  'auth/timeout': NO_CONNECTION,
  'auth/too-many-requests': TOO_MANY,
  'auth/user-disabled': 'This account has been switched off. Your notes on this phone are not affected.',
  'auth/user-not-found': NO_MATCH,
  'auth/weak-password': WEAK_PASSWORD,
  'auth/wrong-password': NO_MATCH,
};

export const codeOf = (error: unknown): string => (error as { code?: string }).code ?? '';

export function throwInPlainWords(cause: unknown): never {
  if (cause instanceof UserError) throw cause;
  throw new UserError(PLAIN_WORDS[codeOf(cause)] ?? 'The account service had a problem. Please try again.', {
    cause,
  });
}
