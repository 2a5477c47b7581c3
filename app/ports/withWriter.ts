import type { FileStore, FileWriter } from './fileStore';

export async function withWriter<T>(
  files: FileStore,
  path: string,
  work: (writer: FileWriter) => Promise<T>,
): Promise<T> {
  const writer = await files.openWriter(path);
  return work(writer).finally(() => writer.close());
}
