import { memoize } from 'es-toolkit/function';
import { StyleSheet } from 'react-native';
import type { Palette } from './constants/colors';
import { SPACE } from './constants/layout';
import { usePalette } from './theme';

/** Turns a component's own sheet into a hook. The sheet is built once for each theme. */
export function themedSheet<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const sheetFor = memoize((palette: Palette) => StyleSheet.create(build(palette)));
  return function useSheet() {
    return sheetFor(usePalette());
  };
}

/** Arrangements that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** In a `wrap`, takes the spare room, and sends its neighbors to the next line before it breaks. */
  lead: { flexGrow: 1, flexShrink: 1 },
  gutter: { paddingHorizontal: SPACE.gutter },
  stack: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
