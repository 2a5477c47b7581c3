import type { Context, Service } from '../context';

export type AccountService = Service & { signOut(): Promise<void> }; // SCAFFOLD

export function createAccountService(context: Context): AccountService {
  return { launch: async () => {}, shutDown: async () => {}, signOut: async () => {} };
}
