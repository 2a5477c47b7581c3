import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HIGHLIGHT_COLORS, type HighlightColor } from '../../../core/scripture/highlights';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { LIGHT } from '../../constants/colors';
import { ICON_SIZE, RADIUS, SPACE } from '../../constants/layout';
import { HIGHLIGHTS } from '../../constants/reader';
import { themedSheet } from '../../styles';

interface Props {
  /** Null when the passage is not all one color. */
  current: HighlightColor | null;
  onPick: (color: HighlightColor) => void;
  /** Offered where there is something to clear. */
  onClear?: () => void;
}

export function HighlightSwatches({ current, onPick, onClear }: Props): ReactElement {
  const styles = useSheet();
  return (
    <View role="radiogroup" aria-label="Highlight" style={styles.swatches}>
      {HIGHLIGHT_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-checked={color === current}
          label={`Highlight ${color}`}
          onPress={() => onPick(color)}
          style={styles.choice}
        >
          <View style={[styles.disc, { backgroundColor: HIGHLIGHTS[color].swatch }]}>
            {color === current && (
              <Ionicons name="checkmark" size={ICON_SIZE.row} color={LIGHT.text} aria-hidden />
            )}
          </View>
          <Text variant="meta" tone="hint">
            {HIGHLIGHTS[color].label}
          </Text>
        </Touchable>
      ))}
      {onClear && (
        <Touchable label="Clear highlight" onPress={() => onClear()} style={styles.choice}>
          <View style={[styles.disc, styles.blank]}>
            <Icon name="close" tone="hint" />
          </View>
          <Text variant="meta" tone="hint">
            Clear
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  choice: { alignItems: 'center', gap: SPACE.xs },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ICON_SIZE.large,
    height: ICON_SIZE.large,
    borderRadius: RADIUS.pill,
  },
  blank: { borderWidth: 1, borderColor: palette.outline },
}));
