import { format } from 'date-fns/format';
import { localDateOf } from '../../../core/localDate';
import { insertNote } from '../../db/notes';
import { appendSegment } from '../../db/recordings';
import type { Context } from '../context';

/** The draft that a recording goes into, stored together with its first segment. Gives its id. */
export function createRecordingNote(
  { library, clock }: Pick<Context, 'library' | 'clock'>,
  path: string,
  title = `Sermon on ${format(clock.now(), 'MMMM d')}`,
): Promise<string> {
  const now = clock.now();
  return library.transaction(async (tx) => {
    const note = await insertNote(tx, { title, source: 'recording', preachedOn: localDateOf(now) }, now);
    await appendSegment(tx, { noteId: note.id, path, kind: 'take' });
    return note.id;
  });
}
