import type { ScreenTable } from '../shared/routes';
import { SignInScreen } from './signInScreen';

export type AccountRoutes = {
  SignIn: undefined;
};

export const accountScreens: ScreenTable<AccountRoutes> = {
  SignIn: () => SignInScreen,
};
