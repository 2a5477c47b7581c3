import { type ReactElement, useState } from 'react';
import { IconButton } from '../../components/button';
import { EmptyState } from '../../components/states';
import { useFolders } from '../../store/library';
import type { ScreenProps } from '../common/routes';
import { FolderMenu } from './folderMenu';
import { NoteBrowser } from './noteBrowser';

export function FolderScreen({ route, navigation }: ScreenProps<'Folder'>): ReactElement {
  const { folderId } = route.params;
  const folder = useFolders().data?.find(({ id }) => id === folderId);
  const [menuOpen, setMenuOpen] = useState(false);
  return (
    <>
      <NoteBrowser
        title={folder?.name ?? 'Folder'}
        folderId={folderId}
        menuButton={
          <IconButton label="Folder options" icon="ellipsis-vertical" onPress={() => setMenuOpen(true)} />
        }
        empty={
          <EmptyState
            icon="folder-open-outline"
            title="This folder is empty"
            hint="To add a note, choose Move to folder in its menu."
          />
        }
      />
      {menuOpen && folder && (
        <FolderMenu
          folder={folder}
          onDeleted={() => navigation.goBack()}
          onDismiss={() => setMenuOpen(false)}
        />
      )}
    </>
  );
}
