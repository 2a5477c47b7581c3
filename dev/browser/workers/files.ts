import { expose } from 'comlink';
import { Mutex } from 'async-mutex';
import { fileAt } from '../opfs';

const oneAtATime = new Mutex();

const worker = {
  /** Only a worker can write in place; a page's writes are lost unless it lives to close the file. */
  append: (path: string, bytes: Uint8Array): Promise<void> =>
    oneAtATime.runExclusive(async () => {
      const handle = await (await fileAt(path)).createSyncAccessHandle();
      try {
        const written = handle.write(bytes, { at: handle.getSize() });
        if (written !== bytes.length) throw new Error('The disk is full.');
      } finally {
        handle.close();
      }
    }),
};

export type FilesWorker = typeof worker;

expose(worker);
