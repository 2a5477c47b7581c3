import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HIGHLIGHT_COLORS, type HighlightColor } from '../../../core/scripture/highlights';
import { Icon } from '../../components/icon';
import { LIGHT } from '../../constants/colors';
import { ICON_SIZE, RADIUS } from '../../constants/layout';
import { HIGHLIGHTS } from '../../constants/reader';
import { layout, themedSheet } from '../../styles';
import { CaptionedButton } from './captionedButton';

interface Props {
  /** Null when the passage is not all one color. */
  current: HighlightColor | null;
  onPick: (color: HighlightColor) => void;
  /** Offered where there is something to clear. */
  onClear?: () => void;
}

/** Past this text size the swatches would take a second row. */
const ONE_ROW_SCALE = 1.5;

export function HighlightSwatches({ current, onPick, onClear }: Props): ReactElement {
  const styles = useSheet();
  return (
    <View role="radiogroup" aria-label="Highlight" style={layout.wrap}>
      {HIGHLIGHT_COLORS.map((color) => (
        <CaptionedButton
          key={color}
          role="radio"
          aria-checked={color === current}
          caption={HIGHLIGHTS[color].label}
          maxFontSizeMultiplier={ONE_ROW_SCALE}
          label={`Highlight ${color}`}
          onPress={() => onPick(color)}
        >
          <View style={[styles.disc, { backgroundColor: HIGHLIGHTS[color].swatch }]}>
            {color === current && (
              <Ionicons name="checkmark" size={ICON_SIZE.row} color={LIGHT.text} aria-hidden />
            )}
          </View>
        </CaptionedButton>
      ))}
      {onClear && (
        <CaptionedButton
          caption="Clear"
          label="Clear highlight"
          maxFontSizeMultiplier={ONE_ROW_SCALE}
          onPress={onClear}
        >
          <View style={[styles.disc, styles.blank]}>
            <Icon name="close" tone="hint" />
          </View>
        </CaptionedButton>
      )}
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ICON_SIZE.large,
    height: ICON_SIZE.large,
    borderRadius: RADIUS.pill,
  },
  blank: { borderWidth: 1, borderColor: palette.outline },
}));
