import type { ScreenTable } from '../common/routes';
import { ResetLinkScreen } from './resetLinkScreen';
import { SignInScreen } from './signInScreen';

export type AccountRoutes = {
  SignIn: undefined;
  ResetLink: { email: string };
};

export const accountScreens: ScreenTable<AccountRoutes> = {
  SignIn: () => SignInScreen,
  ResetLink: () => ResetLinkScreen,
};
