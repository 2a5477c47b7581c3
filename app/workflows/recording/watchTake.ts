import { recordableBytes } from '../../../core/audio/recordingRules';
import type { Take } from '../../ports/recorder';
import type { Context } from '../context';

/** A take that is open but not recording: the system paused it, or its file stopped growing. */
export type Hold = 'interrupted' | 'stalled';

interface Listener {
  onSound(atSec: number, levelDb: number): void;
  /** Null when the take carries on by itself. */
  onHold(hold: Hold | null): void;
  onFull(): void;
}

export interface TakeWatch {
  /** How long the take has recorded. It stands still during a hold. */
  recordedSec(): number;
  stop(): void;
}

const METER_TICK_MS = 125;
const FILE_CHECK_MS = 1000;
/** Well past the few seconds that an encoder may buffer. */
const STALL_SEC = 10;

/** The recorder reports few of its faults, so this polls it, its file and the disk. */
export function watchTake(
  { files, device }: Pick<Context, 'files' | 'device'>,
  take: Take,
  listener: Listener,
): TakeWatch {
  let isWatching = true;
  let hold: Hold | null = null;
  let isStalled = false;
  let stopwatchSec = 0;
  let beforeResetSec = 0;
  let recordedSec = 0;
  let lastGrowth = { size: 0, atSec: 0 };

  function tick(): void {
    const { isRecording, elapsedSec, levelDb } = take.read();
    if (isRecording) {
      if (hold === 'interrupted' && elapsedSec < stopwatchSec) beforeResetSec += stopwatchSec;
      stopwatchSec = elapsedSec;
    }
    const before = hold;
    if (!isRecording) hold = 'interrupted';
    else hold = isStalled ? 'stalled' : null;
    if (hold !== before) listener.onHold(hold);
    if (hold) return;
    recordedSec = beforeResetSec + stopwatchSec;
    listener.onSound(recordedSec, levelDb);
  }

  async function checkFile(): Promise<void> {
    tick();
    const atSec = beforeResetSec + stopwatchSec;
    const [size, freeBytes] = await Promise.all([files.size(take.path), files.freeBytes()]);
    if (!isWatching) return;
    if (size !== null && size !== lastGrowth.size) lastGrowth = { size, atSec };
    isStalled = atSec - lastGrowth.atSec >= STALL_SEC;
    if (recordableBytes(freeBytes) === 0) listener.onFull();
  }

  const fileTimer = setInterval(() => checkFile().catch(console.warn), FILE_CHECK_MS);
  let meterTimer = setInterval(tick, METER_TICK_MS);
  const stopListening = device.onForegroundChange((inForeground) => {
    clearInterval(meterTimer);
    if (inForeground) meterTimer = setInterval(tick, METER_TICK_MS);
  });

  return {
    recordedSec() {
      // Android stops timers behind the camera, so the last tick may be long past.
      if (isWatching) tick();
      return recordedSec;
    },
    stop() {
      isWatching = false;
      clearInterval(fileTimer);
      clearInterval(meterTimer);
      stopListening();
    },
  };
}
