import type { ReactElement } from 'react';
import { Page } from '../shared/page';

export const ProcessScreen = (): ReactElement => <Page title="Process">{null}</Page>; // SCAFFOLD
