import fs from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { createAudioCutter } from '../../../app/adapters/audioCutter';
import { cutAudio } from '../../../app/workflows/recording/cutAudio';
import { readAdts } from '../../../core/audio/readAdts';
import { readM4a } from '../../../core/audio/readM4a';
import { writeM4a } from '../../../core/audio/writeM4a';
import { createNodeFileStore } from '../../../dev/node/fileStore';
import { FRAME_SEC, payloadIn, payloadOf, toneFrames, writeAsMp4 } from '../../support/adts';
import { decodeAudio, makeTone } from '../../support/audio';
import { UNFINISHED_MP4 } from '../../support/fakes/nativeAudio';
import { tempFolder } from '../../support/ports';

const SEEDED = { seed: 5, numRuns: 150 };
const ID3_TAG = Buffer.concat([Buffer.from('ID3\x04\0\0\0\x01\0\0', 'latin1'), Buffer.alloc(2 ** 14, 0xff)]);

const sourceOf = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
});

const soundIn = (bytes, track) =>
  Buffer.concat(
    Array.from(track?.offsets ?? [], (offset, frame) => bytes.subarray(offset, offset + track.sizes[frame])),
  );

function setUp(contents = {}) {
  const root = tempFolder();
  const at = (path) => join(root, path);
  for (const [path, pieces] of Object.entries(contents)) fs.writeFileSync(at(path), Buffer.concat(pieces));
  const files = createNodeFileStore(root);
  return { at, files, audioCutter: createAudioCutter(files) };
}

describe('reading ADTS', () => {
  test('a stream cut at any byte gives each of its whole frames', () => {
    const frames = toneFrames(0.5);
    const cuts = [fc.nat(frames.length - 1), fc.nat()];
    return fc.assert(
      fc.asyncProperty(...cuts, async (count, extra) => {
        const whole = frames.slice(0, count);
        const bytes = Buffer.concat([...whole, frames[count].subarray(0, extra % frames[count].length)]);
        expect(soundIn(bytes, await readAdts(sourceOf(bytes))).equals(payloadOf(whole))).toBe(true);
      }),
      SEEDED,
    );
  });

  test('noise in a stream costs only the frame before it', () => {
    const frames = toneFrames(0.5);
    const noises = [
      fc.integer({ min: 2, max: frames.length - 2 }),
      fc.uint8Array({ minLength: 1, maxLength: 900, size: 'max' }),
    ];
    return fc.assert(
      fc.asyncProperty(...noises, async (place, noise) => {
        const bytes = Buffer.concat(frames.toSpliced(place, 0, noise));
        const kept = frames.toSpliced(place - 1, 1);
        expect(soundIn(bytes, await readAdts(sourceOf(bytes))).equals(payloadOf(kept))).toBe(true);
      }),
      SEEDED,
    );
  });

  test('tags and checksums are not sound', async () => {
    const frames = toneFrames(1);
    const checked = frames.map((frame) => {
      const longer = Buffer.concat([frame.subarray(0, 7), Buffer.alloc(2), frame.subarray(7)]);
      longer[1] &= 0xfe;
      longer.writeUIntBE(longer.readUIntBE(3, 3) + (2 << 5), 3, 3);
      return longer;
    });
    const bytes = Buffer.concat([ID3_TAG, ...checked.toSpliced(9, 0, ID3_TAG)]);
    const track = await readAdts(sourceOf(bytes));
    expect(soundIn(bytes, track).equals(payloadOf(frames))).toBe(true);
    expect(track.unreadBytes).toBe(0);
  });
});

describe('m4a', () => {
  async function m4aOf(frames) {
    const pieces = [];
    await writeM4a(
      [await readAdts(sourceOf(Buffer.concat(frames)))],
      async (bytes) => void pieces.push(bytes),
    );
    return Buffer.concat(pieces);
  }

  test.each([1, 63, 64, 65, 128, 5000])('%i frames are read back as they were written', async (count) => {
    const frames = toneFrames(count * FRAME_SEC);
    const bytes = await m4aOf(frames);
    expect(soundIn(bytes, await readM4a(sourceOf(bytes))).equals(payloadOf(frames))).toBe(true);
  });

  test('a corrupt index never gives frames outside the file', async () => {
    const whole = await m4aOf(toneFrames(0.3));
    await fc.assert(
      fc.asyncProperty(fc.nat(700), fc.nat(255), async (place, value) => {
        const track = await readM4a(sourceOf(Buffer.from(whole).fill(value, place, place + 1)));
        const ends = Array.from(track?.offsets ?? [], (offset, frame) => offset + track.sizes[frame]);
        expect(Math.max(0, ...ends)).toBeLessThanOrEqual(whole.length);
      }),
      { ...SEEDED, numRuns: 600 },
    );
  });
});

describe('joining', () => {
  test('ADTS cut mid-frame and MP4 under an .aac name become one m4a that sounds as they did', async () => {
    const frames = toneFrames(70);
    const { at, audioCutter } = setUp({ 'a.aac': [...frames.slice(0, 2000), frames[2000].subarray(0, 50)] });
    writeAsMp4(at('b.aac'), frames.slice(2000));
    fs.writeFileSync(at('whole.aac'), Buffer.concat(frames));
    expect(await audioCutter.measure('a.aac')).toMatchObject({ extension: 'aac', isDamaged: false });
    expect(await audioCutter.measure('b.aac')).toMatchObject({ extension: 'm4a' });

    const { path, endSec } = await audioCutter.join(['a.aac', 'b.aac']);
    expect(endSec).toBeCloseTo(frames.length * FRAME_SEC, 6);
    expect(decodeAudio(at(path)).equals(decodeAudio(at('whole.aac')))).toBe(true);
  });

  test('what is not AAC that it can index is not measured', async () => {
    const { at, audioCutter } = setUp({ empty: [], unfinished: [UNFINISHED_MP4, payloadOf(toneFrames(3))] });
    makeTone(at('pcm.wav'), 3);
    for (const path of ['empty', 'unfinished', 'pcm.wav']) expect(await audioCutter.measure(path)).toBeNull();
  });

  test('a write that is silently cut short is caught, and leaves no file', async () => {
    const { files } = setUp({ 'a.aac': toneFrames(2) });
    const openWriter = async (path) => {
      const writer = await files.openWriter(path);
      return { ...writer, write: (bytes) => writer.write(bytes.subarray(0, 5000)) };
    };
    await expect(createAudioCutter({ ...files, openWriter }).join(['a.aac'])).rejects.toThrow('not whole');
    expect(await files.list('tmp')).toEqual([]);
  });
});

describe('cutting a note’s audio', () => {
  const frames = toneFrames(8);
  const part = (uri) => ({ uri, durationSec: frames.length * FRAME_SEC });
  const noteOf = (...uris) => ({ audioUri: uris[0], durationSec: null, audioParts: uris.map(part) });

  test('gives the frames inside the range and no other, the same each time', async () => {
    const context = setUp();
    writeAsMp4(context.at('a.m4a'), frames);
    const cut = () => cutAudio(context, noteOf('a.m4a'), { startSec: 2, endSec: 5.5 });
    const [first, second] = [await cut(), await cut()];
    const [piece] = first.pieces;

    expect(piece).toMatchObject({
      startSec: expect.closeTo(87 * FRAME_SEC, 6),
      endSec: expect.closeTo(236 * FRAME_SEC, 6),
    });
    expect(payloadIn(context.at(piece.path)).equals(payloadOf(frames.slice(87, 236)))).toBe(true);
    expect(
      fs.readFileSync(context.at(piece.path)).equals(fs.readFileSync(context.at(second.pieces[0].path))),
    ).toBe(true);
  });

  test('keeps the whole audio’s times across parts, and releases only what it made', async () => {
    const context = setUp({ 'a.aac': frames, 'b.aac': frames, 'c.aac': frames, 'd.aac': frames });
    const note = noteOf('a.aac', 'b.aac', 'c.aac', 'd.aac');
    const { pieces, release } = await cutAudio(context, note, { startSec: 6, endSec: 19 });

    expect(pieces.map(({ startSec, endSec }) => [startSec, endSec].map(Math.round))).toEqual([
      [6, 8],
      [8, 16],
      [16, 19],
    ]);
    expect(pieces[1].path).toBe('b.aac');
    await release();
    expect(await context.files.list('tmp')).toEqual([]);
    expect(await context.files.size('b.aac')).not.toBeNull();
  });

  test('never sends the whole of a file that it cannot cut', async () => {
    const context = setUp();
    makeTone(context.at('a.mp3'), 8);
    await expect(cutAudio(context, noteOf('a.mp3'), { startSec: 1, endSec: 3 })).rejects.toThrow(
      'can’t be cut',
    );
    expect((await cutAudio(context, noteOf('a.mp3'), null)).pieces).toMatchObject([
      { path: 'a.mp3', startSec: 0 },
    ]);
  });
});
