import type { ByteSource } from '../../core/audio/byteSource';
import { createPacer } from '../../core/pacer';
import type { FileStore } from './fileStore';

/** Keeps a file open for as long as `work` runs, giving way to the interface between reads. */
export async function withReader<T>(
  files: Pick<FileStore, 'openReader'>,
  location: string,
  work: (source: ByteSource) => Promise<T>,
): Promise<T> {
  const reader = await files.openReader(location);
  const pace = createPacer();
  const read: ByteSource['read'] = (offset, length) => pace().then(() => reader.read(offset, length));
  return work({ size: reader.size, read }).finally(() => reader.close());
}
