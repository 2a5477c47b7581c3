import { asciiAt, type ByteSource, viewOf } from './byteSource';
import { ID3_HEADER_BYTES, id3LengthAt } from './id3';

const FIRST_FRAME_BYTES = 64;
const LATEST_NAME_END = 42;
const HAS_FRAME_AND_BYTE_COUNTS = 0b11;
/** Room for a tag after the last frame. */
const SLACK_BYTES = 512;

/**
 * An mp3 may open with a summary of its length, which goes stale when the file is cut short or joined to
 * another. This hides one that disagrees with the file's size, so that a reader counts the frames instead.
 */
export async function withoutStaleMp3Summary(source: ByteSource): Promise<ByteSource> {
  let start = 0;
  for (let tag; (tag = id3LengthAt(await source.read(start, ID3_HEADER_BYTES), 0));) start += tag;

  const frame = await source.read(start, FIRST_FRAME_BYTES);
  const name = /Xing|Info|VBRI/.exec(asciiAt(frame, 0, LATEST_NAME_END));
  if (frame[0] !== 0xff || frame.length < FIRST_FRAME_BYTES || !name) return source;

  const fields = viewOf(frame.subarray(name.index));
  const isVbri = name[0] === 'VBRI';
  const statesSize =
    isVbri || (fields.getUint32(4) & HAS_FRAME_AND_BYTE_COUNTS) === HAS_FRAME_AND_BYTE_COUNTS;
  const statedSize = fields.getUint32(isVbri ? 10 : 12);
  if (statesSize && Math.abs(source.size - start - statedSize) <= SLACK_BYTES) return source;

  const nameAt = start + name.index;
  return {
    size: source.size,
    async read(offset, length) {
      const bytes = await source.read(offset, length);
      if (nameAt >= offset && nameAt < offset + bytes.length) bytes[nameAt - offset] = 0;
      return bytes;
    },
  };
}
