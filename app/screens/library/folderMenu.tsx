import type { ReactElement } from 'react';
import { plural } from '../../../core/plural';
import { ConfirmDialog } from '../../components/dialog';
import { type MenuItem, MenuSheet } from '../../components/menuSheet';
import { PromptDialog } from '../../components/promptDialog';
import { type CountedFolder, removeFolder, renameFolder } from '../../db/folders';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { useSteps } from './useSteps';

interface Props {
  folder: CountedFolder;
  onDeleted?: () => void;
  onDismiss: () => void;
}

export function FolderMenu({ folder: { id, name, noteCount }, onDeleted, onDismiss }: Props): ReactElement {
  const { library } = useServices();
  const { step, goTo, close } = useSteps<'menu' | 'rename' | 'delete'>('menu', onDismiss);
  const remove = useAction(async () => {
    await removeFolder(library.db, id);
    close();
    onDeleted?.();
  });
  const items: MenuItem[] = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => goTo('rename') },
    { label: 'Delete folder', icon: 'trash-outline', destructive: true, onPress: () => goTo('delete') },
  ];

  return (
    <>
      <MenuSheet visible={step === 'menu'} title={name} items={items} onDismiss={close} />
      {step === 'rename' && (
        <PromptDialog
          title="Rename folder"
          label="Folder name"
          initialValue={name}
          onSubmit={(typed) => renameFolder(library.db, id, typed)}
          onDismiss={close}
        />
      )}
      <ConfirmDialog
        visible={step === 'delete'}
        destructive
        title={`Delete the folder “${name}”?`}
        message={
          noteCount > 0
            ? `The ${plural(noteCount, 'note')} in it will stay in your library, in no folder.`
            : 'It holds no notes.'
        }
        confirmLabel="Delete"
        busy={remove.busy}
        onConfirm={remove.run}
        onDismiss={close}
      />
    </>
  );
}
