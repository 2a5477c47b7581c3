import { once } from 'es-toolkit';
import { ffmpeg, toneInput } from './audio';

export const FRAME_SEC = 1024 / 44100;

function splitFrames(adts) {
  const frames = [];
  for (let at = 0; at < adts.length; at += frames.at(-1).length) {
    frames.push(adts.subarray(at, at + ((adts.readUIntBE(at + 3, 3) >> 5) & 0x1fff)));
  }
  return frames;
}

const encodedTone = once(() =>
  splitFrames(
    ffmpeg([...toneInput(8), '-ar', '44100', '-b:a', '64k', '-aac_coder', 'fast', '-f', 'adts', '-']),
  ),
);

/** Real ADTS frames as a phone records them, from a tone that repeats. `skip` starts that many frames in. */
export function toneFrames(seconds, skip = 0) {
  const frames = encodedTone();
  return Array.from(
    { length: Math.round(seconds / FRAME_SEC) },
    (_, index) => frames[(skip + index) % frames.length],
  );
}

/** The frames' sound without their headers, as an m4a holds it. */
export const payloadOf = (frames) => Buffer.concat(frames.map((frame) => frame.subarray(7)));

/** The same, taken out of an m4a by ffmpeg. */
export const payloadIn = (file) => ffmpeg(['-i', file, '-map', '0:a', '-c', 'copy', '-f', 'data', '-']);

/** The frames in an MP4 file made by ffmpeg, which takes the `options`. */
export function writeAsMp4(file, frames, options = []) {
  ffmpeg(
    ['-f', 'aac', '-i', '-', '-c', 'copy', '-bsf:a', 'aac_adtstoasc', ...options, '-f', 'ipod', file],
    Buffer.concat(frames),
  );
  return file;
}
