import type { ReactElement } from 'react';
import { Page } from '../shared/page';
import { StreakOverview } from './streakOverview';

export const StreakScreen = (): ReactElement => (
  <Page title="Streak">
    <StreakOverview />
  </Page>
);
