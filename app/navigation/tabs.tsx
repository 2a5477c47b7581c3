import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { BibleScreen } from '../screens/bible/bibleScreen';
import { HomeScreen } from '../screens/home/homeScreen';
import { LibraryScreen } from '../screens/library/libraryScreen';
import { SavedScreen } from '../screens/saved/savedScreen';
import type { TabRoutes } from '../screens/common/routes';
import { ScreenBoundary } from './screenBoundary';
import { TabBar } from './tabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const still = useReducedMotion();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, animation: still ? 'none' : 'fade' }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Bible" getComponent={() => BibleScreen} />
      <Tab.Screen name="Saved" getComponent={() => SavedScreen} />
      <Tab.Screen name="Library" getComponent={() => LibraryScreen} />
    </Tab.Navigator>
  );
}
