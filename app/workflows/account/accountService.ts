import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { noticeSchema, userSchema } from '../../../core/jobs/account';
import { UserError } from '../../../core/userError';
import { markAccountOffServer } from '../../db/aiSendings';
import { isSignedOut, ServiceError, type ServiceTerms, SIGNED_OUT } from '../../ports/aiService';
import type { Account, Credentials } from '../../ports/auth';
import type { Context, Service } from '../context';

const STORAGE_KEY = 'sundayleaf.account';

export const NO_AI_MESSAGE = 'AI isn’t set up in this build of Sundayleaf. Everything else works without it.';

export interface Session {
  account: Account | null;
  /** As last heard from the service. */
  terms: ServiceTerms | null;
}

const NOBODY: Session = { account: null, terms: null };

export interface AccountService extends Service {
  /** `restored` turns true once the last launch's session has been read. */
  store: StoreApi<Session & { restored: boolean }>;
  /** Tells whether the verification email went out. */
  signUp(credentials: Credentials): Promise<{ mailed: boolean }>;
  signIn(credentials: Credentials): Promise<void>;
  signOut(): Promise<void>;
  /** Signs out if `error` says that the session of `uid`, still the present one, has ended. */
  signOutIfEnded(uid: string, error: unknown): Promise<void>;
  sendResetLink(email: string): Promise<void>;
  sendVerification(): Promise<void>;
  /** Asks whether the email is verified by now, and what is left of the allowance. */
  refresh(): Promise<void>;
  deleteAccount(password: string): Promise<void>;
}

const parseSession = (stored: string): Session =>
  z
    .object({
      account: z.object({ uid: z.string(), email: z.string(), emailVerified: z.boolean() }).nullable(),
      terms: z.object({ user: userSchema, notice: noticeSchema }).nullable().catch(null),
    })
    .catch(NOBODY)
    .parse(JSON.parse(stored));

/** It keeps its own copy of who is signed in, so that screens know at once, offline and without loading Firebase. */
export function createAccountService(
  context: Pick<Context, 'cloud' | 'storage' | 'library'>,
): AccountService {
  const { storage } = context;
  const store: AccountService['store'] = createStore(() => ({ ...NOBODY, restored: false as boolean }));
  const isPresent = (uid: string): boolean => store.getState().account?.uid === uid;

  function cloud(): NonNullable<Context['cloud']> {
    if (!context.cloud) throw new UserError(NO_AI_MESSAGE);
    return context.cloud;
  }

  function remember(changes: Partial<Session>): Promise<void> {
    store.setState(changes);
    const { account, terms } = store.getState();
    return account
      ? storage.setItem(STORAGE_KEY, JSON.stringify({ account, terms }))
      : storage.removeItem(STORAGE_KEY);
  }

  async function signOut(): Promise<void> {
    await remember(NOBODY);
    await context.cloud?.auth.signOut();
  }

  async function signOutIfEnded(uid: string, error: unknown): Promise<void> {
    if (isSignedOut(error) && isPresent(uid)) await signOut();
  }

  async function whileSignedIn(work: (uid: string) => Promise<void>): Promise<void> {
    const uid = store.getState().account?.uid;
    if (!uid) throw new ServiceError(SIGNED_OUT);
    try {
      await work(uid);
    } catch (error) {
      await signOutIfEnded(uid, error);
      throw error;
    }
  }

  const sendVerification = (): Promise<void> => whileSignedIn((uid) => cloud().auth.sendVerification(uid));

  return {
    store,
    signOut,
    signOutIfEnded,
    sendVerification,
    async launch() {
      const stored = context.cloud && (await storage.getItem(STORAGE_KEY));
      store.setState({ ...(stored ? parseSession(stored) : NOBODY), restored: true });
    },
    shutDown: async () => store.setState({ restored: false }),
    async signUp(credentials) {
      await remember({ ...NOBODY, account: await cloud().auth.signUp(credentials) });
      // The account exists by now, so a mail that fails is no failure to sign up. Settings can send it again.
      return sendVerification().then(
        () => ({ mailed: true }),
        () => ({ mailed: false }),
      );
    },
    signIn: async (credentials) => remember({ ...NOBODY, account: await cloud().auth.signIn(credentials) }),
    sendResetLink: async (email) => cloud().auth.sendResetLink(email),
    refresh: () =>
      whileSignedIn(async (uid) => {
        const account = await cloud().auth.reload(uid);
        if (isPresent(uid)) await remember({ account });
        const terms = await cloud().ai.readTerms(uid);
        if (isPresent(uid)) await remember({ terms });
      }),
    deleteAccount: (password) =>
      whileSignedIn(async (uid) => {
        await cloud().auth.deleteAccount(uid, password);
        await signOut();
        await markAccountOffServer(context.library.db, uid);
      }),
  };
}
