import type { ReactElement } from 'react';
import { Page } from '../shared/page';

export const SavedScreen = (): ReactElement => <Page title="Saved">{null}</Page>; // SCAFFOLD
