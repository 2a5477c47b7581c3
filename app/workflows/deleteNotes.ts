import { removeNoteRows } from '../db/noteRemoval';
import type { Services } from './services';
import { sweepDiscarded } from './sweep';

/** Deletes the notes for good, with their search entries, audio and photos. */
export async function deleteNotes(
  services: Pick<Services, 'library' | 'media' | 'recording'>,
  ids: string[],
): Promise<void> {
  await services.recording.discard(ids);
  await services.library.transaction((tx) => removeNoteRows(tx, ids));
  await sweepDiscarded(services);
}
