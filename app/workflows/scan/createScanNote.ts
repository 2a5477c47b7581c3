import { formatRef, type PassageRef } from '../../../core/scripture/passageRef';
import { insertNote } from '../../db/notes';
import type { Note } from '../../db/schema';
import type { Context } from '../context';

/** The draft that a passage's study is saved into. It holds the reference, and nothing from the photo. */
export const createScanNote = (
  { library, clock }: Pick<Context, 'library' | 'clock'>,
  scanRef: PassageRef,
): Promise<Note> =>
  insertNote(library.db, { source: 'scan', title: formatRef(scanRef), scanRef }, clock.now());
