import type { IAudioMetadata, IFormat } from 'music-metadata';
import type { ByteSource } from './byteSource';
import { isFrameStream } from './frameStream';
import { withoutStaleMp3Summary } from './mp3Summary';
import { isMp4 } from './readM4a';

export type AudioExtension = 'mp3' | 'm4a' | 'wav' | 'aac';

export interface AudioDescription {
  /** What the content is, whatever the file is called. */
  extension: AudioExtension;
  durationSec: number;
  title?: string;
  artist?: string;
}

export type AudioFault = 'notAudio' | 'otherFormat' | 'video' | 'incomplete';

const READ_AHEAD_BYTES = 64 * 1024;

/** As much of a Blob as music-metadata uses. A real one would hold the whole file in memory on a phone. */
async function blobOver(source: ByteSource): Promise<Blob> {
  let held = await source.read(0, READ_AHEAD_BYTES);
  let heldAt = 0;
  // Used only when the file opens with no known signature.
  const type = isFrameStream(held) ? 'audio/mpeg' : '';
  const slice = (start: number, end: number): Pick<Blob, 'arrayBuffer'> => ({
    async arrayBuffer() {
      if (start < heldAt || end > heldAt + held.length) {
        held = await source.read(start, Math.max(end - start, READ_AHEAD_BYTES));
        heldAt = start;
      }
      return held.slice(start - heldAt, end - heldAt).buffer;
    },
  });
  return { size: source.size, type, slice } as Blob;
}

/** Null when the content makes no sense. A failure to read says nothing about the content, and is thrown. */
async function readMetadata(source: ByteSource): Promise<IAudioMetadata | null> {
  // Loaded as it loads its own parsers. Under Node, a second copy would not know their errors.
  const { parseBlob } = await import('music-metadata');
  let lastRead: Promise<Uint8Array> | undefined;
  const blob = await blobOver({
    size: source.size,
    read: (offset, length) => (lastRead = source.read(offset, length)),
  });
  try {
    return await parseBlob(blob, { duration: true, skipCovers: true });
  } catch {
    await lastRead;
    return null;
  }
}

function extensionOf({ container = '', codec = '' }: IFormat, inMp4: boolean): AudioExtension | null {
  if (inMp4) return /AAC|ALAC/.test(codec) ? 'm4a' : null;
  if (container === 'MPEG') return codec.endsWith('Layer 3') ? 'mp3' : null;
  if (container.startsWith('ADTS')) return 'aac';
  return /WAVE|RF64/.test(container) ? 'wav' : null;
}

/** Judges a file by its content, holding little of it in memory. */
export async function describeAudio(source: ByteSource): Promise<AudioDescription | { fault: AudioFault }> {
  const inMp4 = await isMp4(source);
  const metadata = await readMetadata(await withoutStaleMp3Summary(source));
  if (!metadata) return { fault: inMp4 ? 'incomplete' : 'notAudio' };

  const { format, common } = metadata;
  const { duration = 0, bitrate = 0, container = '' } = format;
  // An m4a's chapter pictures are a video track too.
  if (format.hasVideo && !/^M4[AB]/.test(container)) return { fault: 'video' };
  if (!format.hasAudio) return { fault: inMp4 ? 'incomplete' : 'notAudio' };

  const extension = extensionOf(format, inMp4);
  if (!extension) return { fault: 'otherFormat' };
  const listsMoreThanItHolds = inMp4 && (bitrate * duration) / 8 > source.size * 1.01;
  if (!(duration > 0) || listsMoreThanItHolds) return { fault: 'incomplete' };
  return { extension, durationSec: duration, title: common.title, artist: common.artist };
}
