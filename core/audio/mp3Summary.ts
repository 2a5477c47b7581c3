import { asciiAt, type ByteSource, viewOf } from './byteSource';
import { ID3_HEADER_BYTES, id3LengthAt } from './id3';

const FIRST_FRAME_BYTES = 64;
const LATEST_NAME_END = 42;
const HAS_FRAME_AND_BYTE_COUNTS = 0b11;
/** Room for a tag after the last frame. */
const SLACK_BYTES = 512;
const MOST_PADDING_BYTES = 16 * 1024;
/** These follow the last frame, and may hold a cover picture. */
const CLOSING_TAG = /^(APETAGEX|LYRICS)/;

/** Steps over ID3 tags, and the zeros that some taggers leave outside them. */
async function pastTags(source: ByteSource, from: number): Promise<number> {
  let at = from;
  for (let tag; (tag = id3LengthAt(await source.read(at, ID3_HEADER_BYTES), 0));) at += tag;
  const padding = (await source.read(at, MOST_PADDING_BYTES)).findIndex((byte) => byte !== 0);
  return at + Math.max(0, padding);
}

async function framesEndAt(source: ByteSource, end: number): Promise<boolean> {
  if (source.size - end <= SLACK_BYTES) return end - source.size <= SLACK_BYTES;
  const rest = await pastTags(source, end);
  return source.size - rest <= SLACK_BYTES || CLOSING_TAG.test(asciiAt(await source.read(rest, 8), 0, 8));
}

/**
 * An mp3 may open with a summary of its length, which goes stale when the file is cut short or joined to
 * another. This hides one that disagrees with the file's size, so that a reader counts the frames instead.
 */
export async function withoutStaleMp3Summary(source: ByteSource): Promise<ByteSource> {
  const start = await pastTags(source, 0);
  const frame = await source.read(start, FIRST_FRAME_BYTES);
  const name = /Xing|Info|VBRI/.exec(asciiAt(frame, 0, LATEST_NAME_END));
  if (frame[0] !== 0xff || frame.length < FIRST_FRAME_BYTES || !name) return source;

  const fields = viewOf(frame.subarray(name.index));
  const isVbri = name[0] === 'VBRI';
  const statesSize =
    isVbri || (fields.getUint32(4) & HAS_FRAME_AND_BYTE_COUNTS) === HAS_FRAME_AND_BYTE_COUNTS;
  const statedSize = fields.getUint32(isVbri ? 10 : 12);
  if (statesSize && (await framesEndAt(source, start + statedSize))) return source;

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
