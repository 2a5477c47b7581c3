import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '../constants/colors';
import { TYPE, type TypeVariant } from '../constants/type';
import { usePalette } from '../theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centered, style, ...rest }: Props): ReactElement {
  const color = usePalette()[tone];
  return (
    <NativeText {...rest} style={[TYPE[variant], { color }, centered && { textAlign: 'center' }, style]} />
  );
}
