import { groupBy } from 'es-toolkit/array';
import { changeNote, findNote } from '../../db/notes';
import { listSegments } from '../../db/recordings';
import type { SegmentRow } from '../../db/schema';
import type { Context } from '../context';
import { logFailure } from '../logFailure';
import { discardSegments } from './segmentFiles';

/** Two readings of one file's length differ by no more than this. */
const ROUNDING_SEC = 0.1;

async function rebuildIfCutShort(context: Context, noteId: string, spares: SegmentRow[]): Promise<void> {
  const { library, audioCutter, files, clock } = context;
  const { audioUri, durationSec } = (await findNote(library.db, noteId)) ?? {};
  if (!audioUri || !durationSec) return;
  const heldSec = (await audioCutter.measure(audioUri).catch(() => null))?.durationSec ?? 0;
  if (heldSec >= durationSec - ROUNDING_SEC) return;

  const rebuilt = await audioCutter.join(spares.map(({ path }) => path));
  if (rebuilt.endSec <= heldSec) return files.remove(rebuilt.path);
  await files.move(rebuilt.path, audioUri);
  await changeNote(library.db, noteId, { durationSec: rebuilt.endSec }, clock.now());
}

/**
 * The system takes a while to write a new file out, and Expo has no way to wait for that. So a recording's
 * takes are spared until the next launch, when this sees whether a power cut emptied the file made from them.
 */
export async function releaseSpares(context: Context): Promise<void> {
  const all = (await listSegments(context.library.db)).filter(({ kind }) => kind === 'spare');
  for (const [noteId, spares] of Object.entries(groupBy(all, (spare) => spare.noteId))) {
    await rebuildIfCutShort(context, noteId, spares)
      .then(() => discardSegments(context, spares))
      .catch(logFailure);
  }
}
