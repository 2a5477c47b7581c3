import type { Auth as FirebaseAuth, User as FirebaseUser } from 'firebase/auth';
import { ServiceError, SIGNED_OUT } from '../../ports/aiService';
import { codeOf } from './authErrors';

const SESSION_ENDED = [
  'auth/invalid-refresh-token',
  'auth/invalid-user-token',
  'auth/user-disabled',
  'auth/user-not-found',
  'auth/user-token-expired',
];

/** Runs `work` only if `uid` is the account that is signed in. */
export async function asAccount<T>(
  auth: FirebaseAuth,
  uid: string,
  work: (user: FirebaseUser) => Promise<T>,
): Promise<T> {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (user?.uid !== uid) throw new ServiceError(SIGNED_OUT);
  try {
    return await work(user);
  } catch (error) {
    throw SESSION_ENDED.includes(codeOf(error)) ? new ServiceError(SIGNED_OUT) : error;
  }
}
