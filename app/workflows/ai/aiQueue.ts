import type { Context, Service } from '../context';
import type { AccountService } from '../account/accountService';

export type AiQueue = Service; // SCAFFOLD

export function createAiQueue(context: Context, account: AccountService): AiQueue {
  return { launch: async () => {}, shutDown: async () => {} };
}
