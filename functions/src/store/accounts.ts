import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { NOTICE_PATH, type ServiceNotice, userPath, userSchema } from '../../../core/jobs/account';
import type { Setup } from '../settings';
import { documentAt, inTransaction, type Payer } from './documents';
import { ledgerDocument, ledgerIdOf } from './ledger';

export async function publishNotice({ settings, writer }: Setup): Promise<void> {
  const { processor = 'the Sundayleaf service and the AI models it uses', privacyUrl, allowances } = settings;
  await documentAt<ServiceNotice>(NOTICE_PATH).set({
    processor: writer ? processor : null,
    privacyUrl,
    allowances,
  });
}

/** Asks the account and not the token, which goes on saying "unverified" for up to an hour. */
export async function findPayer(uid: string): Promise<Payer> {
  const { email = '', emailVerified } = await getAuth().getUser(uid);
  return { uid, ledgerId: ledgerIdOf(email), emailVerified };
}

/** Each job's own trigger then removes its audio and steps. */
export const closeAccount = (uid: string): Promise<void> =>
  getFirestore().recursiveDelete(documentAt(userPath(uid)));

/** A new account starts with whatever its email has already used. */
export async function openAccount(
  setup: Setup,
  { uid, email = '' }: { uid: string; email?: string },
): Promise<void> {
  await publishNotice(setup);
  await inTransaction(async (tx) => {
    const [user, entry] = await tx.getAll(documentAt(userPath(uid)), ledgerDocument(ledgerIdOf(email)));
    tx.set(user!.ref, userSchema.parse({ ...user!.data(), usage: entry!.get('usage') }));
  });

  // Triggers keep no order, so the account's deletion may have been handled already.
  const { notFound } = await getAuth().getUsers([{ uid }]);
  if (notFound.length > 0) await closeAccount(uid);
}
