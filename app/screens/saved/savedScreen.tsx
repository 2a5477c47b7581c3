import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/states';
import { deleteMark, listMarks, type Mark, restoreMark } from '../../db/bibleMarks';
import { useLibraryQuery } from '../../store/queries';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { Loaded } from '../common/loaded';
import { Page } from '../common/page';
import { useRouter } from '../common/routes';
import { FilterBar } from './filterBar';
import { MarkEditor } from './markEditor';
import { filterMarks, type MarkFilter } from './markFilter';
import { KIND_NAMES, MarkRow } from './markRow';

const EVERYTHING: MarkFilter = { kind: 'all', color: 'any', typed: '' };

/** A new or restored mark goes in at the top, where the list would otherwise hold it just out of sight. */
const FOLLOW_THE_TOP = { disabled: true };

function MarkList({ marks }: { marks: Mark[] }): ReactElement {
  const { library, notices } = useServices();
  const [filter, setFilter] = useState(EVERYTHING);
  const [editing, setEditing] = useState<Mark | null>(null);
  const shown = useMemo(() => filterMarks(marks, filter), [marks, filter]);
  const remove = useAction(async (mark: Mark) => {
    await deleteMark(library.db, mark);
    notices.show(`${KIND_NAMES[mark.kind]} deleted`, {
      label: 'Undo',
      run: () => library.transaction((tx) => restoreMark(tx, mark)),
    });
  });

  return (
    <>
      <FilterBar filter={filter} onChange={setFilter} />
      <FlashList
        key={JSON.stringify(filter)}
        data={shown}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <MarkRow mark={item} onEdit={setEditing} onDelete={remove.run} />}
        maintainVisibleContentPosition={FOLLOW_THE_TOP}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState icon="search-outline" title="Nothing saved matches">
            <Button kind="outlined" label="Show everything" onPress={() => setFilter(EVERYTHING)} />
          </EmptyState>
        }
      />
      {editing && <MarkEditor mark={editing} onDone={() => setEditing(null)} />}
    </>
  );
}

function NothingSaved(): ReactElement {
  const router = useRouter();
  return (
    <EmptyState
      icon="bookmark-outline"
      title="Nothing saved yet"
      hint="Press and hold a verse to highlight it, add a note or save the passage."
    >
      <Button label="Open the Bible" onPress={() => router.navigate('Tabs', { screen: 'Bible' })} />
    </EmptyState>
  );
}

export function SavedScreen(): ReactElement {
  const query = useLibraryQuery(['marks'], listMarks);
  return (
    <Page title="Saved" scroll={!query.data?.length}>
      <Loaded query={query}>
        {(marks) => (marks.length > 0 ? <MarkList marks={marks} /> : <NothingSaved />)}
      </Loaded>
    </Page>
  );
}
