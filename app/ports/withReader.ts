import { type ByteSource, paced } from '../../core/audio/byteSource';
import type { FileStore } from './fileStore';

/** Keeps a file open for as long as `work` runs, giving way to the interface between reads. */
export async function withReader<T>(
  files: Pick<FileStore, 'openReader'>,
  location: string,
  work: (source: ByteSource) => Promise<T>,
): Promise<T> {
  const reader = await files.openReader(location);
  try {
    return await work(paced(reader));
  } finally {
    await reader.close();
  }
}
