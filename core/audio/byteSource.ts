export interface ByteSource {
  readonly size: number;
  /** Up to `length` bytes, which the caller may change. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** How much of a long file is in memory at a time. */
export const WINDOW_BYTES = 256 * 1024;

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const asciiAt = (bytes: Uint8Array, at: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(at, at + length));
