import type { ReactElement } from 'react';
import { Page } from '../shared/page';

export const BibleScreen = (): ReactElement => <Page title="Bible">{null}</Page>; // SCAFFOLD
