import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../components/searchField';
import { SPACE } from '../../constants/layout';
import { Page } from '../common/page';
import { BookList } from './bookList';
import { SearchResults } from './search/searchResults';
import { TranslationButton } from './translationButton';

export function BibleScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  return (
    <Page title="Bible" scroll={false} actions={<TranslationButton />}>
      <View style={styles.search}>
        <SearchField label="Search words or a reference" value={typed} onChange={setTyped} />
      </View>
      {typed.trim() ? <SearchResults typed={typed} /> : <BookList />}
    </Page>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xs } });
