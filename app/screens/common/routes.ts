import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { AccountRoutes } from '../account/routes';
import type { AiRoutes } from '../ai/routes';
import type { BibleRoutes } from '../bible/routes';
import type { LibraryRoutes } from '../library/routes';
import type { NoteRoutes } from '../note/routes';
import type { RecordRoutes } from '../record/routes';
import type { ReflectionRoutes } from '../reflection/routes';
import type { ReviewRoutes } from '../review/routes';
import type { ScanRoutes } from '../scan/routes';
import type { SettingsRoutes } from '../settings/routes';

export type TabRoutes = { Home: undefined; Bible: undefined; Saved: undefined; Library: undefined };

/** Routes carry ids and references, never rows. */
export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  AiRoutes &
  BibleRoutes &
  LibraryRoutes &
  NoteRoutes &
  RecordRoutes &
  ReflectionRoutes &
  ReviewRoutes &
  ScanRoutes &
  SettingsRoutes;

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

/** A subject's screens. Each is behind a function, so that its code runs only once it is opened. */
export type ScreenTable<Subject> = {
  [Name in keyof Subject & keyof Routes]: () => ComponentType<ScreenProps<Name>>;
};

export const useRouter = (): StackNavigationProp<Routes> => useNavigation();
