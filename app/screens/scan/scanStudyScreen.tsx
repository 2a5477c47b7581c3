import { CommonActions } from '@react-navigation/native';
import { takeWhile } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { createScanNote } from '../../workflows/scan/createScanNote';
import { Fact } from '../ai/fact';
import { PassageCard } from '../bible/passageCard';
import { Page } from '../common/page';
import { type ScreenProps, useRouter } from '../common/routes';

export function ScanStudyScreen({ route }: ScreenProps<'ScanStudy'>): ReactElement {
  const { passage } = route.params;
  const services = useServices();
  const router = useRouter();

  const request = useAction(async () => {
    // This screen can still be tapped while it slides away.
    if (!router.isFocused()) return;
    const params = { noteId: (await createScanNote(services, passage)).id };
    const routes = [
      ...takeWhile(router.getState().routes, ({ name }) => name !== 'Scan'),
      { name: 'Note', params },
      { name: 'Process', params },
    ];
    router.dispatch(
      CommonActions.reset({ index: routes.length - 1, routes } as Parameters<typeof CommonActions.reset>[0]),
    );
  });

  return (
    <Page
      title="Study this passage"
      footer={<Button label="Request study" busy={request.busy} onPress={request.run} />}
    >
      <PassageCard passage={passage} />
      <Fact
        icon="sparkles-outline"
        title="A study, saved as a note"
        detail="AI writes a summary, insights, reflection prompts, a prayer and flashcards, where the passage supports them."
      />
      <Fact
        icon="lock-closed-outline"
        title="Only the passage is sent"
        detail="That means its reference and verse text, never a photo. A study needs an account."
      />
    </Page>
  );
}
