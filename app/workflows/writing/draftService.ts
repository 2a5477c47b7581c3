import { Mutex } from 'async-mutex';
import { type Paragraph, retimeParagraphs } from '../../../core/notes/paragraphTimes';
import { changeNote, findNote } from '../../db/notes';
import type { Unsubscribe } from '../../ports/device';
import type { Context, Service } from '../context';

/** Holds what is typed in a note until it is stored, so that no screen has to outlive its last keystroke. */
export interface DraftService extends Service {
  /** Takes the whole text after a keystroke, and the place in the audio. It does no work on the text. */
  type(noteId: string, text: string, atSec: number | null): void;
  /** Stores everything typed so far. False when some could not be; the user is told, and it is tried again. */
  flush(): Promise<boolean>;
  /** Tells the note's newest text, stored or not: at first, and then whenever it may have changed. */
  watch(noteId: string, listener: (text: string) => void): Unsubscribe;
}

interface Draft {
  text: string;
  atSec: number | null;
}

/** Counted from the first unsaved keystroke and not the last, so that typing which never pauses is stored too. */
const SAVE_WITHIN_MS = 500;
const RETRY_MS = 3000;

export function createDraftService({ library, clock, device, notices }: Context): DraftService {
  const unsaved = new Map<string, Draft>();
  const watchers = new Set<{ noteId: string; listener: (text: string) => void }>();
  // Reads take turns with saves, or a row read before a save could be told after it.
  const queue = new Mutex();
  let lastCut: { noteId: string; paragraphs: Paragraph[] } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failing = false;
  let subscriptions: Unsubscribe[] = [];

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  async function save(noteId: string, draft: Draft): Promise<void> {
    await library.transaction(async (tx) => {
      const note = await findNote(tx, noteId);
      if (!note || note.userText === draft.text) return;
      const pastable = lastCut?.noteId === noteId ? lastCut.paragraphs : [];
      const { cut, ...changes } = retimeParagraphs(note, draft.text, draft.atSec, pastable);
      await changeNote(tx, noteId, changes, clock.now());
      lastCut = { noteId, paragraphs: cut };
    });
    if (unsaved.get(noteId) === draft) unsaved.delete(noteId);
  }

  function flush(): Promise<boolean> {
    cancelTimer();
    return queue.runExclusive(async () => {
      try {
        for (const [noteId, draft] of [...unsaved]) await save(noteId, draft);
        failing = false;
      } catch (error) {
        if (!failing) {
          notices.showFailure(
            error,
            'Your latest typing isn’t saved yet. Free up space and keep the app open.',
          );
        }
        failing = true;
        timer ??= setTimeout(flush, RETRY_MS);
      }
      return !failing;
    });
  }

  function tellWatchers(): void {
    queue
      .runExclusive(async () => {
        for (const watcher of watchers) {
          const note = unsaved.has(watcher.noteId) ? null : await findNote(library.db, watcher.noteId);
          const text = unsaved.get(watcher.noteId)?.text ?? note?.userText;
          if (text !== undefined && watchers.has(watcher)) watcher.listener(text);
        }
      })
      .catch(notices.showFailure);
  }

  return {
    flush,
    type(noteId, text, atSec) {
      unsaved.set(noteId, { text, atSec: atSec ?? unsaved.get(noteId)?.atSec ?? null });
      timer ??= setTimeout(flush, SAVE_WITHIN_MS);
    },
    watch(noteId, listener) {
      const watcher = { noteId, listener };
      watchers.add(watcher);
      tellWatchers();
      return () => void watchers.delete(watcher);
    },
    async launch() {
      subscriptions = [
        library.onChange((tables) => tables.includes('notes') && tellWatchers()),
        // Android stops timers as soon as the app leaves the front.
        device.onForegroundChange(flush),
      ];
    },
    async shutDown() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      await flush();
      cancelTimer();
      unsaved.clear();
      lastCut = null;
    },
  };
}
