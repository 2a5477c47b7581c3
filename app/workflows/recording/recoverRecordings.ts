import { formatAudioTime } from '../../../core/audioTime';
import { awaitsResult } from '../../../core/notes/status';
import { listDiscarded } from '../../db/discardedFiles';
import { findNote } from '../../db/notes';
import { listSegments, listUnsavedSegments, saveRemark } from '../../db/recordings';
import { TAKE_FOLDERS } from '../../ports/recorder';
import type { Context } from '../context';
import { finishRecording } from './finishRecording';
import { HEADER_ONLY_BYTES } from './readSegments';
import { createRecordingNote } from './recordingNote';
import { releaseSpares } from './releaseSpares';

/** Sound that no row knows of gets a note of its own. */
async function adoptStrayTakes(context: Context): Promise<void> {
  const { files, library } = context;
  const found = (await Promise.all(TAKE_FOLDERS.map((folder) => files.list(folder)))).flat();
  if (found.length === 0) return;

  const known = (await listSegments(library.db)).map(({ path }) => path);
  known.push(...(await listDiscarded(library.db)));
  for (const path of found) {
    if (known.includes(path) || ((await files.size(path)) ?? 0) <= HEADER_ONLY_BYTES) continue;
    await createRecordingNote(context, path, 'Recovered recording');
  }
}

async function recover(context: Context, noteId: string): Promise<void> {
  const note = await findNote(context.library.db, noteId);
  // Audio that is being sent must stay as it is.
  if (!note || awaitsResult(note.status)) return;

  const { durationSec } = await finishRecording(context, noteId);
  if (note.audioUri !== null || durationSec === 0) return;
  context.notices.show(`Recovered “${note.title}”, with ${formatAudioTime(durationSec)} of audio.`);
  await saveRemark(context.library.db, { noteId, kind: 'recovered', startSec: 0, endSec: durationSec });
}

/** Finishes what a kill or a full phone left unfinished. One that fails does not hold up the others. */
export async function recoverRecordings(context: Context): Promise<void> {
  await adoptStrayTakes(context).catch(console.warn);
  await releaseSpares(context);
  const unsaved = await listUnsavedSegments(context.library.db);
  for (const noteId of new Set(unsaved.map((segment) => segment.noteId))) {
    await recover(context, noteId).catch((error) =>
      context.notices.showFailure(
        error,
        'A recording is waiting to be saved. Free some space, then open its note.',
      ),
    );
  }
}
