import type { ReactElement } from 'react';
import { Page } from '../shared/page';

export const ScanScreen = (): ReactElement => <Page title="Scan">{null}</Page>; // SCAFFOLD
