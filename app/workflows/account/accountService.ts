import type { Context, Service } from '../context';

export type AccountService = Service; // SCAFFOLD

export function createAccountService(context: Context): AccountService {
  return { launch: async () => {}, shutDown: async () => {} };
}
