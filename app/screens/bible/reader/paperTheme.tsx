import { useIsFocused } from '@react-navigation/native';
import { mapValues } from 'es-toolkit/object';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { PAPERS } from '../../../constants/reader';
import { usePreference } from '../../../store/services';
import { type Theme, THEMES } from '../../../theme';

const PAPER_THEMES = mapValues(PAPERS, ({ base, page, card, scripture }): Theme => {
  const theme = THEMES[base];
  return {
    ...theme,
    palette: { ...theme.palette, page, card, scripture },
    colors: { ...theme.colors, background: page, surface: page },
  };
});

/** Draws all inside it, sheets and dialogs included, on the paper that the user reads on. */
export function PaperTheme({ children }: { children: ReactNode }): ReactElement {
  const [paper] = usePreference('readerPaper');
  const appTheme = useTheme<Theme>();
  const theme = paper === 'auto' ? appTheme : PAPER_THEMES[paper];
  return (
    <ThemeProvider theme={theme}>
      {useIsFocused() && <StatusBar style={theme.dark ? 'light' : 'dark'} />}
      {children}
    </ThemeProvider>
  );
}
