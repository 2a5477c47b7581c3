import {
  type Auth as FirebaseAuth,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  type User as FirebaseUser,
} from 'firebase/auth';
import type { Account, Auth } from '../../ports/auth';
import { codeOf, throwInPlainWords } from './authErrors';
import { asAccount } from './session';

const accountOf = ({ user }: { user: FirebaseUser }): Account => ({
  uid: user.uid,
  email: user.email!,
  emailVerified: user.emailVerified,
});

async function reloadAccount(user: FirebaseUser): Promise<Account> {
  await user.reload();
  // The server reads verification from the token, which would otherwise lag by up to an hour.
  const { claims } = await user.getIdTokenResult();
  if (user.emailVerified && !claims.email_verified) await user.getIdToken(true);
  return accountOf({ user });
}

export const createAuth = (auth: () => FirebaseAuth): Auth => ({
  signUp: ({ email, password }) =>
    createUserWithEmailAndPassword(auth(), email, password).then(accountOf, throwInPlainWords),
  signIn: ({ email, password }) =>
    signInWithEmailAndPassword(auth(), email, password).then(accountOf, throwInPlainWords),
  signOut: () => auth().signOut(),
  sendResetLink: (email) =>
    sendPasswordResetEmail(auth(), email).catch((error: unknown) => {
      if (codeOf(error) !== 'auth/user-not-found') throwInPlainWords(error);
    }),
  sendVerification: (uid) => asAccount(auth(), uid, sendEmailVerification).catch(throwInPlainWords),
  reload: (uid) => asAccount(auth(), uid, reloadAccount).catch(throwInPlainWords),
  deleteAccount: (uid, password) =>
    asAccount(auth(), uid, async (user) => {
      await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email!, password));
      await user.delete();
    }).catch(throwInPlainWords),
});
