import type { ReactElement } from 'react';

/** "Add photo", with its camera or gallery menu. */
export const AddPhotoButton = (props: {
  noteId: string;
  audioSec?: () => number | null;
}): ReactElement | null => null; // SCAFFOLD
