import type { ReactElement } from 'react';
import { Page } from '../shared/page';

export const RecordScreen = (): ReactElement => <Page title="Record">{null}</Page>; // SCAFFOLD
