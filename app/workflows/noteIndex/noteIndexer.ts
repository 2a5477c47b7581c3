import type { Context, Service } from '../context';

export type NoteIndexer = Service; // SCAFFOLD

export function createNoteIndexer(context: Context): NoteIndexer {
  return { launch: async () => {}, shutDown: async () => {} };
}
