import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { bookName } from '../../../../core/scripture/books';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/states';
import { SPACE } from '../../../constants/layout';
import type { NoteSummary } from '../../../db/noteLists';
import { notesInBook } from '../../../db/noteReferences';
import { useLibraryQuery } from '../../../store/queries';
import { layout } from '../../../styles';
import { NoteRow } from '../../library/noteRow';
import { Loaded } from '../../common/loaded';
import { Page } from '../../common/page';
import type { ScreenProps } from '../../common/routes';
import { useOpenBook } from '../bookRow';

const renderNote = ({ item }: { item: NoteSummary }): ReactElement => (
  <View style={styles.note}>
    <NoteRow note={item} />
  </View>
);

export function BookNotesScreen({ route }: ScreenProps<'BookNotes'>): ReactElement {
  const { book } = route.params;
  const name = bookName(book);
  const openBook = useOpenBook(book);
  const query = useLibraryQuery(['notesInBook', book], (db) => notesInBook(db, book));
  return (
    <Page
      title={`Notes on ${name}`}
      scroll={false}
      footer={<Button kind="outlined" icon="book-outline" label={`Read ${name}`} onPress={openBook} />}
    >
      <Loaded query={query} placeholder={null}>
        {(notes) =>
          notes.length > 0 ? (
            <FlashList
              data={notes}
              renderItem={renderNote}
              keyExtractor={({ id }) => id}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={layout.gutter}
            />
          ) : (
            <EmptyState
              icon="mic-outline"
              title={`No notes on ${name} yet`}
              hint="A note appears here when it names a passage from this book."
            />
          )
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: SPACE.sm } });
