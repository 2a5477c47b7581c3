import type { ReactElement } from 'react';
import { Page } from '../shared/page';

export const ReflectionScreen = (): ReactElement => <Page title="Reflection">{null}</Page>; // SCAFFOLD
