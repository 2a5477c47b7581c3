import type { ReactElement } from 'react';
import { Page } from '../shared/page';

export const ShareScreen = (): ReactElement => <Page title="Share">{null}</Page>; // SCAFFOLD
