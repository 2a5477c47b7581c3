import type { ReactElement } from 'react';
import { PromptDialog } from '../../components/promptDialog';
import { addFolder } from '../../db/folders';
import { useServices } from '../../store/services';

interface Props {
  onCreated?: (folder: { id: string; name: string }) => Promise<void>;
  onDismiss: () => void;
}

export function NewFolderDialog({ onCreated, onDismiss }: Props): ReactElement {
  const { library } = useServices();
  async function create(name: string): Promise<void> {
    const id = await addFolder(library.db, name);
    await onCreated?.({ id, name: name.trim() });
  }
  return (
    <PromptDialog
      title="New folder"
      label="Folder name"
      confirmLabel="Create"
      onSubmit={create}
      onDismiss={onDismiss}
    />
  );
}
