import type { ReactElement } from 'react';
import { Page } from '../shared/page';

export const NoteScreen = (): ReactElement => <Page title="Note">{null}</Page>; // SCAFFOLD
