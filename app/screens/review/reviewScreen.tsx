import type { ReactElement } from 'react';
import { Page } from '../shared/page';

export const ReviewScreen = (): ReactElement => <Page title="Review">{null}</Page>; // SCAFFOLD
