import { type AacFormat, aacFormatOf, type AacTrack } from './aacTrack';
import { asciiAt, type ByteSource, WINDOW_BYTES } from './byteSource';
import { id3LengthAt } from './id3';

const HEADER_BYTES = 7;
const CHECKSUM_BYTES = 2;
const LONGEST_FRAME = 8191;
const TAG_NAMES = ['ID3', 'TAG', 'APE'];

/** The bits of a header that every frame of a stream repeats. */
const signatureAt = (bytes: Uint8Array, at: number): number =>
  (bytes[at]! << 18) | (bytes[at + 1]! << 10) | ((bytes[at + 2]! & 0xfd) << 2) | (bytes[at + 3]! >> 6);

function formatOf(signature: number): AacFormat | null {
  if (((signature >> 10) & 0xfff6) !== 0xfff0) return null;
  const objectType = ((signature >> 8) & 0b11) + 1;
  const rateIndex = (signature >> 4) & 0xf;
  return aacFormatOf((objectType << 11) | (rateIndex << 7) | ((signature & 0b111) << 3));
}

/**
 * Where the frame that starts here ends; 0 if it is not whole. A frame counts only when what follows
 * it makes sense, which drops the one that damage cut into and any header that noise happens to spell.
 */
function endOfFrame(bytes: Uint8Array, at: number, signature: number): number {
  const end = at + (((bytes[at + 3]! & 0b11) << 11) | (bytes[at + 4]! << 3) | (bytes[at + 5]! >> 5));
  const holdsOneBlock = (bytes[at + 6]! & 0b11) === 0;
  if (!holdsOneBlock || end <= at + HEADER_BYTES + CHECKSUM_BYTES || end > bytes.length) return 0;
  const isFollowed =
    signatureAt(bytes, end) === signature ||
    end + HEADER_BYTES > bytes.length ||
    TAG_NAMES.includes(asciiAt(bytes, end, 3));
  return isFollowed ? end : 0;
}

function grown<T extends Uint16Array | Uint32Array>(values: T, larger: T): T {
  larger.set(values);
  return larger;
}

/** Finds every whole frame of an ADTS stream, stepping over tags and damage. Null when it is not one. */
export async function readAdts(source: ByteSource): Promise<AacTrack | null> {
  let offsets = new Uint32Array(1024);
  let sizes = new Uint16Array(1024);
  let count = 0;
  let unreadBytes = 0;
  let streamSignature = -1;
  let opensWithFrame = false;

  for (let position = 0, isLast = false; !isLast;) {
    const bytes = await source.read(position, WINDOW_BYTES);
    isLast = bytes.length < WINDOW_BYTES;
    const limit = isLast ? bytes.length : bytes.length - LONGEST_FRAME - HEADER_BYTES;
    let at = 0;
    while (at < limit) {
      const signature = signatureAt(bytes, at);
      const isHeader = signature === streamSignature || (count === 0 && formatOf(signature) !== null);
      const end = isHeader ? endOfFrame(bytes, at, signature) : 0;
      if (end === 0) {
        const tagLength = id3LengthAt(bytes, at);
        const nextSync = bytes.indexOf(0xff, at + 1);
        const step = tagLength || (nextSync < 0 ? bytes.length : nextSync) - at;
        unreadBytes += step - tagLength;
        at += step;
        continue;
      }
      if (count === 0) {
        streamSignature = signature;
        opensWithFrame = unreadBytes === 0;
      } else if (count === sizes.length) {
        offsets = grown(offsets, new Uint32Array(count * 2));
        sizes = grown(sizes, new Uint16Array(count * 2));
      }
      const start = at + HEADER_BYTES + (bytes[at + 1]! & 1 ? 0 : CHECKSUM_BYTES);
      offsets[count] = position + start;
      sizes[count++] = end - start;
      at = end;
    }
    position += at;
  }

  const format = formatOf(streamSignature);
  if (!format || (!opensWithFrame && unreadBytes > source.size / 2)) return null;
  return { source, format, offsets: offsets.slice(0, count), sizes: sizes.slice(0, count), unreadBytes };
}
