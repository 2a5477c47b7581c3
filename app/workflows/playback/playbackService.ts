import { Mutex } from 'async-mutex';
import { clamp } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { partAt } from '../../../core/notes/timeline';
import { UserError } from '../../../core/userError';
import { findPlayable, findPlaybackPosition, type Playable, savePlaybackPosition } from '../../db/playback';
import type { Unsubscribe } from '../../ports/device';
import type { Track, TrackStatus } from '../../ports/player';
import type { Context, Service } from '../context';
import type { RecordingService } from '../recording/recordingService';

interface PlaybackState {
  /** The note that was last played or moved. */
  noteId: string | null;
  /** In the note's whole audio, however many parts it has. */
  positionSec: number;
  playing: boolean;
  /** The place that `play` was last given, by which a button knows the sound for its own. */
  cuedSec?: number;
}

/** One note plays at a time. Commands run in the order given, and show their own failures. */
export interface PlaybackService extends Service {
  store: StoreApi<PlaybackState>;
  /** From that place, or else from where it last stopped. */
  play(noteId: string, fromSec?: number): Promise<void>;
  pause(noteId: string): Promise<void>;
  /** `seek` and `skip` neither start nor stop the sound. */
  seek(noteId: string, toSec: number): Promise<void>;
  skip(noteId: string, bySec: number): Promise<void>;
}

type Part = ReturnType<typeof partAt>;

const IDLE: PlaybackState = { noteId: null, positionSec: 0, playing: false };
const REMEMBER_EVERY_SEC = 5;

const unplayable = (cause?: unknown): UserError =>
  new UserError('This audio couldn’t be played. Its file may be missing or damaged.', { cause });

export function createPlaybackService(
  { library, files, player, preferences, notices }: Context,
  recording: Pick<RecordingService, 'store'>,
): PlaybackService {
  const store = createStore(() => IDLE);
  const queue = new Mutex();
  let audio: Playable | null = null;
  let open: { part: Part; track: Track } | null = null;
  let seeking = false;
  let rememberedSec = 0;
  let subscriptions: Unsubscribe[] = [];

  const isRecording = (): boolean => recording.store.getState().noteId !== null;
  const inTurn = (work: () => unknown): Promise<void> =>
    queue.runExclusive(async () => void (await work())).catch(notices.showFailure);

  /** Listening must go on when the disk is too full to note the place. */
  function remember(): void {
    const { positionSec } = store.getState();
    if (!audio || positionSec === rememberedSec) return;
    rememberedSec = positionSec;
    savePlaybackPosition(library.db, audio.noteId, positionSec).catch(console.warn);
  }

  function closeTrack(): void {
    open?.track.close();
    open = null;
  }

  function forget(): void {
    closeTrack();
    audio = null;
    store.setState(IDLE);
  }

  function putAway(): void {
    remember();
    forget();
  }

  async function load(noteId: string): Promise<Playable> {
    if (audio?.noteId === noteId) return audio;
    const found = await findPlayable(library.db, noteId);
    if (!found) throw new UserError('This note no longer has its audio.');
    const positionSec = await findPlaybackPosition(library.db, noteId);
    putAway();
    rememberedSec = positionSec;
    store.setState({ noteId, positionSec });
    return (audio = found);
  }

  function follow(noteId: string, part: Part, { state, positionSec: withinSec }: TrackStatus): void {
    if (state === 'ended' || state === 'failed') {
      void inTurn(() => {
        if (open?.part !== part) return;
        closeTrack();
        if (state === 'ended') return move(noteId, () => part.startSec + part.durationSec, {});
        putAway();
        throw unplayable();
      });
    } else if (!seeking) {
      const positionSec = part.startSec + Math.min(withinSec, part.durationSec);
      store.setState({ positionSec, playing: state === 'playing' });
      if (state === 'paused' || Math.abs(positionSec - rememberedSec) >= REMEMBER_EVERY_SEC) remember();
    }
  }

  /** Brings the native player to the state in the store. A file is opened only in order to be heard. */
  async function cue({ noteId, title, speaker, parts, durationSec }: Playable): Promise<void> {
    const { positionSec, playing } = store.getState();
    const part = partAt(parts, positionSec);
    if (open?.part.uri !== part.uri || positionSec === durationSec) closeTrack();
    if (playing && !open) {
      const source = { url: await files.urlOf(part.uri), title, speaker };
      open = { part, track: await player.open(source, (status) => follow(noteId, part, status)) };
      open.track.setSpeed(preferences.store.getState().playbackSpeed);
    }
    await open?.track.seek(positionSec - part.startSec);
    if (playing && !isRecording()) open?.track.play();
  }

  async function move(
    noteId: string,
    placeFrom: (positionSec: number, durationSec: number) => number,
    start?: Pick<PlaybackState, 'cuedSec'>,
  ): Promise<void> {
    if (start && isRecording()) throw new UserError('Audio can’t play while you’re recording.');
    const loaded = await load(noteId);
    const before = store.getState();
    const positionSec = clamp(placeFrom(before.positionSec, loaded.durationSec), 0, loaded.durationSec);
    const playing = (start !== undefined || before.playing) && positionSec < loaded.durationSec;
    store.setState({ ...start, positionSec, playing });
    remember();
    seeking = true;
    try {
      await cue(loaded);
    } catch (cause) {
      forget();
      throw unplayable(cause);
    } finally {
      seeking = false;
    }
  }

  async function stopIfRemoved(): Promise<void> {
    if (audio && !isEqual(audio.parts, (await findPlayable(library.db, audio.noteId))?.parts)) forget();
  }

  return {
    store,
    play: (noteId, fromSec) =>
      inTurn(() => move(noteId, (at, end) => fromSec ?? (at < end ? at : 0), { cuedSec: fromSec })),
    seek: (noteId, toSec) => inTurn(() => move(noteId, () => toSec)),
    skip: (noteId, bySec) => inTurn(() => move(noteId, (at) => at + bySec)),
    pause: (noteId) =>
      inTurn(() => {
        if (audio?.noteId !== noteId) return;
        open?.track.pause();
        store.setState({ playing: false });
        remember();
      }),
    async launch() {
      subscriptions = [
        library.onChange((tables) => audio && tables.includes('notes') && inTurn(stopIfRemoved)),
        // Closed and not merely paused, or the lock screen could start it again.
        recording.store.subscribe(({ noteId }, before) => noteId && !before.noteId && inTurn(putAway)),
        preferences.store.subscribe(({ playbackSpeed }) => open?.track.setSpeed(playbackSpeed)),
      ];
    },
    async shutDown() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      await inTurn(putAway);
    },
  };
}
