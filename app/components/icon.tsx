import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { Tone } from '../constants/colors';
import { ICON_SIZE } from '../constants/layout';
import { usePalette } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  tone?: Tone;
}

/** Decoration: the control around it carries the name. The smallest size stands in a line of text, and grows with it. */
export function Icon({ name, size = 'row', tone = 'text' }: Props): ReactElement {
  return (
    <Ionicons
      name={name}
      size={ICON_SIZE[size]}
      color={usePalette()[tone]}
      allowFontScaling={size === 'meta'}
      maxFontSizeMultiplier={2}
      aria-hidden
    />
  );
}
