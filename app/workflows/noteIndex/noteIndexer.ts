import { Mutex } from 'async-mutex';
import { debounce } from 'es-toolkit/function';
import { joinLines } from '../../../core/library/timedLine';
import type { Db } from '../../db/db';
import { readPartLines } from '../../db/indexedText';
import type { Library } from '../../db/library';
import { listStaleParts, replaceIndexedPart } from '../../db/noteIndex';
import type { Unsubscribe } from '../../ports/device';
import type { Context, Service } from '../context';
import { logFailure } from '../logFailure';
import { referencesInPart } from './partReferences';

const SOURCE_TABLES = ['notes', 'ai_results', 'attachments', 'flashcards'];
/** Screens share the library's queue, and wait for at most one batch. */
const NOTES_PER_BATCH = 5;
const QUIET_MS = 2000;

/** False when nothing was stale. */
async function indexBatch(tx: Db): Promise<boolean> {
  const parts = await listStaleParts(tx, NOTES_PER_BATCH);
  for (const stale of parts) {
    const lines = (await readPartLines(tx, [stale.noteId], stale.part)).get(stale.noteId) ?? [];
    const references = await referencesInPart(tx, stale.noteId, stale.part, lines);
    await replaceIndexedPart(tx, stale, { text: joinLines(lines), references });
  }
  return parts.length > 0;
}

/** Brings the search and Scripture indexes up to date with what the triggers marked. */
export async function indexStaleNotes(library: Library, isWanted: () => boolean = () => true): Promise<void> {
  while (isWanted() && (await library.transaction(indexBatch)));
}

export function createNoteIndexer({ library }: Pick<Context, 'library'>): Service {
  const turns = new Mutex();
  let stopListening: Unsubscribe | null = null;

  // What fails stays marked, and the next change or launch tries it again.
  const catchUp = (): Promise<void> =>
    turns.runExclusive(() => indexStaleNotes(library, () => stopListening !== null)).catch(logFailure);
  const catchUpWhenQuiet = debounce(catchUp, QUIET_MS);

  return {
    async launch() {
      stopListening = library.onChange((tables) => {
        if (tables.some((table) => SOURCE_TABLES.includes(table))) catchUpWhenQuiet();
      });
      await catchUp();
    },
    async shutDown() {
      stopListening?.();
      stopListening = null;
      catchUpWhenQuiet.cancel();
      await turns.waitForUnlock();
    },
  };
}
