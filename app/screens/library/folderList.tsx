import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { plural } from '../../../core/plural';
import { Button, IconButton } from '../../components/button';
import { Icon } from '../../components/icon';
import { Touchable } from '../../components/touchable';
import { SPACE } from '../../constants/layout';
import type { CountedFolder } from '../../db/folders';
import { layout, themedSheet } from '../../styles';
import { useRouter } from '../common/routes';
import { FolderLabel } from './folderLabel';
import { FolderMenu } from './folderMenu';
import { ListHeading } from './listHeading';
import { NewFolderDialog } from './newFolderDialog';

/** With more than one beyond these, the rest wait behind a button so that notes stay in view. */
const FIRST_FOLDERS = 3;

export function FolderList({ folders }: { folders: CountedFolder[] }): ReactElement {
  const styles = useSheet();
  const router = useRouter();
  const [creating, setCreating] = useState(false);
  const [expanded, setExpanded] = useState(false);
  const [menuFor, setMenuFor] = useState<CountedFolder | null>(null);
  const foldable = folders.length > FIRST_FOLDERS + 1;

  return (
    <View>
      <ListHeading title="Folders" count={folders.length}>
        <Button kind="text" icon="add" label="New folder" onPress={() => setCreating(true)} />
      </ListHeading>
      {(foldable && !expanded ? folders.slice(0, FIRST_FOLDERS) : folders).map((folder) => (
        <View key={folder.id} style={[layout.row, styles.row]}>
          <Touchable
            label={`${folder.name}, ${plural(folder.noteCount, 'note')}`}
            onPress={() => router.navigate('Folder', { folderId: folder.id })}
            onLongPress={() => setMenuFor(folder)}
            style={styles.body}
          >
            <Icon name="folder-outline" size="action" tone="accent" />
            <FolderLabel folder={folder} />
          </Touchable>
          <IconButton
            label={`Options for the folder ${folder.name}`}
            icon="ellipsis-vertical"
            tone="inactive"
            onPress={() => setMenuFor(folder)}
          />
        </View>
      ))}
      {foldable && (
        <Button
          kind="text"
          tone="hint"
          icon={expanded ? 'chevron-up' : 'chevron-down'}
          label={expanded ? 'Show fewer' : `Show all ${folders.length} folders`}
          onPress={() => setExpanded(!expanded)}
        />
      )}
      {creating && (
        <NewFolderDialog onCreated={async () => setExpanded(true)} onDismiss={() => setCreating(false)} />
      )}
      {menuFor && <FolderMenu folder={menuFor} onDismiss={() => setMenuFor(null)} />}
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  row: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: palette.line },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, paddingVertical: SPACE.sm },
}));
