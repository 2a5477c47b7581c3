import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type BookCode, bookName, booksOf, TESTAMENT_NAMES, TESTAMENTS } from '../../../core/scripture/books';
import { Chip } from '../../components/chips';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { SPACE } from '../../constants/layout';

interface Props {
  visible: boolean;
  selected?: BookCode;
  onPick: (book: BookCode) => void;
  onDismiss: () => void;
}

/** Picking a book closes the sheet first. */
export function BookPicker({ selected, onPick, ...sheet }: Props): ReactElement {
  return (
    <Sheet {...sheet} title="Choose a book">
      {TESTAMENTS.map((testament) => (
        <View key={testament}>
          <Text variant="smallLabel" tone="hint" role="heading">
            {TESTAMENT_NAMES[testament]}
          </Text>
          <View style={styles.books}>
            {booksOf(testament).map((book) => (
              <Chip
                key={book}
                label={bookName(book)}
                selected={book === selected}
                onPress={() => {
                  sheet.onDismiss();
                  onPick(book);
                }}
              />
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  books: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, paddingVertical: SPACE.sm },
});
