import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { Tone } from '../constants/colors';
import { RADIUS, SPACE } from '../constants/layout';
import { layout } from '../styles';
import { usePalette } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Common {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends Common {
  kind?: 'filled' | 'outlined' | 'text';
  icon?: IconName;
  busy?: boolean;
}

/** A pill whose label wraps. Paper's own button cuts its label to one line at large text sizes. */
export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, kind = 'filled', icon, busy, disabled, style } = props;
  const palette = usePalette();
  const tone = props.tone ?? (kind === 'outlined' ? 'text' : 'accent');
  const ink = kind === 'filled' ? 'onAccent' : tone;
  const surface = {
    filled: { backgroundColor: palette[tone] },
    outlined: { borderWidth: 1, borderColor: palette[tone === 'text' ? 'outline' : tone] },
    text: { paddingHorizontal: SPACE.md },
  }[kind];

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.pill, surface, style]}
    >
      {busy ? (
        <ActivityIndicator color={palette[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={ink} />
      )}
      <Text variant="label" tone={ink} centered style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  tone,
  style,
  onPress,
  ...rest
}: Common & { icon: IconName; repeats?: boolean }): ReactElement {
  return (
    <Touchable {...rest} onPress={() => onPress()} style={[styles.disc, style]}>
      <Icon name={icon} size="action" tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
