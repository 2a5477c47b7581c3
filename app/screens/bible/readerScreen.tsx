import type { ReactElement } from 'react';
import { Page } from '../shared/page';

export const ReaderScreen = (): ReactElement => <Page title="Reader">{null}</Page>; // SCAFFOLD
