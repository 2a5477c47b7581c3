import type { ReactElement } from 'react';
import { Page } from '../shared/page';

export const LibraryScreen = (): ReactElement => <Page title="Library">{null}</Page>; // SCAFFOLD
