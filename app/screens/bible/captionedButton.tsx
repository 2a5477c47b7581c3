import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { SPACE } from '../../constants/layout';

interface Props extends Pick<ComponentProps<typeof Touchable>, 'role' | 'aria-checked' | 'style'> {
  caption: string;
  /** What a screen reader calls it, where the caption alone would not do. */
  label?: string;
  /** For a caption that only repeats what the picture shows. */
  maxFontSizeMultiplier?: number;
  onPress: () => void;
  /** The picture above the caption. */
  children: ReactNode;
}

const CAPTION_WIDTH = 60;

export function CaptionedButton({
  caption,
  label = caption,
  maxFontSizeMultiplier,
  onPress,
  children,
  style,
  ...rest
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable {...rest} label={label} onPress={() => onPress()} style={[styles.button, style]}>
      {children}
      <Text
        variant="meta"
        tone="hint"
        centered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={{ maxWidth: CAPTION_WIDTH * fontScale }}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', gap: SPACE.xs } });
