import { Mutex } from 'async-mutex';
import { listDiscarded, unmarkDiscarded } from '../db/discardedFiles';
import type { Library } from '../db/library';
import { TEMP_FOLDER } from '../ports/fileStore';
import type { Context } from './context';

type SweepContext = Pick<Context, 'library' | 'media'>;

const sweeps = new WeakMap<Library, Mutex>();

/** A file that will not go stays listed for the next sweep, and holds up no other. */
async function removeDiscarded({ library, media }: SweepContext): Promise<void> {
  for (const uri of await listDiscarded(library.db)) {
    try {
      await media.remove(uri);
      await unmarkDiscarded(library.db, uri);
    } catch (error) {
      console.warn(error);
    }
  }
}

/** Holds back every sweep until `work` has ended, well or badly, and then sweeps. */
export function sweepAfter<T>(context: SweepContext, work: () => Promise<T>): Promise<T> {
  const sweep = sweeps.get(context.library) ?? new Mutex();
  sweeps.set(context.library, sweep);
  return sweep.runExclusive(() => work().finally(() => removeDiscarded(context)));
}

/** Removes the files whose rows are gone. What a kill leaves undone, the next launch finishes. */
export const sweepDiscarded = (context: SweepContext): Promise<void> => sweepAfter(context, async () => {});

export async function emptyFolder({ files }: Pick<Context, 'files'>, folder: string): Promise<void> {
  for (const path of await files.list(folder)) await files.remove(path);
}

export const sweepTemporary = (context: Pick<Context, 'files'>): Promise<void> =>
  emptyFolder(context, TEMP_FOLDER);
