import type { ReactElement } from 'react';
import { PixelRatio, Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '../constants/colors';
import { TYPE, type TypeVariant } from '../constants/type';
import { usePalette } from '../theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  centered?: boolean;
}

/** With large text a heading grows a little, and then only as the text to be read does, so that its words stay whole. */
function largestScaleOf(variant: TypeVariant): number | undefined {
  const share = TYPE.reading.fontSize! / TYPE[variant].fontSize!;
  return share < 1 ? Math.max(1.2, share * PixelRatio.getFontScale()) : undefined;
}

export function Text({ variant = 'body', tone = 'text', centered, style, ...rest }: Props): ReactElement {
  const color = usePalette()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={largestScaleOf(variant)}
      {...rest}
      style={[TYPE[variant], { color }, centered && { textAlign: 'center' }, style]}
    />
  );
}
