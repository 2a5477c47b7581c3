import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

export const ffmpeg = (args, input?) =>
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...args], { input, maxBuffer: 2 ** 30 });

function encode(source, file, options, input?) {
  mkdirSync(dirname(file), { recursive: true });
  ffmpeg([...source, '-ac', '1', '-ar', '44100', ...options, file], input);
  return file;
}

export const toneInput = (seconds) => [
  '-f',
  'lavfi',
  '-i',
  `aevalsrc=0.4*sin(2*PI*(220+t)*t):s=8000:d=${seconds}`,
];

/** A rising tone, in the format that the file's extension names. `options` go to ffmpeg's encoder. */
export const makeTone = (file, seconds, options = []) => encode(toneInput(seconds), file, options);

/** The text, spoken by espeak-ng. As a `.wav` it can be Chromium's microphone. */
export const makeSpeech = (file, text, options = []) =>
  encode(
    ['-i', '-'],
    file,
    options,
    execFileSync('espeak-ng', ['-v', 'en-us', '-s', '150', '--stdout'], { input: text, maxBuffer: 2 ** 30 }),
  );

/** The file's sound as 16-bit mono samples at 44.1 kHz. Throws if ffmpeg meets any fault in it. */
export const decodeAudio = (file) =>
  ffmpeg(['-xerror', '-i', file, '-ac', '1', '-ar', '44100', '-f', 's16le', '-']);

export const decodedSeconds = (file) => decodeAudio(file).length / 2 / 44100;
