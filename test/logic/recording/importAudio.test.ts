import fs from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { notes } from '../../../app/db/schema';
import { importAudio } from '../../../app/workflows/import/importAudio';
import { payloadIn, payloadOf, toneFrames } from '../../support/adts';
import { ffmpeg, makeTone, toneInput } from '../../support/audio';
import { memoryMediaStore } from '../../support/fakes/mediaStore';
import { UNFINISHED_MP4 } from '../../support/fakes/nativeAudio';
import { tempFolder, testContext } from '../../support/ports';

const tone = (extension, options = [], seconds = 4) =>
  fs.readFileSync(makeTone(join(tempFolder(), `tone.${extension}`), seconds, options));

const half = (bytes) => bytes.subarray(0, bytes.length / 2);

/** An mp3 with zeros between its tag and its first frame. */
function padded(mp3) {
  const firstFrame = mp3.indexOf(0xff);
  return Buffer.concat([mp3.subarray(0, firstFrame), Buffer.alloc(300), mp3.subarray(firstFrame)]);
}

/** An ID3 tag of 32 KB whose bytes can pass for frames, as a picture's do. */
const coverTag = () =>
  Buffer.concat([Buffer.from('ID3\x03\0\0\0\x02\0\0'), Buffer.alloc(2 ** 15, tone('mp3'))]);

/** A WAV of a thousand bytes a second, whose length comes from the file's size. */
const longWav = (seconds) =>
  Buffer.concat([
    ffmpeg([...toneInput(1), '-ar', '1000', '-c:a', 'pcm_u8', '-f', 'wav', '-']),
    Buffer.alloc((seconds - 1) * 1000),
  ]);

function video() {
  const file = join(tempFolder(), 'video.mp4');
  ffmpeg([...toneInput(1), '-f', 'lavfi', '-i', 'color=s=16x16:d=1', '-c:v', 'mpeg4', file]);
  return fs.readFileSync(file);
}

async function pick(name, bytes, ports = {}) {
  const context = await testContext(ports);
  const file = join(tempFolder(), name);
  fs.writeFileSync(file, bytes);
  return { context, file, run: () => importAudio(context, { location: pathToFileURL(file).href, name }) };
}

async function expectNothingLeft({ context, file }) {
  expect(await context.library.db.select().from(notes)).toEqual([]);
  expect([...(await context.files.list('media/audio')), ...(await context.files.list('tmp'))]).toEqual([]);
  expect(fs.existsSync(file)).toBe(false);
}

test.each([
  ['an mp3', 'SERMON.MP3', () => tone('mp3'), 'mp3', 4],
  [
    'a variable-rate mp3 with no summary or extension',
    'sermon',
    () => tone('mp3', ['-q:a', '5', '-write_xing', '0']),
    'mp3',
    4,
  ],
  ['half of a downloaded mp3', 'sermon.mp3', () => half(tone('mp3')), 'mp3', 2],
  ['two mp3s joined end to end', 'sermon.mp3', () => Buffer.concat([tone('mp3'), tone('mp3')]), 'mp3', 8],
  ['half of an mp3 with padding after its tag', 'sermon.mp3', () => half(padded(tone('mp3'))), 'mp3', 2],
  [
    'an mp3 with its cover at the end',
    'sermon.mp3',
    () => Buffer.concat([tone('mp3'), coverTag()]),
    'mp3',
    4,
  ],
  ['an mp3 that begins mid-frame', 'sermon.mp3', () => tone('mp3').subarray(8111), 'mp3', 3],
  ['an m4a called mp3', 'sermon.mp3', () => tone('m4a'), 'm4a', 4],
  ['a fragmented m4a', 'sermon.m4a', () => tone('m4a', ['-movflags', 'empty_moov']), 'm4a', 4],
  ['a wav a second over 120 minutes', 'sermon.wav', () => longWav(7201), 'wav', 7201],
])('%s becomes a draft, stored as what it is', async (_, name, make, extension, seconds) => {
  const bytes = make();
  const { context, run } = await pick(name, bytes);
  const note = await run();
  expect(note).toMatchObject({ source: 'import', status: 'draft', durationSec: expect.closeTo(seconds, 0) });
  expect(note.audioUri).toMatch(new RegExp(`^media/audio/\\w+\\.${extension}$`));
  expect(fs.readFileSync(join(context.root, note.audioUri)).equals(bytes)).toBe(true);
});

test('ADTS is repackaged as m4a', async () => {
  const frames = toneFrames(3);
  const { context, run } = await pick('sermon.aac', Buffer.concat(frames));
  const { audioUri } = await run();
  expect(audioUri).toMatch(/\.m4a$/);
  expect(payloadIn(join(context.root, audioUri)).equals(payloadOf(frames))).toBe(true);
  expect(await context.files.list('tmp')).toEqual([]);
});

test('the title and speaker come from the tags, or the title from the file’s name', async () => {
  const tags = ['-metadata', 'title=Grace  Abounding', '-metadata', 'artist=Prédicateur invité'];
  const tagged = await pick('001.mp3', tone('mp3', tags));
  expect(await tagged.run()).toMatchObject({ title: 'Grace Abounding', speaker: 'Prédicateur invité' });
  const named = await pick('Week_#2 – 100% grâce.wav', tone('wav'));
  expect(await named.run()).toMatchObject({ title: 'Week #2 – 100% grâce', speaker: null });
});

test.each([
  ['an empty file', () => '', 'is empty'],
  ['a web page', () => '<html>Please sign in to download</html>', 'doesn’t hold audio'],
  ['FLAC', () => tone('flac'), 'format that Sundayleaf can’t play'],
  ['a video', video, 'is a video'],
  [
    'an m4a that was never closed',
    () => Buffer.concat([UNFINISHED_MP4, payloadOf(toneFrames(2))]),
    'is incomplete',
  ],
  ['half of a downloaded m4a', () => half(tone('m4a', ['-movflags', 'faststart'])), 'is incomplete'],
  ['audio past 120 minutes', () => longWav(7210), 'it runs 121 minutes, and the limit is 120 minutes'],
])('%s is refused with its cause, and leaves nothing', async (_, make, cause) => {
  const picked = await pick('sermon.mp3', make());
  await expect(picked.run()).rejects.toThrow(cause);
  await expectNothingLeft(picked);
});

test('a file one byte past 200 MB is refused, and leaves nothing', async () => {
  const picked = await pick('sermon.mp3', tone('mp3'));
  fs.truncateSync(picked.file, 200 * 2 ** 20 + 1);
  await expect(picked.run()).rejects.toThrow('it is 201 MB, and the limit is 200 MB');
  await expectNothingLeft(picked);
});

test('a full disk leaves nothing', async () => {
  const picked = await pick('sermon.aac', Buffer.concat(toneFrames(2)), {
    media: memoryMediaStore({ diskFull: true }),
  });
  await expect(picked.run()).rejects.toThrow('ENOSPC');
  await expectNothingLeft(picked);
});
