export interface ByteSource {
  readonly size: number;
  /** Up to `length` bytes, which the caller may change. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** How much of a long file is in memory at a time. */
export const WINDOW_BYTES = 256 * 1024;

const WORK_SLICE_MS = 10;

/** A phone reads files synchronously, so a loop over a long one would otherwise freeze the screen. */
export function paced(source: ByteSource): ByteSource {
  let yieldedAt = Date.now();
  return {
    size: source.size,
    async read(offset, length) {
      if (Date.now() - yieldedAt >= WORK_SLICE_MS) {
        await new Promise((resolve) => setTimeout(resolve));
        yieldedAt = Date.now();
      }
      return source.read(offset, length);
    },
  };
}

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const asciiAt = (bytes: Uint8Array, at: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(at, at + length));
