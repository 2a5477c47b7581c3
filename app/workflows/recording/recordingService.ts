import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { awaitsResult } from '../../../core/notes/status';
import { UserError } from '../../../core/userError';
import { findNote } from '../../db/notes';
import { listSegments, saveRemark } from '../../db/recordings';
import type { Context, Service } from '../context';
import { finishRecording } from './finishRecording';
import { NOT_RECORDING, type RecordingStores } from './recordingState';
import { recoverRecordings } from './recoverRecordings';
import { discardSegments } from './segmentFiles';
import { createTakeRunner } from './takeRunner';

/** Owns the microphone and the audio mode. A command that does not fit the moment does nothing. */
export interface RecordingService extends Service, RecordingStores {
  /** Records into a new draft note. False when the microphone is refused. */
  start(): Promise<boolean>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
  /** How far into its audio the open recording is; null when there is none. */
  audioSec(): number | null;
  /** Tries again to save a recording that there was no room for. */
  saveAgain(noteId: string): Promise<void>;
  /** Call before deleting notes: ends the recording of any of them, and removes audio not yet saved to them. */
  discard(noteIds: string[]): Promise<void>;
  /** Resolves once no recording is being saved or recovered. */
  settled(): Promise<void>;
}

const STORAGE_FULL = 'Storage is full. Recording has stopped, and what was recorded is kept.';

export function createRecordingService(context: Context): RecordingService {
  const { recorder, library, notices, device } = context;
  const store = createStore(() => NOT_RECORDING);
  const meter = createStore(() => ({ level: 0 }));
  const queue = new Mutex();
  const inTurn =
    <Args extends unknown[], Result>(command: (...args: Args) => Promise<Result>) =>
    (...args: Args): Promise<Result> =>
      queue.runExclusive(() => command(...args));
  const takes = createTakeRunner(context, {
    store,
    meter,
    enqueue: (work) => void queue.runExclusive(work).catch(console.warn),
    onFull: () => stop({ isFull: true }),
  });

  async function release(): Promise<void> {
    await takes.close();
    await recorder.setMode('playback').catch(console.warn);
    store.setState(NOT_RECORDING);
    meter.setState({ level: 0 });
  }

  async function start(): Promise<boolean> {
    if (store.getState().noteId !== null) return true;
    const reach = await recorder.requestAccess();
    if (!reach) return false;
    device.haptic('tap');
    try {
      await recorder.setMode(reach);
      await takes.open();
    } catch (error) {
      await release();
      throw error;
    }
    store.setState({ needsScreenOn: reach === 'foreground' });
    return true;
  }

  async function resume(): Promise<void> {
    const { phase, interruption } = store.getState();
    if (phase !== 'paused') return;
    // A take that the system paused is still open, in case it carries on.
    await takes.pause(interruption);
    await takes.open();
  }

  async function stop({ isFull = false } = {}): Promise<void> {
    const { noteId } = store.getState();
    if (noteId === null) return;
    store.setState({ phase: 'saving', interruption: null, isSilent: false });
    try {
      await takes.close();
      const { durationSec, isRepackaged } = await finishRecording(context, noteId);
      if (isFull || !isRepackaged) notices.show(STORAGE_FULL);
      else if (durationSec === 0) notices.show('No sound was recorded. Your notes are saved.');
      if (isFull)
        await saveRemark(library.db, { noteId, kind: 'storageFull', startSec: 0, endSec: durationSec });
    } catch (error) {
      notices.showFailure(
        error,
        isFull ? STORAGE_FULL : 'The recording is kept, but isn’t saved to its note yet.',
      );
    }
    await release();
    device.haptic('success');
  }

  async function saveAgain(noteId: string): Promise<void> {
    const note = await findNote(library.db, noteId);
    if (!note || store.getState().noteId === noteId) return;
    if (awaitsResult(note.status))
      throw new UserError('This audio is being processed. Finish saving when that is done.');
    const finished = await finishRecording(context, noteId).catch(console.warn);
    if (!finished?.isRepackaged)
      throw new UserError('There still isn’t room. Free more space, then try again.');
  }

  async function discard(noteIds: string[]): Promise<void> {
    const isDoomed = ({ noteId }: { noteId: string | null }): boolean => noteIds.some((id) => id === noteId);
    if (isDoomed(store.getState())) await release();
    await discardSegments(context, (await listSegments(library.db)).filter(isDoomed));
  }

  async function launch(): Promise<void> {
    await release();
    await recoverRecordings(context);
  }

  return {
    store,
    meter,
    start: inTurn(start),
    pause: inTurn(() => takes.pause(null)),
    resume: inTurn(resume),
    stop: inTurn(() => stop()),
    audioSec: () => (store.getState().noteId === null ? null : takes.audioSec()),
    saveAgain: inTurn(saveAgain),
    discard: inTurn(discard),
    settled: () => queue.waitForUnlock(),
    launch: inTurn(launch),
    shutDown: inTurn(release),
  };
}
