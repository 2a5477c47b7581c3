import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { plural } from '../../../../core/plural';
import { type BookCode, bookName } from '../../../../core/scripture/books';
import { shortName } from '../../../../core/scripture/divisions';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import type { Palette, Tone } from '../../../constants/colors';
import { RADIUS, SPACE } from '../../../constants/layout';
import { usePalette } from '../../../theme';

interface Props {
  book: BookCode;
  notes: number;
  /** From 0 for no notes to 1 for the book with the most. */
  weight: number;
  onPress: () => void;
}

/** No shade lies between the second tint and the full accent, since neither ink could be read on it. */
function shadeOf(weight: number, { card, accent }: Palette): { ground: string; ink: Tone } {
  if (weight === 0) return { ground: card, ink: 'hint' };
  if (weight < 0.45) return { ground: `${accent}33`, ink: 'text' };
  if (weight < 0.75) return { ground: `${accent}61`, ink: 'text' };
  return { ground: accent, ink: 'onAccent' };
}

export function BookTile({ book, notes, weight, onPress }: Props): ReactElement {
  const { ground, ink } = shadeOf(weight, usePalette());
  return (
    <Touchable
      label={`${bookName(book)}, ${plural(notes, 'note')}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: ground }]}
    >
      <Text variant={notes > 0 ? 'serifLabel' : 'scripture'} tone={ink} centered>
        {shortName(book)}
      </Text>
      {notes > 0 && (
        <Text variant="meta" tone={ink} centered>
          {notes}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 60,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.field,
  },
});
