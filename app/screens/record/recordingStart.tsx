import type { ReactElement } from 'react';
import { plural } from '../../../core/plural';
import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/dialog';
import { EmptyState } from '../../components/states';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { Page } from '../common/page';
import { useRouter } from '../common/routes';
import { RecordingHead } from './recordingHead';
import { useRecordingStart } from './useRecordingStart';

/** Record before there is a recording: the reminder, a warning about space, or why it could not start. */
export function RecordingStart(): ReactElement {
  const router = useRouter();
  const { step, proceed } = useRecordingStart();
  const openSettings = useAction(useServices().device.openSettings);

  if (step.kind === 'denied') {
    return (
      <Page title="Record">
        <EmptyState
          icon="mic-off-outline"
          title="The microphone is off"
          hint="Sundayleaf needs the microphone to record a sermon. Allow it in your phone’s settings. Recordings stay on this phone unless you choose to send them."
        >
          <Button label="Open settings" onPress={openSettings.run} />
          <Button kind="outlined" label="Try again" onPress={proceed} />
        </EmptyState>
      </Page>
    );
  }
  if (step.kind === 'littleRoom') {
    return (
      <Page title="Record">
        <EmptyState
          icon="alert-circle-outline"
          title="Storage is nearly full"
          hint={`There is room for about ${plural(step.minutes, 'minute')}. If it runs out, recording will stop and keep what it has.`}
        >
          <Button label="Record anyway" onPress={proceed} />
        </EmptyState>
      </Page>
    );
  }
  if (step.kind === 'failed') {
    return (
      <Page title="Record">
        <EmptyState icon="alert-circle-outline" title="Recording didn’t start" hint={step.reason}>
          <Button label="Try again" onPress={proceed} />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page title={null} scroll={false}>
      <RecordingHead />
      {step.kind === 'reminder' && (
        <ConfirmDialog
          visible
          title="Before you record"
          message="Record only when you have permission from the speaker or the church. The recording stays on this phone unless you choose to send it."
          confirmLabel="Start recording"
          onConfirm={proceed}
          onDismiss={() => router.goBack()}
        />
      )}
    </Page>
  );
}
