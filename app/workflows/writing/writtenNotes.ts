import { format } from 'date-fns/format';
import { newId } from '../../../core/ids';
import { insertNote } from '../../db/notes';
import { deleteIfUntouched } from '../../db/writtenNotes';
import type { Context, Service } from '../context';
import type { PhotoService } from '../photos/photoService';
import type { DraftService } from './draftService';

/** A written note exists from its first moment, so that its text and photos are saved as they come. */
export interface WrittenNotes extends Service {
  /** Gives the new note's id. */
  begin(): Promise<string>;
  /** Removes the note if nothing was put into it. */
  leave(noteId: string): Promise<void>;
}

/** The note last begun, which the next launch leaves if the app was closed over it. */
const BEGUN_KEY = 'sundayleaf.writtenNote';

export function createWrittenNotes(
  { library, storage, clock }: Context,
  drafts: DraftService,
  photos: PhotoService,
): WrittenNotes {
  async function leave(noteId: string): Promise<void> {
    const [typingStored] = await Promise.all([drafts.flush(), photos.settled()]);
    if (typingStored) await deleteIfUntouched(library.db, noteId);
  }

  return {
    leave,
    async begin() {
      const id = newId();
      const now = clock.now();
      await storage.setItem(BEGUN_KEY, id);
      await insertNote(library.db, { id, source: 'written', title: `Notes, ${format(now, 'MMMM d')}` }, now);
      return id;
    },
    async launch() {
      const begun = await storage.getItem(BEGUN_KEY);
      if (!begun) return;
      await storage.removeItem(BEGUN_KEY);
      await leave(begun);
    },
    shutDown: async () => {},
  };
}
