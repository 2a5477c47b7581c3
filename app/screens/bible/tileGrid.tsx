import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CONTENT_WIDTH, SPACE } from '../../constants/layout';

interface Props<T> {
  items: readonly T[];
  narrowestTile: number;
  /** At the usual text size; larger text gets fewer columns. */
  widestLabel?: number;
  children: (item: T) => ReactElement;
}

const HALF_GAP = SPACE.xs;

/** Equal columns, as many as fit between the page's gutters. */
export function TileGrid<T extends string | number>({
  items,
  narrowestTile,
  widestLabel = narrowestTile,
  children,
}: Props<T>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, CONTENT_WIDTH) - 2 * (SPACE.gutter - HALF_GAP);
  const columns = Math.max(
    1,
    Math.floor(room / (Math.max(narrowestTile, widestLabel * fontScale) + 2 * HALF_GAP)),
  );
  return (
    <View style={styles.grid}>
      {items.map((item) => (
        // Rounded down, or a row's last tile may wrap.
        <View key={item} style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}>
          {children(item)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});
