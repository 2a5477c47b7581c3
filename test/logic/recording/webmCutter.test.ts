import { resolveObjectURL } from 'node:buffer';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { cutAudio } from '../../../app/workflows/recording/cutAudio';
import { createBrowserAudioCutter } from '../../../dev/browser/audioCutter';
import { fileAt } from '../../../dev/browser/opfs';
import '../../../dev/browser/workers/webm';
import { createNodeFileStore } from '../../../dev/node/fileStore';
import { decodeAudio, decodedSeconds, ffmpeg } from '../../support/audio';
import { tempFolder } from '../../support/ports';

jest.mock('../../../dev/browser/opfs');
jest.mock('comlink', () => {
  let exposed;
  return { expose: (worker) => (exposed = worker), wrap: () => exposed, transfer: (value) => value };
});
globalThis.Worker = class {};

const SAMPLE_RATE = 44100;

/** A tone that steps up 100 Hz each second. Like MediaRecorder's, the file has no length and no index. */
function take(firstHz, seconds) {
  const tone = `aevalsrc=0.4*sin(2*PI*(${firstHz}+100*floor(t))*t):s=48000:d=${seconds}`;
  return ffmpeg(`-f lavfi -i ${tone} -c:a libopus -frame_duration 60 -live 1 -f webm -`.split(' '));
}

/** The pitch heard at each of these places, by how often the wave crosses zero in a tenth of a second. */
function pitchesAt(file, places) {
  const sound = decodeAudio(file);
  return places.map((atSec) => {
    const signs = Array.from(
      { length: SAMPLE_RATE / 10 },
      (_, sample) => sound.readInt16LE(2 * (Math.round(atSec * SAMPLE_RATE) + sample)) < 0,
    );
    return 100 * Math.round(signs.filter((sign, sample) => sign !== signs[sample - 1]).length / 20);
  });
}

function browserWith(takes) {
  const root = tempFolder();
  const at = (path) => join(root, path);
  for (const [path, bytes] of Object.entries(takes)) fs.writeFileSync(at(path), bytes);
  fileAt.mockImplementation(async (path) => ({ getFile: async () => new Blob([fs.readFileSync(at(path))]) }));
  const files = {
    ...createNodeFileStore(root),
    async copy(url, path) {
      fs.mkdirSync(dirname(at(path)), { recursive: true });
      fs.writeFileSync(at(path), Buffer.from(await resolveObjectURL(url).arrayBuffer()));
    },
  };
  return { at, files, audioCutter: createBrowserAudioCutter(files) };
}

test('takes are joined in order, with nothing lost between them', async () => {
  const { at, audioCutter } = browserWith({ 'a.webm': take(300, 2), 'b.webm': take(900, 2) });
  const joined = await audioCutter.join(['a.webm', 'b.webm']);
  expect(pitchesAt(at(joined.path), [0.1, 1.8, 2.2, 3.8])).toEqual([300, 400, 900, 1000]);
  expect(Math.abs(decodedSeconds(at(joined.path)) - joined.endSec)).toBeLessThan(0.15);
});

test('a part holds the chosen seconds and no others, in the same bytes each time', async () => {
  const browser = browserWith({ 'a.webm': take(300, 6) });
  const { path, endSec } = await browser.audioCutter.join(['a.webm']);
  const note = { audioUri: path, durationSec: endSec, audioParts: null };
  const cut = async () => (await cutAudio(browser, note, { startSec: 2, endSec: 4 })).pieces[0];

  const part = await cut();
  const file = browser.at(part.path);
  expect([Math.floor(part.startSec * 10), Math.ceil(part.endSec * 10)]).toEqual([20, 40]);
  expect(decodedSeconds(file)).toBeCloseTo(part.endSec - part.startSec, 1);
  expect(pitchesAt(file, [0.1, decodedSeconds(file) - 0.11])).toEqual([500, 600]);
  expect(fs.readFileSync(browser.at((await cut()).path)).equals(fs.readFileSync(file))).toBe(true);
});

test('a take that a closed tab cut short keeps what it has, and one with no sound counts for nothing', async () => {
  const whole = take(300, 6);
  const { at, audioCutter } = browserWith({
    'half.webm': whole.subarray(0, whole.length / 2),
    'header.webm': whole.subarray(0, 20),
  });
  expect((await audioCutter.measure('half.webm')).durationSec).toBeCloseTo(3, 0);
  expect(pitchesAt(at((await audioCutter.join(['half.webm'])).path), [0.1, 2.3])).toEqual([300, 500]);
  expect(await audioCutter.measure('header.webm')).toBeNull();
});
