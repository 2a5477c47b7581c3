import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { FoundNote } from '../../db/noteSearch';
import { layout } from '../../styles';
import { useRouter } from '../common/routes';
import { describeExcerpt, NoteExcerpt } from './noteExcerpt';
import { NoteMenu } from './noteMenu';
import { NoteCard } from './noteRow';
import type { NoteSelection } from './useNoteSelection';

interface RowProps {
  note: FoundNote;
  /** Undefined unless notes are being selected. */
  checked: boolean | undefined;
  onToggle: (id: string) => void;
  onMenu: (id: string) => void;
}

/** Memoized, since each key typed in the search field draws the list again. */
const ListedNote = memo(function ListedNote({ note, checked, onToggle, onMenu }: RowProps) {
  const router = useRouter();
  const { id, excerpt } = note;
  const open = (): void => router.navigate('Note', { noteId: id, atSec: excerpt?.atSec ?? undefined });
  return (
    <View testID="listed-note" style={[layout.gutter, styles.item]}>
      <NoteCard
        note={note}
        checked={checked}
        detail={excerpt ? describeExcerpt(excerpt) : undefined}
        onPress={() => (checked === undefined ? open() : onToggle(id))}
        onLongPress={() => onToggle(id)}
        onMenu={() => onMenu(id)}
      >
        {excerpt && <NoteExcerpt excerpt={excerpt} />}
      </NoteCard>
    </View>
  );
});

interface Props {
  notes: FoundNote[];
  /** Names what is listed. When it changes, the list returns to its top. */
  listing: string;
  selection: NoteSelection;
  empty: ReactElement;
  onEndReached: () => void;
  /** Scrolls with the notes, above them. */
  children: ReactNode;
}

export function NoteList({ notes, listing, selection, empty, onEndReached, children }: Props): ReactElement {
  const list = useRef<FlashListRef<FoundNote>>(null);
  const [menuFor, setMenuFor] = useState<string | null>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToTop(), [listing]);

  return (
    <>
      <FlashList
        ref={list}
        data={notes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListedNote
            note={item}
            checked={selection.ids?.includes(item.id)}
            onToggle={selection.toggle}
            onMenu={setMenuFor}
          />
        )}
        ListHeaderComponent={<View style={[layout.gutter, styles.header]}>{children}</View>}
        ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
        onEndReached={onEndReached}
        onEndReachedThreshold={0.5}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {menuFor && <NoteMenu noteId={menuFor} visible onDismiss={() => setMenuFor(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingBottom: SPACE.sm },
  item: { paddingBottom: SPACE.md },
  empty: { paddingTop: SPACE.section },
});
