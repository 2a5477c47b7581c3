import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { type FileStore, isUri } from '../../app/ports/fileStore';

/** Real files under Node, with `root` as the document folder. Its calls are synchronous, as the phone's are. */
export function createNodeFileStore(root: string): FileStore {
  const fileAt = (location: string): string =>
    isUri(location) ? fileURLToPath(location) : join(root, location);

  function targetAt(path: string): string {
    fs.mkdirSync(dirname(fileAt(path)), { recursive: true });
    return fileAt(path);
  }

  return {
    async openReader(location) {
      const descriptor = fs.openSync(fileAt(location), 'r');
      const { size } = fs.fstatSync(descriptor);
      return {
        size,
        async read(offset, length) {
          const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
          fs.readSync(descriptor, bytes, 0, bytes.length, offset);
          return bytes;
        },
        close: async () => fs.closeSync(descriptor),
      };
    },
    async openWriter(path) {
      const descriptor = fs.openSync(targetAt(path), 'w');
      return {
        write: async (bytes) => fs.appendFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
    size: async (location) => fs.statSync(fileAt(location), { throwIfNoEntry: false })?.size ?? null,
    async list(folder) {
      const entries = fs.existsSync(fileAt(folder))
        ? fs.readdirSync(fileAt(folder), { withFileTypes: true })
        : [];
      return entries.filter((entry) => entry.isFile()).map((entry) => `${folder}/${entry.name}`);
    },
    move: async (location, toPath) => fs.renameSync(fileAt(location), targetAt(toPath)),
    copy: async (location, toPath) => fs.copyFileSync(fileAt(location), targetAt(toPath)),
    remove: async (location) => fs.rmSync(fileAt(location), { force: true }),
    clearCache: async () => fs.rmSync(fileAt('cache'), { recursive: true, force: true }),
    async freeBytes() {
      const { bavail, bsize } = fs.statfsSync(root);
      return bavail * bsize;
    },
    urlOf: async (location) => pathToFileURL(fileAt(location)).href,
  };
}
