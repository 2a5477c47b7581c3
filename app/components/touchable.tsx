import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { OPACITY, TARGET } from '../constants/layout';
import { shieldTap } from './tapShield';

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader calls it. */
  label: string;
  /** Each of several quick taps counts, as on a skip button. Otherwise a double tap is one press. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: named, large enough for a thumb, and dimmed while pressed. */
export function Touchable({ label, role = 'button', repeats, onPress, style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      // iOS has no trait for a tab, and VoiceOver would read one as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      {...rest}
      onPress={(event) => {
        if (!repeats) shieldTap(event);
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
