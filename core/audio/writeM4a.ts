import type { AacTrack } from './aacTrack';
import { WINDOW_BYTES } from './byteSource';
import { m4aHeader } from './m4aHeader';

type Write = (bytes: Uint8Array) => Promise<void>;

/** Reads a window at a time, and slides its frames together over whatever lay between them. */
async function copyFrames({ source, offsets, sizes }: AacTrack, write: Write): Promise<void> {
  const count = sizes.length;
  for (let frame = 0; frame < count;) {
    const position = offsets[frame]!;
    const bytes = await source.read(position, WINDOW_BYTES);
    const available = bytes.length;
    let packed = 0;
    for (; frame < count; frame++) {
      const start = offsets[frame]! - position;
      const end = start + sizes[frame]!;
      if (start < packed || end > available) break;
      if (start > packed) bytes.copyWithin(packed, start, end);
      packed += end - start;
    }
    if (packed === 0) throw new Error('The audio ends before its last frame.');
    await write(bytes.subarray(0, packed));
  }
}

/** Writes tracks of one format end to end as a seekable m4a. The sound is copied, not encoded again. */
export async function writeM4a(tracks: AacTrack[], write: Write): Promise<void> {
  const format = tracks[0]?.format;
  if (!format || tracks.some((track) => track.format.config !== format.config)) {
    throw new Error('Only tracks of one format can be joined.');
  }
  const frameSizes = tracks.map((track) => track.sizes);
  await write(m4aHeader(format, frameSizes));
  for (const track of tracks) await copyFrames(track, write);
}
