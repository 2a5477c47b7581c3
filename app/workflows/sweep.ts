import { listDiscarded, unmarkDiscarded } from '../db/discardedFiles';
import { TEMP_FOLDER } from '../ports/fileStore';
import type { Context } from './context';

/** Removes the files whose rows are gone. What a kill leaves undone, the next launch finishes. */
export async function sweepDiscarded({ library, media }: Pick<Context, 'library' | 'media'>): Promise<void> {
  for (const uri of await listDiscarded(library.db)) {
    await media.remove(uri);
    await unmarkDiscarded(library.db, uri);
  }
}

export async function sweepTemporary({ files }: Pick<Context, 'files'>): Promise<void> {
  for (const path of await files.list(TEMP_FOLDER)) await files.remove(path);
}
