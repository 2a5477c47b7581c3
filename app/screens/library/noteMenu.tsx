import type { ReactElement } from 'react';
import type { MenuItem } from '../../components/menuSheet';

/** Pin, folder, sermon details, share and delete, with their dialogs. Keep it mounted. */
export const NoteMenu = (props: {
  noteId: string;
  visible: boolean;
  onDismiss: () => void;
  onDeleted?: () => void;
  extraItems?: MenuItem[];
}): ReactElement | null => null; // SCAFFOLD
