import type { Context, Service } from '../context';

export type PhotoService = Service; // SCAFFOLD

export function createPhotoService(context: Context): PhotoService {
  return { launch: async () => {}, shutDown: async () => {} };
}
