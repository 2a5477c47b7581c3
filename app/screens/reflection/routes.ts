import type { ScreenTable } from '../shared/routes';
import { ReflectionScreen } from './reflectionScreen';

export type ReflectionRoutes = {
  Reflection: undefined;
};

export const reflectionScreens: ScreenTable<ReflectionRoutes> = {
  Reflection: () => ReflectionScreen,
};
