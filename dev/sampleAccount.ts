import { getAuth } from 'firebase-admin/auth';
import { emulatorAdmin } from './emulatorAdmin';

/** It exists only in the Auth emulator. */
const SAMPLE_ACCOUNT = { email: 'sample@example.com', password: 'sunday-morning' };

/** Creates the verified sample account unless it is there already, and returns how to sign in to it. */
export async function createSampleAccount(): Promise<typeof SAMPLE_ACCOUNT> {
  const auth = getAuth(emulatorAdmin());
  const { users } = await auth.getUsers([{ email: SAMPLE_ACCOUNT.email }]);
  if (users.length === 0) await auth.createUser({ ...SAMPLE_ACCOUNT, emailVerified: true });
  return SAMPLE_ACCOUNT;
}
