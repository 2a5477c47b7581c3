export interface SharedFile {
  /** From `FileStore.urlOf`. Leave the file in place: the app that receives it may read it later. */
  url: string;
  /** The last part of the file's path, which is what the receiver sees. */
  name: string;
  mimeType: string;
}

/** The system's share sheet. Each call resolves when the sheet closes, whether or not anything was sent. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  /** Sets a page that needs no other file as a PDF, and shares that. */
  sharePdf(page: { html: string; name: string }): Promise<void>;
}
