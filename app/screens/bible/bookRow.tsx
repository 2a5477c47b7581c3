import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type BookCode, bookName, chapterCount } from '../../../core/scripture/books';
import { wholeChapter } from '../../../core/scripture/passageRef';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { SPACE } from '../../constants/layout';
import { FONT } from '../../constants/type';
import { layout } from '../../styles';
import { useRouter } from '../common/routes';

/** A book of one chapter has no grid to choose from. */
export function useOpenBook(book: BookCode): () => void {
  const router = useRouter();
  return () =>
    chapterCount(book) > 1
      ? router.navigate('Chapters', { book })
      : router.navigate('Reader', { passage: wholeChapter(book, 1) });
}

export function BookRow({ book }: { book: BookCode }): ReactElement {
  return (
    <Touchable label={bookName(book)} onPress={useOpenBook(book)} style={[layout.row, styles.row]}>
      <Text variant="subtitle" style={styles.name}>
        {bookName(book)}
      </Text>
      <Icon name="arrow-forward" tone="inactive" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
  name: { flex: 1, fontFamily: FONT.sans },
});
