import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';
import { DARK, LIGHT, type Palette } from './constants/colors';
import { FONT } from './constants/type';

export interface Theme extends MD3Theme {
  palette: Palette;
  navigation: NavigationTheme;
}

/** Every Material role is set, or Paper's default purples would show through. */
function buildTheme(paper: MD3Theme, navigation: NavigationTheme, palette: Palette): Theme {
  const { page, card, line, outline, accent, onAccent, accentWash, text, hint, danger, scrim } = palette;
  return {
    ...paper,
    palette,
    fonts: configureFonts({ config: { fontFamily: FONT.sans, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...paper.colors,
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: accentWash,
      onPrimaryContainer: text,
      secondary: accent,
      onSecondary: onAccent,
      secondaryContainer: accentWash,
      onSecondaryContainer: text,
      tertiary: accent,
      onTertiary: onAccent,
      tertiaryContainer: accentWash,
      onTertiaryContainer: text,
      background: page,
      onBackground: text,
      surface: page,
      onSurface: text,
      surfaceVariant: card,
      onSurfaceVariant: hint,
      inverseSurface: palette.notice,
      inverseOnSurface: palette.onNotice,
      inversePrimary: palette.onNotice,
      outline,
      outlineVariant: line,
      error: danger,
      backdrop: scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
    navigation: {
      ...navigation,
      colors: { primary: accent, background: page, card: page, text, border: line, notification: accent },
    },
  };
}

export const THEMES = {
  light: buildTheme(MD3LightTheme, DefaultTheme, LIGHT),
  dark: buildTheme(MD3DarkTheme, DarkTheme, DARK),
};

export const usePalette = (): Palette => useTheme<Theme>().palette;
