import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { OPACITY, TARGET } from '../constants/layout';

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader calls it. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: named, large enough for a thumb, and dimmed while pressed. */
export function Touchable({ label, style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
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
