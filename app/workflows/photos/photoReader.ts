import { Mutex } from 'async-mutex';
import { listUnreadPhotos, savePhotoText } from '../../db/photos';
import type { Context } from '../context';
import { logFailure } from '../logFailure';
import { readPhotoText } from '../scan/readPhotoText';

interface PhotoReader {
  /** Reads the text of each photo that has not been read, one at a time. */
  catchUp(): Promise<void>;
  stop(): void;
}

/** A photo that cannot be read stays in its note all the same, and is tried again by the next reader. */
export function createPhotoReader(
  context: Pick<Context, 'library' | 'files' | 'textRecognizer'>,
): PhotoReader {
  const { db } = context.library;
  const queue = new Mutex();
  const tried = new Set<string>();
  let stopped = false;

  async function readUnread(): Promise<void> {
    for (const { id, imageUri } of await listUnreadPhotos(db)) {
      if (stopped || tried.has(id)) continue;
      tried.add(id);
      const text = await readPhotoText(context, imageUri).catch(console.warn);
      if (!stopped && typeof text === 'string') await savePhotoText(db, id, text);
    }
  }

  return {
    catchUp: () => queue.runExclusive(readUnread).catch(logFailure),
    stop: () => void (stopped = true),
  };
}
