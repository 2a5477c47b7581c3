export type MediaKind = 'audio' | 'photo';

/** Keeps a note's audio and photos. The `uri` that it gives is a path in the `FileStore`. */
export interface MediaStore {
  /** Takes the file over, keeping its extension. When it fails, the source is untouched. */
  save(kind: MediaKind, sourceUri: string): Promise<string>;
  remove(uri: string): Promise<void>;
  exists(uri: string): Promise<boolean>;
}
