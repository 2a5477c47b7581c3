import type { ReactElement } from 'react';
import { Page } from '../common/page';
import { StreakOverview } from './streakOverview';

export const StreakScreen = (): ReactElement => (
  <Page title="Streak">
    <StreakOverview />
  </Page>
);
