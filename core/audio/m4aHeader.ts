import { sumBy } from 'es-toolkit/math';
import { type AacFormat, SAMPLES_PER_FRAME, secondsOf } from './aacTrack';
import { viewOf } from './byteSource';

/** Bytes still in pieces, so that nesting a long table in boxes never copies it. */
type Pieces = Uint8Array[];

/** About a second and a half, which is how much a player fetches at a time. */
const FRAMES_PER_CHUNK = 64;
const FIXED_ONE = 0x10000;
const FULL_VOLUME = 0x100;
const UNDETERMINED_LANGUAGE = 0x55c4;

const lengthOf = (pieces: Pieces): number => sumBy(pieces, (piece) => piece.length);
const u8 = (...values: number[]): Pieces => [Uint8Array.from(values)];
const u16 = (...values: number[]): Pieces => u8(...values.flatMap((value) => [value >>> 8, value]));
const u32 = (...values: number[]): Pieces => u16(...values.flatMap((value) => [value >>> 16, value]));
const text = (value: string): Pieces => u8(...Array.from(value, (letter) => letter.charCodeAt(0)));
const zeros = (count: number): Pieces => [new Uint8Array(count)];

function box(type: string, ...fields: Pieces[]): Pieces {
  const body = fields.flat();
  return [...u32(8 + lengthOf(body)), ...text(type), ...body];
}

/** A box that opens with version 0 and no flags. */
const fullBox = (type: string, ...fields: Pieces[]): Pieces => box(type, u32(0), ...fields);

const descriptor = (tag: number, ...fields: Pieces[]): Pieces => [
  ...u8(tag, lengthOf(fields.flat())),
  ...fields.flat(),
];

function sampleEntry({ config, sampleRate, channels }: AacFormat, bitRate: number): Pieces {
  const mpeg4AudioStream = u8(0x40, 0x15);
  const bufferSize = [...u8(0), ...u16(768 * channels)];
  const decoder = descriptor(
    4,
    mpeg4AudioStream,
    bufferSize,
    u32(bitRate, bitRate),
    descriptor(5, u16(config)),
  );
  return box(
    'mp4a',
    zeros(6),
    u16(1),
    zeros(8),
    u16(channels, 16, 0, 0),
    u32(sampleRate < FIXED_ONE ? sampleRate * FIXED_ONE : 0),
    fullBox('esds', descriptor(3, zeros(3), decoder, descriptor(6, u8(2)))),
  );
}

function movieBox(sampleRate: number, frameCount: number, sampleTable: Pieces): Pieces {
  const duration = frameCount * SAMPLES_PER_FRAME;
  const matrix = u32(FIXED_ONE, 0, 0, 0, FIXED_ONE, 0, 0, 0, 0x40000000);
  const times = u32(0, 0, sampleRate, duration);
  const inThisFile = box('dinf', fullBox('dref', u32(1), box('url ', u32(1))));
  const media = box(
    'mdia',
    fullBox('mdhd', times, u16(UNDETERMINED_LANGUAGE, 0)),
    fullBox('hdlr', u32(0), text('soun'), zeros(13)),
    box('minf', fullBox('smhd', u32(0)), inThisFile, sampleTable),
  );
  const enabledTrack = u32(0b11, 0, 0, 1, 0, duration);
  return box(
    'moov',
    fullBox('mvhd', times, u32(FIXED_ONE), u16(FULL_VOLUME), zeros(10), matrix, zeros(24), u32(2)),
    box('trak', box('tkhd', enabledTrack, zeros(12), u16(FULL_VOLUME, 0), matrix, zeros(8)), media),
  );
}

function tabulate(
  runs: Uint16Array[],
  frameCount: number,
): { sizeTable: Uint8Array; chunkStarts: number[]; dataBytes: number } {
  const sizeTable = new Uint8Array(frameCount * 4);
  const view = viewOf(sizeTable);
  const chunkStarts: number[] = [];
  let dataBytes = 0;
  let frame = 0;
  for (const sizes of runs) {
    for (let index = 0, count = sizes.length; index < count; index++, frame++) {
      if (frame % FRAMES_PER_CHUNK === 0) chunkStarts.push(dataBytes);
      const size = sizes[index]!;
      view.setUint32(frame * 4, size);
      dataBytes += size;
    }
  }
  return { sizeTable, chunkStarts, dataBytes };
}

function concatenated(pieces: Pieces): Uint8Array {
  const bytes = new Uint8Array(lengthOf(pieces));
  let at = 0;
  for (const piece of pieces) {
    bytes.set(piece, at);
    at += piece.length;
  }
  return bytes;
}

/** All of an m4a file that comes before its frames, whose sizes are given in order. */
export function m4aHeader(format: AacFormat, frameSizes: Uint16Array[]): Uint8Array {
  const frameCount = sumBy(frameSizes, (sizes) => sizes.length);
  const { sizeTable, chunkStarts, dataBytes } = tabulate(frameSizes, frameCount);
  const chunkCount = chunkStarts.length;
  const lastChunk = u32(chunkCount, frameCount - (chunkCount - 1) * FRAMES_PER_CHUNK, 1);
  const offsetTable = new Uint8Array(chunkCount * 4);

  const sampleTable = box(
    'stbl',
    fullBox('stsd', u32(1), sampleEntry(format, (dataBytes * 8) / secondsOf(frameCount, format))),
    fullBox('stts', u32(1, frameCount, SAMPLES_PER_FRAME)),
    fullBox('stsc', chunkCount > 1 ? u32(2, 1, FRAMES_PER_CHUNK, 1) : u32(1), lastChunk),
    fullBox('stsz', u32(0, frameCount), [sizeTable]),
    fullBox('stco', u32(chunkCount), [offsetTable]),
  );
  const header = [
    box('ftyp', text('M4A '), u32(0), text('M4A mp42isom')),
    movieBox(format.sampleRate, frameCount, sampleTable),
    u32(8 + dataBytes),
    text('mdat'),
  ].flat();

  // Chunk offsets count from the start of the file, so they wait for the header's own length.
  const dataStart = lengthOf(header);
  const offsets = viewOf(offsetTable);
  chunkStarts.forEach((start, chunk) => offsets.setUint32(chunk * 4, dataStart + start));
  return concatenated(header);
}
