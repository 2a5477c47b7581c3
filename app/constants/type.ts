import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoSerif_400Regular } from '@expo-google-fonts/noto-serif/400Regular';
import { NotoSerif_400Regular_Italic } from '@expo-google-fonts/noto-serif/400Regular_Italic';
import { NotoSerif_700Bold } from '@expo-google-fonts/noto-serif/700Bold';
import type { TextStyle } from 'react-native';

/** Each weight is a face of its own, so styles never set `fontWeight`. */
export const FONT = {
  sans: 'Inter-Regular',
  sansStrong: 'Inter-SemiBold',
  serif: 'NotoSerif-Regular',
  serifItalic: 'NotoSerif-Italic',
  serifStrong: 'NotoSerif-Bold',
} as const;

export const FONT_FILES = {
  [FONT.sans]: Inter_400Regular,
  [FONT.sansStrong]: Inter_600SemiBold,
  [FONT.serif]: NotoSerif_400Regular,
  [FONT.serifItalic]: NotoSerif_400Regular_Italic,
  [FONT.serifStrong]: NotoSerif_700Bold,
  ...Ionicons.font,
};

const face = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const TYPE = {
  figure: { ...face(FONT.sansStrong, 42, 52), fontVariant: ['tabular-nums'] },
  heading: face(FONT.sansStrong, 24, 32),
  title: face(FONT.sansStrong, 20, 26),
  subtitle: face(FONT.sansStrong, 18, 24),
  label: face(FONT.sansStrong, 16, 22),
  body: face(FONT.sans, 16, 24),
  smallLabel: face(FONT.sansStrong, 14, 20),
  secondary: face(FONT.sans, 14, 20),
  meta: face(FONT.sans, 13, 18),
  serifFigure: face(FONT.serifStrong, 44, 58),
  serifHeading: face(FONT.serifStrong, 28, 38),
  serifTitle: face(FONT.serifStrong, 22, 30),
  serifSubtitle: face(FONT.serifStrong, 20, 28),
  serifLabel: face(FONT.serifStrong, 16, 24),
  scripture: face(FONT.serif, 16, 26),
  reading: face(FONT.serif, 18, 30),
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof TYPE;
