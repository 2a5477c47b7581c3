export interface PickedFile {
  /** A `FileStore` location: the app's own copy, which the caller moves or removes. */
  location: string;
  name: string;
}

export interface FilePicker {
  /** Null when the user backs out. */
  pick(mimeTypes: string[]): Promise<PickedFile | null>;
}
