import type { ReactElement } from 'react';
import { Page } from '../shared/page';

export const HomeScreen = (): ReactElement => <Page title="Sundayleaf">{null}</Page>; // SCAFFOLD
