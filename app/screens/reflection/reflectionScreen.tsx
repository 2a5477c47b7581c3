import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { useCurrentReflection } from '../../store/reflection';
import { Page } from '../common/page';
import { PendingPage } from '../common/pendingPage';
import { useRouter } from '../common/routes';
import { StepsPage } from './stepsPage';
import { StreakOverview } from './streakOverview';

export function ReflectionScreen(): ReactElement {
  const router = useRouter();
  const query = useCurrentReflection();
  const reflection = query.data;

  if (!reflection) return <PendingPage title="Daily Reflection" query={query} />;
  return reflection.saved?.completedAt ? (
    <Page title="Day complete" footer={<Button label="Done" onPress={() => router.goBack()} />}>
      <StreakOverview />
    </Page>
  ) : (
    <StepsPage key={reflection.date} reflection={reflection} />
  );
}
