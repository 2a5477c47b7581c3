import type { ReactElement } from 'react';
import { Page } from '../shared/page';

export const AskScreen = (): ReactElement => <Page title="Ask">{null}</Page>; // SCAFFOLD
