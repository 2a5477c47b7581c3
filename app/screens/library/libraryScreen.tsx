import { type ReactElement, useState } from 'react';
import { Button, IconButton } from '../../components/button';
import { type MenuItem, MenuSheet } from '../../components/menuSheet';
import { EmptyState } from '../../components/states';
import { listAllCards } from '../../db/exportedCards';
import { useFolders } from '../../store/library';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { shareCards } from '../../workflows/share/shareNote';
import { useWriteNote } from '../note/useWriteNote';
import { useImportAudio } from '../record/useImportAudio';
import { useRouter } from '../common/routes';
import { FolderList } from './folderList';
import { NoteBrowser } from './noteBrowser';

export function LibraryScreen(): ReactElement {
  const services = useServices();
  const router = useRouter();
  const { data: folders } = useFolders();
  const [menuOpen, setMenuOpen] = useState(false);
  const importAudio = useImportAudio();
  const write = useWriteNote();
  const exportCards = useAction(async () =>
    shareCards(services, 'Sundayleaf', await listAllCards(services.library.db)),
  );

  const reorder: MenuItem = {
    label: 'Reorder folders',
    icon: 'swap-vertical',
    onPress: () => router.navigate('FolderOrder'),
  };
  const items: MenuItem[] = [
    { label: 'Write a note', icon: 'create-outline', onPress: write.run },
    ...(folders && folders.length > 1 ? [reorder] : []),
    { label: 'Export all flashcards for Anki', icon: 'share-outline', onPress: exportCards.run },
  ];

  return (
    <>
      <NoteBrowser
        title="Library"
        menuButton={
          <IconButton label="Library options" icon="ellipsis-vertical" onPress={() => setMenuOpen(true)} />
        }
        empty={
          <EmptyState
            icon="albums-outline"
            title="No notes yet"
            hint="Every sermon you record or import is kept here, on this phone."
          >
            <Button label="Record a sermon" icon="mic" onPress={() => router.navigate('Record')} />
            <Button kind="outlined" label="Import audio" busy={importAudio.busy} onPress={importAudio.run} />
          </EmptyState>
        }
      >
        {folders && <FolderList folders={folders} />}
      </NoteBrowser>
      <MenuSheet visible={menuOpen} title="Library" items={items} onDismiss={() => setMenuOpen(false)} />
      {importAudio.dialog}
    </>
  );
}
