import type { Context, Service } from '../context';

export type ReminderService = Service; // SCAFFOLD

export function createReminderService(context: Context): ReminderService {
  return { launch: async () => {}, shutDown: async () => {} };
}
