import type { ReactElement } from 'react';
import { Page } from '../shared/page';

export const SettingsScreen = (): ReactElement => <Page title="Settings">{null}</Page>; // SCAFFOLD
