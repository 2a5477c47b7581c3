import type { ReactElement } from 'react';
import type { BookCode } from '../../../core/scripture/books';

export const BookPicker = (props: {
  visible: boolean;
  onPick: (book: BookCode) => void;
  onDismiss: () => void;
}): ReactElement | null => null; // SCAFFOLD
