import type { AudioRange } from './audioRange';

/** Below the hush of a room at prayer: the microphone is covered, or a call has taken it. */
const SILENCE_DB = -70;
const LONG_SILENCE_SEC = 15;
const REPORT_EVERY_SEC = 5;

/**
 * Follows the input level from `startSec` on. The function that it gives takes each reading and tells whether
 * a long silence is under way. `onGap` hears of that silence as it grows, and once more when it ends.
 */
export function followSilence(
  startSec: number,
  onGap: (gap: AudioRange) => void,
): (atSec: number, levelDb: number) => boolean {
  let lastSoundSec = startSec;
  let reportedSec: number | null = null;

  return (atSec, levelDb) => {
    const gap = { startSec: lastSoundSec, endSec: atSec };
    if (levelDb > SILENCE_DB) {
      // A reading that comes late covers time in which nothing was measured.
      if (reportedSec !== null) onGap({ ...gap, endSec: Math.min(atSec, reportedSec + REPORT_EVERY_SEC) });
      lastSoundSec = atSec;
      reportedSec = null;
    } else if (
      atSec >= (reportedSec === null ? lastSoundSec + LONG_SILENCE_SEC : reportedSec + REPORT_EVERY_SEC)
    ) {
      reportedSec = atSec;
      onGap(gap);
    }
    return reportedSec !== null;
  };
}
