import type { ReactElement } from 'react';

/** The body of a note’s Flashcards tab. */
export const NoteCards = (props: { noteId: string }): ReactElement | null => null; // SCAFFOLD
