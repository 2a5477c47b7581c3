import type { ReactElement } from 'react';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { useRecording } from '../../store/recording';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import type { Interruption } from '../../workflows/recording/recordingState';

const CAUSES: Record<Interruption, string> = {
  interrupted: 'A call or another app took the microphone.',
  stalled: 'The phone stopped writing the recording.',
  stopped: 'Recording was stopped from outside the app.',
  failed: 'The microphone stopped working.',
};

/** The one thing most worth knowing about the open recording, if there is any. */
export function RecordingWarning(): ReactElement | null {
  const interruption = useRecording((state) => state.interruption);
  const isSilent = useRecording((state) => state.isSilent);
  const needsScreenOn = useRecording((state) => state.needsScreenOn);
  const openSettings = useAction(useServices().device.openSettings);

  if (interruption) {
    return (
      <Banner
        kind="problem"
        message={`${CAUSES[interruption]} What was recorded is kept. Tap Resume to carry on.`}
      />
    );
  }
  if (isSilent) {
    return (
      <Banner
        kind="problem"
        icon="mic-off-outline"
        message="No sound is reaching the microphone. Check that nothing covers it and that no call is using it."
      />
    );
  }
  if (!needsScreenOn) return null;
  return (
    <Banner message="Notifications are off, so locking the phone or opening the camera pauses this recording. The screen will stay on. Allow notifications for next time.">
      <Button kind="text" label="Open settings" onPress={openSettings.run} />
    </Banner>
  );
}
