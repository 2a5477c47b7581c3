import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { plural } from '../../../../core/plural';
import { packRef } from '../../../../core/scripture/passageRef';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/states';
import { Text } from '../../../components/text';
import { SPACE, TARGET } from '../../../constants/layout';
import type { SearchScope, VerseHit } from '../../../db/bibleSearch';
import { type SearchOutcome, useBibleSearch, useMatchCount } from '../../../store/bibleSearch';
import { layout } from '../../../styles';
import { Loaded } from '../../common/loaded';
import { BookRow } from '../bookRow';
import { PassageCard } from '../passageCard';
import { HitRow } from './hitRow';
import { ScopeChips } from './scopeChips';

const renderHit = ({ item }: { item: VerseHit }): ReactElement => <HitRow hit={item} />;

interface TallyProps {
  outcome: SearchOutcome;
  onReorder: () => void;
  onWiden: () => void;
}

function Tally({ outcome, onReorder, onWiden }: TallyProps): ReactElement {
  const { search, beforeRespelling, hits, nearMisses, rankable } = outcome;
  const count = useMatchCount(search);
  const tally = count === undefined ? '' : plural(count, 'verse');
  return (
    <View style={[layout.wrap, styles.tally]}>
      <Text variant="secondary" tone="hint" aria-live="polite" style={layout.shrink}>
        {search.typed !== beforeRespelling && `Showing “${search.typed.trim()}”. `}
        {nearMisses ? 'No verse has every word. These come closest.' : tally}
      </Text>
      {nearMisses && search.scope !== 'all' && (
        <Button kind="outlined" label="Search the whole Bible" onPress={onWiden} style={styles.widen} />
      )}
      {rankable && !nearMisses && hits.length > 1 && (
        <Button
          kind="text"
          label={search.inBibleOrder ? 'Sort by best match' : 'Sort in Bible order'}
          onPress={onReorder}
          style={styles.order}
        />
      )}
    </View>
  );
}

function NothingFound({
  search,
  onWiden,
}: Pick<SearchOutcome, 'search'> & { onWiden: () => void }): ReactElement {
  const hint = /\d/.test(search.typed)
    ? 'Check the book, chapter and verse, as in John 3:16.'
    : 'Check the spelling, or try fewer words.';
  return (
    <EmptyState icon="search-outline" title="No verses found" hint={hint}>
      {search.scope !== 'all' && <Button kind="outlined" label="Search the whole Bible" onPress={onWiden} />}
    </EmptyState>
  );
}

export function SearchResults({ typed }: { typed: string }): ReactElement {
  const [scope, setScope] = useState<SearchScope>('all');
  const [inBibleOrder, setInBibleOrder] = useState(false);
  const results = useBibleSearch({ typed, scope, inBibleOrder });

  const widen = (): void => setScope('all');

  function renderOutcome(outcome: SearchOutcome): ReactElement {
    const { search, passages, books, hits } = outcome;
    const offersPlaces = passages.length + books.length > 0;
    return (
      <FlashList
        key={JSON.stringify(search)}
        data={hits}
        renderItem={renderHit}
        keyExtractor={({ ref }) => String(packRef(ref))}
        onEndReached={() => void results.fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            {passages.map((passage, position) => (
              <PassageCard key={position} passage={passage} />
            ))}
            {books.map((book) => (
              <BookRow key={book} book={book} />
            ))}
            {hits.length > 0 && (
              <Tally outcome={outcome} onReorder={() => setInBibleOrder(!inBibleOrder)} onWiden={widen} />
            )}
          </View>
        }
        ListEmptyComponent={offersPlaces ? null : <NothingFound search={search} onWiden={widen} />}
      />
    );
  }

  return (
    <>
      <ScopeChips scope={scope} onChange={setScope} />
      <Loaded query={results} placeholder={null}>
        {renderOutcome}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.section },
  header: { gap: SPACE.sm, paddingTop: SPACE.xs },
  tally: { justifyContent: 'space-between', alignContent: 'center', minHeight: TARGET },
  widen: { marginBottom: SPACE.md },
  order: { marginRight: -SPACE.md },
});
