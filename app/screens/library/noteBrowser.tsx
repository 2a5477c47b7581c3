import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Button, IconButton } from '../../components/button';
import { SearchField } from '../../components/searchField';
import { EmptyState, LoadingState } from '../../components/states';
import { SPACE } from '../../constants/layout';
import type { NoteFilter } from '../../db/noteLists';
import { findNoteIds } from '../../db/noteSearch';
import { useNoteList } from '../../store/library';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { layout } from '../../styles';
import { Loaded } from '../common/loaded';
import { Page } from '../common/page';
import { FilterBar } from './filterBar';
import { IndexingBanner } from './indexingBanner';
import { ListHeading } from './listHeading';
import { NoteList } from './noteList';
import { SelectionBar } from './selectionBar';
import { useNoteSelection } from './useNoteSelection';

/** A burst of quick keys searches once. */
const SETTLE_MS = 100;

interface Narrowing {
  text: string;
  filter: NoteFilter;
}

const NOT_NARROWED: Narrowing = { text: '', filter: {} };

interface Props {
  title: string;
  /** Keeps to one folder. */
  folderId?: string;
  menuButton: ReactNode;
  /** Shown when there is no note at all. */
  empty: ReactElement;
  /** Shown above the notes until they are searched or filtered. */
  children?: ReactNode;
}

/** A page of notes to search, filter and select from. */
export function NoteBrowser({ title, folderId, menuButton, empty, children }: Props): ReactElement {
  const { library } = useServices();
  const [narrowing, setNarrowing] = useState(NOT_NARROWED);
  const [text] = useDebounce(narrowing.text.trimStart(), SETTLE_MS);
  const criteria = { ...narrowing.filter, folderId, text };
  const list = useNoteList(criteria, useIsFocused());
  const selection = useNoteSelection();
  const selectAll = useAction(async () => selection.set(await findNoteIds(library.db, criteria)));

  function narrow(changes: Partial<Narrowing>): void {
    setNarrowing({ ...narrowing, ...changes });
    // A note that is out of sight must not stay selected for deletion.
    if (selection.ids) selection.set([]);
  }

  const actions = selection.ids ? (
    <>
      <IconButton label="Select all" icon="checkmark-done" onPress={selectAll.run} />
      <IconButton label="Stop selecting" icon="close" onPress={selection.end} />
    </>
  ) : (
    <>
      {list.data?.total ? (
        <IconButton label="Select notes" icon="checkmark-circle-outline" onPress={() => selection.set([])} />
      ) : null}
      {menuButton}
    </>
  );
  const noMatch = (
    <EmptyState
      icon="search-outline"
      title="No notes match"
      hint={text ? 'Try fewer words, or a reference such as Romans 8.' : 'Try fewer filters.'}
    >
      <Button kind="outlined" label="Show all notes" onPress={() => narrow(NOT_NARROWED)} />
    </EmptyState>
  );

  return (
    <Page
      title={selection.ids ? `${selection.ids.length} selected` : title}
      actions={actions}
      footer={
        selection.ids && <SelectionBar noteIds={selection.ids} folderId={folderId} onDone={selection.end} />
      }
      scroll={false}
    >
      <View style={[layout.gutter, styles.search]}>
        <SearchField
          label={folderId ? 'Search this folder' : 'Search notes'}
          value={narrowing.text}
          onChange={(typed) => narrow({ text: typed })}
        />
      </View>
      <Loaded
        query={list}
        placeholder={
          <View style={layout.gutter}>
            <LoadingState />
          </View>
        }
      >
        {({ notes, total, narrowed }) => (
          <NoteList
            notes={notes}
            listing={JSON.stringify(criteria)}
            selection={selection}
            empty={narrowed ? noMatch : empty}
            onEndReached={() => list.hasNextPage && list.fetchNextPage({ cancelRefetch: false })}
          >
            {text ? <IndexingBanner /> : null}
            {!narrowed && children}
            {(narrowed || total > 0) && (
              <View>
                <ListHeading title={narrowed ? 'Matching notes' : 'Notes'} count={total}>
                  {Object.values(narrowing.filter).some(Boolean) && (
                    <Button kind="text" label="Clear filters" onPress={() => narrow({ filter: {} })} />
                  )}
                </ListHeading>
                <FilterBar filter={narrowing.filter} onChange={(filter) => narrow({ filter })} />
              </View>
            )}
          </NoteList>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: SPACE.sm } });
