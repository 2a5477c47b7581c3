import type { ReactElement } from 'react';
import type { Note } from '../../db/schema';

/** The user’s own text (field "Your notes"), saved as it is typed, with reference chips. `audioSec` stamps new paragraphs; `fill` takes the height left. */
export const NoteEditor = (props: {
  note: Note;
  audioSec?: () => number | null;
  fill?: boolean;
}): ReactElement | null => null; // SCAFFOLD
