import { asciiAt } from './byteSource';

export const ID3_HEADER_BYTES = 10;
const HAS_FOOTER = 0x10;

/** The length of the ID3v2 tag that starts here; 0 when none does. */
export function id3LengthAt(bytes: Uint8Array, at: number): number {
  if (asciiAt(bytes, at, 3) !== 'ID3' || at + ID3_HEADER_BYTES > bytes.length) return 0;
  const bodyLength = bytes.subarray(at + 6, at + 10).reduce((sum, byte) => (sum << 7) | (byte & 0x7f), 0);
  return bodyLength + ID3_HEADER_BYTES * (bytes[at + 5]! & HAS_FOOTER ? 2 : 1);
}
