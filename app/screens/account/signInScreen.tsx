import type { ReactElement } from 'react';
import { Page } from '../shared/page';

export const SignInScreen = (): ReactElement => <Page title="SignIn">{null}</Page>; // SCAFFOLD
