import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { cutIntoParts, decode, readAsWav } from '../../../functions/src/audio/ffmpeg';
import { cutAtSilences, FRAMES_PER_SEC } from '../../../functions/src/audio/silences';
import { makeTone } from '../../support/audio';
import { toneAndSilence } from '../../support/wav';

jest.mock('../../../core/limits', () => ({
  MAX_AUDIO_MINUTES: 1,
  isAudioTooLong: (seconds) => seconds > 60,
}));

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'sundayleaf-test-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

function saved(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

test('files of every kind that a phone or a browser sends are decoded end to end', async () => {
  const files = ['mp3', 'm4a', 'aac', 'webm'].map((kind) =>
    makeTone(join(folder, `tone.${kind}`), 1, ['-ar', '48000']),
  );
  expect((await decode(files, folder)).durationSec).toBeCloseTo(4, 0);
});

test('parts are cut in the pauses, and together are the audio sample for sample', async () => {
  const audio = await decode([saved('talk', toneAndSilence(7, 0.5, 8, 20))], folder);
  const stretches = cutAtSilences(audio.levels, { shortest: 5, longest: 12 });
  expect(stretches.slice(0, 3)).toMatchObject([
    { endSec: 7.2, silent: false },
    { endSec: 15.7, silent: false },
    { silent: true },
  ]);

  const parts = await Promise.all(
    (await cutIntoParts(audio, stretches, folder)).map((part) => readAsWav(part)),
  );
  expect(parts[0]).toHaveLength(44 + 7.2 * 32_000);
  expect(Buffer.concat(parts.map((wav) => wav.subarray(44))).equals(readFileSync(audio.file))).toBe(true);
});

test('the limit applies to all the files together', async () => {
  await expect(
    decode([saved('a', toneAndSilence(40)), saved('b', toneAndSilence(40))], folder),
  ).rejects.toThrow('at most');
});

test('a playlist cannot make ffmpeg read another file', async () => {
  saved('other.wav', toneAndSilence(1));
  await expect(decode([saved('list', 'ffconcat version 1.0\nfile other.wav\n')], folder)).rejects.toThrow(
    'can’t be read',
  );
});

test('stretches always cover the audio, and each is of a usable length', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3000), { minLength: 20, maxLength: 900, size: 'max' }), (levels) => {
      const stretches = cutAtSilences(levels, { shortest: 5, longest: 15 });
      expect([...stretches.map(({ startSec }) => startSec), levels.length / FRAMES_PER_SEC]).toEqual([
        0,
        ...stretches.map(({ endSec }) => endSec),
      ]);
      expect(
        stretches.filter(({ startSec, endSec }) => endSec - startSec > 15.01 || endSec - startSec < 0.99),
      ).toEqual([]);
    }),
    { seed: 6, numRuns: 40 },
  );
});
