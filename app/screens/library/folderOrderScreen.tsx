import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { Button, IconButton } from '../../components/button';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { useTextRoom } from '../../components/useTextRoom';
import { RADIUS, SPACE } from '../../constants/layout';
import { type CountedFolder, orderFolders } from '../../db/folders';
import { useFolders } from '../../store/library';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { layout, themedSheet } from '../../styles';
import { Loaded } from '../common/loaded';
import { Page } from '../common/page';
import type { ScreenProps } from '../common/routes';
import { FolderLabel } from './folderLabel';

const HOLD_MS = 150;

/** With less room, the arrows would break a folder's name mid-word, so they go beneath. */
const WIDTH_FOR_ARROWS_BESIDE = 330;

/**
 * A drag starts later than a scroll, so a swipe still scrolls. `enabled` is the gesture handler around the scroll view,
 * not scrolling itself: left on, it can win a quick drag and leave the row lifted for good.
 */
const DRAG_GESTURE = { activationDistance: 20, enabled: false };

interface RowProps {
  folder: CountedFolder;
  order: CountedFolder[];
  lifted: boolean;
  onLift: () => void;
  onReorder: (order: CountedFolder[]) => void;
}

function MovableRow({ folder, order, lifted, onLift, onReorder }: RowProps): ReactElement {
  const styles = useSheet();
  const stacked = useTextRoom() < WIDTH_FOR_ARROWS_BESIDE;
  const position = order.findIndex(({ id }) => id === folder.id);

  function moveTo(target: number): void {
    const next = order.filter(({ id }) => id !== folder.id);
    next.splice(target, 0, folder);
    onReorder(next);
    AccessibilityInfo.announceForAccessibility(`${folder.name} is now ${target + 1} of ${order.length}`);
  }

  return (
    <View style={[styles.row, lifted && styles.lifted]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        delayLongPress={HOLD_MS}
        onLongPress={onLift}
        style={[styles.grip, stacked && styles.wholeLine]}
      >
        <Icon name="reorder-three" size="tab" tone="inactive" />
        <FolderLabel folder={folder} />
      </Pressable>
      <IconButton
        label={`Move ${folder.name} up`}
        icon="arrow-up"
        disabled={position === 0}
        onPress={() => moveTo(position - 1)}
      />
      <IconButton
        label={`Move ${folder.name} down`}
        icon="arrow-down"
        disabled={position === order.length - 1}
        onPress={() => moveTo(position + 1)}
      />
    </View>
  );
}

export function FolderOrderScreen({ navigation }: ScreenProps<'FolderOrder'>): ReactElement {
  const styles = useSheet();
  const { library, device } = useServices();
  const folders = useFolders();
  const [draft, setDraft] = useState<CountedFolder[] | null>(null);
  const order = draft ?? folders.data ?? [];
  const changed = order.some(({ id }, position) => id !== folders.data?.[position]?.id);
  const save = useAction(async () => {
    const ids = order.map(({ id }) => id);
    await library.transaction((tx) => orderFolders(tx, ids));
    navigation.goBack();
  });

  const footer = (
    <View style={layout.row}>
      <Button kind="outlined" label="Cancel" onPress={() => navigation.goBack()} style={layout.fill} />
      <Button label="Save" disabled={!changed} busy={save.busy} onPress={save.run} style={layout.fill} />
    </View>
  );
  return (
    <Page title="Reorder folders" footer={footer} scroll={false}>
      <Text variant="secondary" tone="hint" style={styles.padded}>
        Hold a folder and drag it, or use the arrows.
      </Text>
      <Loaded query={folders}>
        {() => (
          <DraggableFlatList
            data={order}
            keyExtractor={({ id }) => id}
            renderItem={({ item, drag, isActive }) => (
              <MovableRow folder={item} order={order} lifted={isActive} onLift={drag} onReorder={setDraft} />
            )}
            onDragBegin={() => device.haptic('tap')}
            onDragEnd={({ data }) => setDraft(data)}
            {...DRAG_GESTURE}
            containerStyle={layout.fill}
            contentContainerStyle={styles.padded}
          />
        )}
      </Loaded>
    </Page>
  );
}

const useSheet = themedSheet((palette) => ({
  padded: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginVertical: SPACE.xs,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  lifted: { backgroundColor: palette.accentWash, boxShadow: `0 2px 8px -2px ${palette.scrim}` },
  grip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    userSelect: 'none',
  },
  wholeLine: { minWidth: '100%', paddingBottom: 0 },
}));
