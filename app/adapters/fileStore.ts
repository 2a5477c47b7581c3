import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { type FileStore, isUri } from '../ports/fileStore';

const fileAt = (location: string): File =>
  isUri(location) ? new File(location) : new File(Paths.document, location);

function targetAt(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const createFileStore = (): FileStore => ({
  async openReader(location) {
    const handle = fileAt(location).open(FileMode.ReadOnly);
    const size = handle.size ?? 0;
    return {
      size,
      async read(offset, length) {
        if (offset >= size) return new Uint8Array();
        handle.offset = offset;
        return handle.readBytes(Math.min(length, size - offset));
      },
      close: async () => handle.close(),
    };
  },
  async openWriter(path) {
    const file = targetAt(path);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  async size(location) {
    const file = fileAt(location);
    return file.exists ? file.size : null;
  },
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => `${folder}/${file.name}`);
  },
  move: async (location, toPath) => fileAt(location).move(targetAt(toPath), { overwrite: true }),
  copy: async (location, toPath) => fileAt(location).copy(targetAt(toPath), { overwrite: true }),
  async remove(location) {
    const file = fileAt(location);
    if (file.exists) file.delete();
  },
  async clearCache() {
    // The system keeps folders of its own here, and one that it will not give up must not save the rest.
    await Promise.allSettled(Paths.cache.list().map(async (entry) => entry.delete()));
  },
  freeBytes: async () => Paths.availableDiskSpace ?? Infinity,
  urlOf: async (location) => fileAt(location).uri,
});
