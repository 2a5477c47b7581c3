import { type AacFormat, aacFormatOf, type AacTrack } from './aacTrack';
import { asciiAt, type ByteSource, viewOf } from './byteSource';

const BOX_HEADER = 8;
const LARGE_BOX_HEADER = 16;
/** The index of about two days of audio. */
const LARGEST_MOVIE_BOX = 32 * 1024 * 1024;
const SAMPLE_ENTRY_FIELDS = 28;

/** `room` is what is left of the box's parent, which a box of size 0 fills. */
function boxAt(bytes: Uint8Array, room: number): { type: string; bodyAt: number; size: number } | null {
  if (room < BOX_HEADER) return null;
  const view = viewOf(bytes);
  const isLarge = view.getUint32(0) === 1;
  const size = isLarge ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : view.getUint32(0) || room;
  const bodyAt = isLarge ? LARGE_BOX_HEADER : BOX_HEADER;
  return size >= bodyAt && size <= room ? { type: asciiAt(bytes, 4, 4), bodyAt, size } : null;
}

/** The body of a parent's first box of that type; empty when it has none. */
function child(parent: Uint8Array, type: string): Uint8Array {
  for (let rest = parent, box; (box = boxAt(rest, rest.length)); rest = rest.subarray(box.size)) {
    if (box.type === type) return rest.subarray(box.bodyAt, box.size);
  }
  return new Uint8Array();
}

async function readMovieBox(source: ByteSource): Promise<Uint8Array> {
  for (let at = 0; ;) {
    const box = boxAt(await source.read(at, LARGE_BOX_HEADER), source.size - at);
    if (!box) return new Uint8Array();
    if (box.type === 'moov' && box.size <= LARGEST_MOVIE_BOX) {
      return source.read(at + box.bodyAt, box.size - box.bodyAt);
    }
    at += box.size;
  }
}

/** A descriptor is a tag, a length of one to four bytes, and its body. */
function descriptorBody(bytes: Uint8Array, tag: number): Uint8Array {
  if (bytes[0] !== tag) return new Uint8Array();
  return bytes.subarray(2 + bytes.subarray(1).findIndex((byte) => byte < 0x80));
}

function formatIn(sampleTable: Uint8Array): AacFormat | null {
  const entry = child(child(sampleTable, 'stsd').subarray(8), 'mp4a');
  const stream = descriptorBody(child(entry.subarray(SAMPLE_ENTRY_FIELDS), 'esds').subarray(4), 3);
  const decoder = descriptorBody(stream.subarray(3), 4);
  return aacFormatOf(viewOf(descriptorBody(decoder.subarray(13), 5)).getUint16(0));
}

function framesListedIn(
  sampleTable: Uint8Array,
  fileSize: number,
): Pick<AacTrack, 'offsets' | 'sizes'> | null {
  const frameSizes = viewOf(child(sampleTable, 'stsz'));
  const chunkRuns = viewOf(child(sampleTable, 'stsc'));
  const chunkOffsets = viewOf(child(sampleTable, 'stco'));
  const count = frameSizes.getUint32(8);
  if (count === 0 || count * 4 > frameSizes.byteLength) return null;

  const offsets = new Uint32Array(count);
  const sizes = new Uint16Array(count);
  for (let chunk = 0, run = 0, frame = 0; frame < count; chunk++) {
    if (run + 1 < chunkRuns.getUint32(4) && chunkRuns.getUint32(20 + run * 12) === chunk + 1) run++;
    const chunkEnd = Math.min(count, frame + chunkRuns.getUint32(12 + run * 12));
    let offset = chunkOffsets.getUint32(8 + chunk * 4);
    for (; frame < chunkEnd; frame++) {
      offsets[frame] = offset;
      offset += sizes[frame] = frameSizes.getUint32(12 + frame * 4);
    }
    if (offset > fileSize) return null;
  }
  return { offsets, sizes };
}

export const isMp4 = async (source: ByteSource): Promise<boolean> =>
  asciiAt(await source.read(0, BOX_HEADER), 4, 4) === 'ftyp';

/** The AAC track of a finished MP4 file. Null when it is unfinished, fragmented or holds something else. */
export async function readM4a(source: ByteSource): Promise<AacTrack | null> {
  try {
    const movie = await readMovieBox(source);
    if (child(movie, 'mvex').length > 0) return null;
    const sampleTable = ['trak', 'mdia', 'minf', 'stbl'].reduce(child, movie);
    const format = formatIn(sampleTable);
    const frames = framesListedIn(sampleTable, source.size);
    return format && frames && { source, format, ...frames, unreadBytes: 0 };
  } catch (error) {
    // What reading a field of a missing or short box throws.
    if ((error as Error).name === 'RangeError') return null;
    throw error;
  }
}
