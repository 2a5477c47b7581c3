import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type BookCode, booksOf, TESTAMENT_NAMES, TESTAMENTS } from '../../../../core/scripture/books';
import { Text } from '../../../components/text';
import { OPACITY, SPACE } from '../../../constants/layout';
import { themedSheet } from '../../../styles';

const SHORTEST_SPINE = 8;
const TALLEST_SPINE = 64;

/** The whole Bible at a glance: a spine for each book, taller where there are more notes. */
export function Bookshelf({ weightOf }: { weightOf: (book: BookCode) => number }): ReactElement {
  const styles = useSheet();
  return (
    <View aria-hidden style={styles.shelf}>
      {TESTAMENTS.map((testament) => (
        <View key={testament} style={{ flex: booksOf(testament).length }}>
          <View style={styles.spines}>
            {booksOf(testament).map((book) => {
              const weight = weightOf(book);
              const height = SHORTEST_SPINE + weight * (TALLEST_SPINE - SHORTEST_SPINE);
              return <View key={book} style={[styles.spine, weight > 0 && styles.visited, { height }]} />;
            })}
          </View>
          <Text variant="meta" tone="hint" maxFontSizeMultiplier={1.3}>
            {TESTAMENT_NAMES[testament]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  shelf: { flexDirection: 'row', gap: SPACE.sm },
  spines: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 1,
    height: TALLEST_SPINE,
    marginBottom: SPACE.xs,
  },
  spine: { flex: 1, borderRadius: 1, backgroundColor: palette.outline, opacity: OPACITY.disabled },
  visited: { backgroundColor: palette.accent, opacity: 1 },
}));
