import { transfer, wrap } from 'comlink';
import { type FileStore, isUri } from '../../app/ports/fileStore';
import { fileAt, filesIn, ignoreMissing, placeOf } from './opfs';
import type { FilesWorker } from './workers/files';

const blobAt = async (location: string): Promise<Blob> =>
  isUri(location) ? (await fetch(location)).blob() : (await fileAt(location)).getFile();

async function put(path: string, content: Blob): Promise<void> {
  const target = await fileAt(path, { create: true });
  await content.stream().pipeTo(await target.createWritable());
}

/** The document folder, on the browser's private file system. Pickers give `blob:` URIs. */
export function createBrowserFileStore(): FileStore {
  const worker = wrap<FilesWorker>(new Worker('/workers/files.js', { type: 'module' }));
  const copy: FileStore['copy'] = async (location, toPath) => put(toPath, await blobAt(location));

  return {
    async openReader(location) {
      const blob = await blobAt(location);
      return {
        size: blob.size,
        read: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        close: async () => {},
      };
    },
    async openWriter(path) {
      await put(path, new Blob());
      return {
        write(bytes) {
          const own = bytes.slice();
          return worker.append(path, transfer(own, [own.buffer]));
        },
        close: async () => {},
      };
    },
    size: (location) => blobAt(location).then((blob) => blob.size, ignoreMissing),
    list: async (folder) => (await filesIn(folder)).map((file) => `${folder}/${file.name}`),
    async move(location, toPath) {
      if (isUri(location)) await copy(location, toPath);
      else await (await fileAt(location)).move(...(await placeOf(toPath)));
    },
    copy,
    async remove(location) {
      if (isUri(location)) return URL.revokeObjectURL(location);
      const [folder, name] = await placeOf(location);
      await folder.removeEntry(name).catch(ignoreMissing);
    },
    // A browser's pickers leave no copies behind.
    clearCache: async () => {},
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    urlOf: async (location) => (isUri(location) ? location : URL.createObjectURL(await blobAt(location))),
  };
}
