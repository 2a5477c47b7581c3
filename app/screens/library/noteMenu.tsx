import type { ReactElement } from 'react';
import { type MenuItem, MenuSheet } from '../../components/menuSheet';
import { changeNote } from '../../db/notes';
import { useNote } from '../../store/library';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { useRouter } from '../common/routes';
import { DeleteNotesDialog } from './deleteNotesDialog';
import { MoveNotesSheet } from './moveNotesSheet';
import { SermonDetailsDialog } from './sermonDetailsDialog';
import { useSteps } from './useSteps';

type Step = 'menu' | 'folder' | 'details' | 'delete';

interface Props {
  noteId: string;
  visible: boolean;
  startAt?: Step;
  /** Called once the menu, and whatever it opened, has closed. */
  onDismiss: () => void;
  onDeleted?: () => void;
  extraItems?: MenuItem[];
}

function OpenMenu({
  noteId,
  startAt = 'menu',
  onDismiss,
  onDeleted,
  extraItems = [],
}: Props): ReactElement | null {
  const { library, clock } = useServices();
  const router = useRouter();
  const { data: note } = useNote(noteId);
  const { step, goTo, close } = useSteps(startAt, onDismiss);
  const setPinned = useAction((pinned: boolean) => changeNote(library.db, noteId, { pinned }, clock.now()));
  if (!note || !step) return null;

  if (step === 'folder')
    return <MoveNotesSheet noteIds={[noteId]} folderId={note.folderId} onDismiss={close} />;
  if (step === 'details') return <SermonDetailsDialog note={note} onDismiss={close} />;
  if (step === 'delete') {
    return (
      <DeleteNotesDialog noteIds={[noteId]} title={note.title} onDeleted={onDeleted} onDismiss={close} />
    );
  }
  const items: MenuItem[] = [
    {
      label: note.pinned ? 'Unpin' : 'Pin',
      icon: note.pinned ? 'pin' : 'pin-outline',
      onPress: () => setPinned.run(!note.pinned),
    },
    { label: 'Move to folder', icon: 'folder-outline', onPress: () => goTo('folder') },
    { label: 'Sermon details', icon: 'person-outline', onPress: () => goTo('details') },
    { label: 'Share', icon: 'share-outline', onPress: () => router.navigate('Share', { noteId }) },
    ...extraItems,
    { label: 'Delete note', icon: 'trash-outline', destructive: true, onPress: () => goTo('delete') },
  ];
  return <MenuSheet visible title={note.title} items={items} onDismiss={close} />;
}

/** Pin, folder, sermon details, share and delete, with their dialogs. */
export const NoteMenu = (props: Props): ReactElement | null =>
  props.visible ? <OpenMenu {...props} /> : null;
