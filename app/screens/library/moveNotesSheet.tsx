import type { ReactElement } from 'react';
import { plural } from '../../../core/plural';
import { type MenuItem, MenuSheet } from '../../components/menuSheet';
import { moveNotes } from '../../db/folders';
import { useFolders } from '../../store/library';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { NewFolderDialog } from './newFolderDialog';
import { useSteps } from './useSteps';

interface Props {
  noteIds: string[];
  /** Where they are now, if they are all in one place. */
  folderId?: string | null;
  onMoved?: () => void;
  onDismiss: () => void;
}

interface Place {
  id: string | null;
  name: string;
}

const NO_FOLDER: Place = { id: null, name: 'No folder' };

export function MoveNotesSheet({ noteIds, folderId, onMoved, onDismiss }: Props): ReactElement {
  const { library, clock, notices } = useServices();
  const { data: folders } = useFolders();
  const { step, goTo, close } = useSteps<'choose' | 'create'>('choose', onDismiss);
  const move = useAction(async ({ id, name }: Place) => {
    await moveNotes(library.db, noteIds, id, clock.now());
    notices.show(`Moved ${plural(noteIds.length, 'note')} to ${id ? `“${name}”` : 'no folder'}.`);
    onMoved?.();
  });

  if (step === 'create') return <NewFolderDialog onCreated={move.run} onDismiss={close} />;
  const places = [NO_FOLDER, ...(folders ?? [])].map((place): MenuItem => ({
    label: place.name,
    icon: place.id ? 'folder-outline' : 'albums-outline',
    checked: place.id === folderId,
    onPress: () => move.run(place),
  }));
  return (
    <MenuSheet
      visible={step === 'choose' && folders !== undefined}
      title="Move to folder"
      items={[...places, { label: 'New folder', icon: 'add', onPress: () => goTo('create') }]}
      onDismiss={close}
    />
  );
}
