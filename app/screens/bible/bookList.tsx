import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type BookCode,
  booksOf,
  isBookCode,
  type Testament,
  TESTAMENT_NAMES,
  TESTAMENTS,
} from '../../../core/scripture/books';
import { formatChapter, formatRef } from '../../../core/scripture/passageRef';
import { placeToResume } from '../../../core/scripture/reading';
import { LinkRow } from '../../components/rows';
import { Text } from '../../components/text';
import { SPACE } from '../../constants/layout';
import { usePreference } from '../../store/services';
import { useRouter } from '../common/routes';
import { BookRow } from './bookRow';

const ROWS = TESTAMENTS.flatMap((testament) => [testament, ...booksOf(testament)]);

function Shortcuts(): ReactElement {
  const router = useRouter();
  const place = placeToResume(usePreference('readerPlace')[0]);
  return (
    <View style={styles.shortcuts}>
      {place && (
        <LinkRow
          icon="book-outline"
          label="Continue reading"
          detail={place.verseStart > 1 ? formatRef(place) : formatChapter(place.book, place.chapter)}
          onPress={() => router.navigate('Reader', { passage: place, resume: true })}
        />
      )}
      <LinkRow
        icon="grid-outline"
        label="Sermon map"
        detail="Where your notes have been"
        onPress={() => router.navigate('SermonMap')}
      />
    </View>
  );
}

function renderRow({ item }: { item: BookCode | Testament }): ReactElement {
  if (isBookCode(item)) return <BookRow book={item} />;
  return (
    <Text variant="heading" role="heading" style={styles.testament}>
      {TESTAMENT_NAMES[item]}
    </Text>
  );
}

export function BookList(): ReactElement {
  return (
    <FlashList
      data={ROWS}
      renderItem={renderRow}
      keyExtractor={(item) => item}
      getItemType={(item) => (isBookCode(item) ? 'book' : 'testament')}
      ListHeaderComponent={Shortcuts}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.section },
  shortcuts: { gap: SPACE.sm, paddingTop: SPACE.md },
  testament: { paddingTop: SPACE.xl, paddingBottom: SPACE.sm },
});
