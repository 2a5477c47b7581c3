export interface FileReader {
  readonly size: number;
  /** Up to `length` bytes; fewer only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  /** Appends. The bytes survive a kill once this resolves; it rejects when the disk is full. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Work files. The folder is emptied at every launch. */
export const TEMP_FOLDER = 'tmp';

/**
 * A `path` is relative to the app's document folder, which moves between installs, so only paths are stored.
 * A `location` is a path, or the URI of a file that a picker or a native module made.
 * Folders are made as needed, and a file already at the target is replaced.
 */
export interface FileStore {
  openReader(location: string): Promise<FileReader>;
  openWriter(path: string): Promise<FileWriter>;
  /** Null when there is no such file. */
  size(location: string): Promise<number | null>;
  /** The paths of the files directly in a folder; none when it is absent. */
  list(folder: string): Promise<string[]>;
  move(location: string, toPath: string): Promise<void>;
  copy(location: string, toPath: string): Promise<void>;
  /** Does nothing when the file is absent. */
  remove(location: string): Promise<void>;
  /** Empties the system cache, where pickers and native modules leave their copies. */
  clearCache(): Promise<void>;
  freeBytes(): Promise<number>;
  /** An address that players, images and the share sheet can open. Good for this launch only. */
  urlOf(location: string): Promise<string>;
}

export const isUri = (location: string): boolean => /^[a-z][a-z\d+.-]*:/i.test(location);
