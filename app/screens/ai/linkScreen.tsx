import type { ReactElement } from 'react';
import { Page } from '../shared/page';

export const LinkScreen = (): ReactElement => <Page title="Link">{null}</Page>; // SCAFFOLD
