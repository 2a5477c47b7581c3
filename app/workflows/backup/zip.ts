import {
  configure,
  type FileEntry,
  Reader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import type { ByteSource } from '../../../core/audio/byteSource';
import { refusal } from '../../../core/backup/entries';
import type { FileStore } from '../../ports/fileStore';
import { withReader } from '../../ports/withReader';
import { withWriter } from '../../ports/withWriter';

// A phone has no workers, and its streams are JavaScript that costs the same for a chunk of any size.
configure({ useWebWorkers: false, chunkSize: 512 * 1024 });

/** Audio and photos, which are most of a backup, are compressed already. */
const OPTIONS = { level: 0, checkSignature: true };

const LEAVES_ITS_FOLDER = /^([a-z]:|[\\/])|(^|[\\/])\.\.([\\/]|$)/i;

/** Told of each stretch read, and waited for. */
export type OnBytes = (count: number) => Promise<void>;

/** zip.js's own file and text readers go through `Blob`, which on a phone cannot hold bytes. */
class StoredFile extends Reader<ByteSource> {
  constructor(
    private readonly file: ByteSource,
    private readonly onBytes: OnBytes,
  ) {
    super(file);
    this.size = file.size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    await this.onBytes(length);
    return this.file.read(offset, length);
  }
}

export interface ZipOutput {
  addText(name: string, text: string): Promise<unknown>;
  addFile(name: string, path: string): Promise<unknown>;
}

export const writeZip = <T>(
  files: FileStore,
  path: string,
  onBytes: OnBytes,
  fill: (zip: ZipOutput) => Promise<T>,
): Promise<T> =>
  withWriter(files, path, async (writer) => {
    const zip = new ZipWriter(new WritableStream({ write: (bytes) => writer.write(bytes) }), OPTIONS);
    const result = await fill({
      addText: (name, text) => zip.add(name, new Uint8ArrayReader(new TextEncoder().encode(text))),
      addFile: (name, source) =>
        withReader(files, source, (file) => zip.add(name, new StoredFile(file, onBytes))),
    });
    await zip.close();
    return result;
  });

export interface ZipEntry {
  size: number;
  text(): Promise<string>;
  extractTo(path: string): Promise<unknown>;
}

function zipEntry(files: FileStore, entry: FileEntry): ZipEntry {
  return {
    size: entry.uncompressedSize,
    text: async () =>
      new TextDecoder().decode(
        await entry
          .getData(new Uint8ArrayWriter())
          .catch((cause) => Promise.reject(refusal('damaged', cause))),
      ),
    extractTo: (path) =>
      withWriter(files, path, (writer) => {
        // zip.js replaces a failed write's error with one of its own.
        let reason: 'damaged' | 'full' = 'damaged';
        const write = (bytes: Uint8Array): Promise<void> =>
          writer.write(bytes).catch((cause) => {
            reason = 'full';
            throw cause;
          });
        return entry
          .getData(new WritableStream({ write }))
          .catch((cause) => Promise.reject(refusal(reason, cause)));
      }),
  };
}

/** `work` gets the zip's files by name. Each is checked against its checksum as it is read. */
export const readZip = <T>(
  files: FileStore,
  location: string,
  onBytes: OnBytes,
  work: (entries: Map<string, ZipEntry>) => Promise<T>,
): Promise<T> =>
  withReader(files, location, async (file) => {
    const entries = await new ZipReader(new StoredFile(file, onBytes), OPTIONS)
      .getEntries()
      .catch((cause) => Promise.reject(refusal('unreadable', cause)));
    if (entries.some(({ filename }) => LEAVES_ITS_FOLDER.test(filename))) throw refusal('unsafe');
    return work(
      new Map(
        entries.flatMap((entry) => (entry.directory ? [] : [[entry.filename, zipEntry(files, entry)]])),
      ),
    );
  });
