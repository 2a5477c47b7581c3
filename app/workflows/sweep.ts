import { Mutex } from 'async-mutex';
import { listDiscarded, unmarkDiscarded } from '../db/discardedFiles';
import type { Library } from '../db/library';
import { TEMP_FOLDER } from '../ports/fileStore';
import type { Context } from './context';

type SweepContext = Pick<Context, 'library' | 'media'>;

const sweeps = new WeakMap<Library, Mutex>();

/** Holds back every sweep until `work` has ended, well or badly, and then sweeps. */
export function sweepAfter<T>({ library, media }: SweepContext, work: () => Promise<T>): Promise<T> {
  const sweep = sweeps.get(library) ?? new Mutex();
  sweeps.set(library, sweep);
  return sweep.runExclusive(() =>
    work().finally(async () => {
      for (const uri of await listDiscarded(library.db)) {
        await media.remove(uri);
        await unmarkDiscarded(library.db, uri);
      }
    }),
  );
}

/** Removes the files whose rows are gone. What a kill leaves undone, the next launch finishes. */
export const sweepDiscarded = (context: SweepContext): Promise<void> => sweepAfter(context, async () => {});

export async function emptyFolder({ files }: Pick<Context, 'files'>, folder: string): Promise<void> {
  for (const path of await files.list(folder)) await files.remove(path);
}

export const sweepTemporary = (context: Pick<Context, 'files'>): Promise<void> =>
  emptyFolder(context, TEMP_FOLDER);
