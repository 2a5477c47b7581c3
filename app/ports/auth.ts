export interface Account {
  uid: string;
  email: string;
  emailVerified: boolean;
}

export interface Credentials {
  email: string;
  password: string;
}

/**
 * Each failure is a `UserError` in plain words. A method that takes a `uid` acts for that account alone,
 * and fails with the `unauthenticated` `ServiceError` when its session has ended.
 */
export interface Auth {
  signUp(credentials: Credentials): Promise<Account>;
  signIn(credentials: Credentials): Promise<Account>;
  signOut(): Promise<void>;
  /** Succeeds whether or not the address has an account. */
  sendResetLink(email: string): Promise<void>;
  sendVerification(uid: string): Promise<void>;
  /** The account as the server now knows it. */
  reload(uid: string): Promise<Account>;
  /** The server then removes everything that it holds for the account. */
  deleteAccount(uid: string, password: string): Promise<void>;
}
