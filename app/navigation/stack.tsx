import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { accountScreens } from '../screens/account/routes';
import { aiScreens } from '../screens/ai/routes';
import { bibleScreens } from '../screens/bible/routes';
import { libraryScreens } from '../screens/library/routes';
import { noteScreens } from '../screens/note/routes';
import { recordScreens } from '../screens/record/routes';
import { reflectionScreens } from '../screens/reflection/routes';
import { reviewScreens } from '../screens/review/routes';
import { scanScreens } from '../screens/scan/routes';
import { settingsScreens } from '../screens/settings/routes';
import type { Routes, ScreenTable } from '../screens/common/routes';
import { layout } from '../styles';
import { ScreenBoundary } from './screenBoundary';
import { Tabs } from './tabs';

const Stack = createStackNavigator<Routes>();

const SCREENS: ScreenTable<Routes> = {
  Tabs: () => Tabs,
  ...accountScreens,
  ...aiScreens,
  ...bibleScreens,
  ...libraryScreens,
  ...noteScreens,
  ...recordScreens,
  ...reflectionScreens,
  ...reviewScreens,
  ...scanScreens,
  ...settingsScreens,
};

export function RootStack(): ReactElement {
  const still = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: layout.fill, animation: still ? 'none' : undefined }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      {Object.entries(SCREENS).map(([name, screen]) => (
        <Stack.Screen key={name} name={name as keyof Routes} getComponent={screen as () => ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
