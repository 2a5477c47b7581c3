import { sumBy } from 'es-toolkit/math';
import { meterLevel, recordableBytes, recordableMinutes } from '../../../core/audio/recordingRules';
import { followSilence } from '../../../core/audio/silence';
import { UserError } from '../../../core/userError';
import { appendSegment, saveRemark } from '../../db/recordings';
import type { Take, TakeEnding } from '../../ports/recorder';
import type { Context } from '../context';
import { readSegments } from './readSegments';
import { createRecordingNote } from './recordingNote';
import type { Interruption, RecordingStores } from './recordingState';
import { copyTakeAside } from './segmentFiles';
import { type TakeWatch, watchTake } from './watchTake';

interface Owner extends RecordingStores {
  /** Runs work in its turn among the user's commands. */
  enqueue(work: () => Promise<void>): void;
  onFull(): Promise<void>;
}

/** Runs a recording's takes, one at a time. Each pause ends one, so that the system cannot undo a pause. */
export interface TakeRunner {
  /** Opens the next take of the note being recorded, or the first of a new note. */
  open(): Promise<void>;
  pause(interruption: Interruption | null): Promise<void>;
  close(): Promise<void>;
  audioSec(): number;
}

export function createTakeRunner(context: Context, { store, meter, enqueue, onFull }: Owner): TakeRunner {
  const { recorder, files, library } = context;
  let current: { take: Take; watch: TakeWatch } | null = null;
  let earlierSec = 0;

  const whileOpen = (take: Take, work: () => Promise<void>): void =>
    enqueue(async () => (current?.take === take ? work() : undefined));

  function showPaused(interruption: Interruption | null): void {
    store.setState({ phase: 'paused', interruption, isSilent: false });
    meter.setState({ level: 0 });
  }

  function watch(take: Take, noteId: string): TakeWatch {
    const isSilentAt = followSilence(earlierSec, (gap) => {
      saveRemark(library.db, { noteId, kind: 'silence', ...gap }).catch(console.warn);
    });
    return watchTake(context, take, {
      onSound(takeSec, levelDb) {
        const atSec = earlierSec + takeSec;
        const next = { elapsedSec: Math.floor(atSec), isSilent: isSilentAt(atSec, levelDb) };
        const { elapsedSec, isSilent } = store.getState();
        if (next.elapsedSec !== elapsedSec || next.isSilent !== isSilent) store.setState(next);
        meter.setState(({ level }) => ({ level: meterLevel(levelDb, level) }));
      },
      onHold(hold) {
        if (hold) showPaused(hold);
        else store.setState({ phase: 'recording', interruption: null });
        if (hold === 'interrupted') whileOpen(take, () => copyTakeAside(context, noteId, take.path));
      },
      onFull: () => whileOpen(take, onFull),
    });
  }

  async function handleEnding(ending: TakeEnding): Promise<void> {
    // iOS reports a full disk as any other ending.
    if (ending === 'full' || recordableBytes(await files.freeBytes()) === 0) await onFull();
    else await pause(ending);
  }

  async function prepare(): Promise<Take> {
    const freeBytes = await files.freeBytes();
    if (recordableMinutes(freeBytes) < 1)
      throw new UserError('Storage is full. Free some space, then try again.');
    try {
      const take: Take = await recorder.prepare({
        maxBytes: recordableBytes(freeBytes),
        onEnded: (ending) => whileOpen(take, () => handleEnding(ending)),
      });
      return take;
    } catch (cause) {
      throw new UserError(
        'The microphone couldn’t be started. If a call or another app is using it, try again when that ends.',
        { cause },
      );
    }
  }

  async function register({ path }: Take): Promise<string> {
    const { noteId } = store.getState();
    if (noteId === null) {
      earlierSec = 0;
      return createRecordingNote(context, path);
    }
    await appendSegment(library.db, { noteId, path, kind: 'take' });
    return noteId;
  }

  async function open(): Promise<void> {
    const take = await prepare();
    const noteId = await register(take).catch(async (error) => {
      await take.close();
      throw error;
    });
    current = { take, watch: watch(take, noteId) };
    store.setState({ noteId, phase: 'recording', interruption: null });
    try {
      take.start();
    } catch (error) {
      console.warn(error);
      await pause('failed');
    }
  }

  async function close(): Promise<void> {
    if (!current) return;
    const closing = current;
    current = null;
    closing.watch.stop();
    earlierSec += closing.watch.recordedSec();
    // What was written is in the file whether or not the recorder closes cleanly.
    await closing.take.close().catch(console.warn);
  }

  async function pause(interruption: Interruption | null): Promise<void> {
    const { noteId } = store.getState();
    if (!current || noteId === null) return;
    showPaused(interruption);
    await close();
    // A stopwatch also runs over a dead recorder, so later notes are timed from the sound really written.
    earlierSec = sumBy(await readSegments(context, noteId), (segment) => segment.durationSec);
    store.setState({ elapsedSec: Math.floor(earlierSec) });
  }

  return { open, pause, close, audioSec: () => earlierSec + (current?.watch.recordedSec() ?? 0) };
}
