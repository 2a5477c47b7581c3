import type { Context, Service } from '../context';

export type RecordingService = Service; // SCAFFOLD

export function createRecordingService(context: Context): RecordingService {
  return { launch: async () => {}, shutDown: async () => {} };
}
