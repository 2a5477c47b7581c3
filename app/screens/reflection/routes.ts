import type { ScreenTable } from '../common/routes';
import { PastDayScreen } from './pastDayScreen';
import { ReflectionScreen } from './reflectionScreen';
import { StreakScreen } from './streakScreen';

export type ReflectionRoutes = {
  Reflection: undefined;
  Streak: undefined;
  PastDay: { date: string };
};

export const reflectionScreens: ScreenTable<ReflectionRoutes> = {
  Reflection: () => ReflectionScreen,
  Streak: () => StreakScreen,
  PastDay: () => PastDayScreen,
};
