import { useEffect, useState } from 'react';
import { recordableMinutes } from '../../../core/audio/recordingRules';
import { messageFor } from '../../../core/userError';
import { useServices } from '../../store/services';
import type { Services } from '../../workflows/services';

/** What stands between opening Record and recording. */
export type StartStep =
  | { kind: 'starting' | 'reminder' | 'denied' }
  | { kind: 'littleRoom'; minutes: number }
  | { kind: 'failed'; reason: string };

const STARTING: StartStep = { kind: 'starting' };
const SERMON_MINUTES = 60;

/** Goes on from a step that the user has answered, as far as the next one that needs them. */
async function stepAfter(
  { kind }: StartStep,
  { preferences, files, recording }: Services,
): Promise<StartStep> {
  try {
    if (kind === 'reminder') await preferences.change({ recordingReminderSeen: true });
    if (!preferences.store.getState().recordingReminderSeen) return { kind: 'reminder' };

    const minutes = recordableMinutes(await files.freeBytes());
    if (kind !== 'littleRoom' && minutes > 0 && minutes < SERMON_MINUTES)
      return { kind: 'littleRoom', minutes };

    return (await recording.start()) ? STARTING : { kind: 'denied' };
  } catch (error) {
    return {
      kind: 'failed',
      reason: messageFor(error, 'Check that the phone has free space, then try again.'),
    };
  }
}

/** Starts recording at once, unless there is something to ask first. */
export function useRecordingStart(): { step: StartStep; proceed: () => void } {
  const services = useServices();
  const [step, setStep] = useState(STARTING);
  useEffect(() => void stepAfter(STARTING, services).then(setStep), [services]);

  function proceed(): void {
    setStep(STARTING);
    void stepAfter(step, services).then(setStep);
  }
  return { step, proceed };
}
