declare global {
  // What Chromium has beyond TypeScript's DOM types.
  interface FileSystemFileHandle {
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
    remove(): Promise<void>;
    createSyncAccessHandle(): Promise<{
      getSize(): number;
      write(bytes: Uint8Array, options: { at: number }): number;
      close(): void;
    }>;
  }
}

/** A database left here becomes the library at the next launch. */
export const SEED_FOLDER = 'seed';

async function folderAt(names: string[]): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create: true });
  return folder;
}

export async function placeOf(path: string): Promise<[folder: FileSystemDirectoryHandle, name: string]> {
  const names = path.split('/');
  return [await folderAt(names.slice(0, -1)), names.at(-1)!];
}

export async function fileAt(
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const [folder, name] = await placeOf(path);
  return folder.getFileHandle(name, options);
}

export async function filesIn(path: string): Promise<FileSystemFileHandle[]> {
  const entries = await Array.fromAsync((await folderAt(path.split('/'))).values());
  return entries.filter((entry): entry is FileSystemFileHandle => entry.kind === 'file');
}

export function ignoreMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}
