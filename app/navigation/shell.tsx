import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useIsPageCovered } from '../components/coveringSheets';
import { TapShield } from '../components/tapShield';
import { NoticeBar } from '../screens/common/noticeBar';
import type { Routes } from '../screens/common/routes';
import { usePreference } from '../store/services';
import { layout } from '../styles';
import { THEMES } from '../theme';
import { RootStack } from './stack';
import { useReminderOpening } from './useReminderOpening';

function BehindSheets({ children }: { children: ReactNode }): ReactElement {
  const covered = useIsPageCovered();
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      style={layout.fill}
    >
      {children}
    </View>
  );
}

export function Shell(): ReactElement {
  const [chosen] = usePreference('theme');
  const system = useColorScheme();
  const theme = (chosen === 'system' ? system : chosen) === 'dark' ? THEMES.dark : THEMES.light;
  const navigation = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);

  useReminderOpening(ready ? navigation : null);
  useEffect(() => void setBackgroundColorAsync(theme.palette.page), [theme]);

  // Paper is inside the container, so that what its portals hold can navigate.
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme.navigation}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <PaperProvider theme={theme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <BehindSheets>
          <RootStack />
        </BehindSheets>
        <NoticeBar />
      </PaperProvider>
      <TapShield />
    </NavigationContainer>
  );
}
