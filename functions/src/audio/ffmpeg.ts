import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream, createWriteStream } from 'node:fs';
import { readFile, rm, stat } from 'node:fs/promises';
import { devNull } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { isAudioTooLong, MAX_AUDIO_MINUTES } from '../../../core/limits';
import { audioTooLong, JobFailure } from '../failure';
import { FRAME_SAMPLES, levelsOf, SAMPLE_RATE, type Stretch } from './silences';

export interface DecodedAudio {
  /** Raw samples. */
  file: string;
  durationSec: number;
  levels: number[];
}

/** Playlists are left out, since one could name any file or address for ffmpeg to read. */
const ONLY_AUDIO_FILES = [
  '-protocol_whitelist',
  'file',
  '-format_whitelist',
  'mp3,mov,wav,aac,matroska,ogg,flac',
];
const RAW_SAMPLES = ['-f', 's16le', '-ac', '1', '-ar', `${SAMPLE_RATE}`];

/** ffmpeg ran and gave up, as opposed to being absent or killed. */
class FfmpegError extends Error {}

/** Runs ffmpeg, adding what it prints to the end of the file `appendTo`. */
async function ffmpeg(parameters: string[], signal: AbortSignal, appendTo = devNull): Promise<void> {
  const child = spawn('ffmpeg', ['-v', 'quiet', ...parameters], {
    signal,
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const printed = pipeline(child.stdout, createWriteStream(appendTo, { flags: 'a', highWaterMark: 2 ** 20 }));
  const [[exitCode]] = await Promise.all([once(child, 'close'), printed]);
  if (exitCode === null) throw new Error('ffmpeg was killed');
  if (exitCode !== 0) throw new FfmpegError(`ffmpeg exited with ${exitCode}`);
}

/** Decodes the files end to end and deletes them. It stops soon after the limit, whatever length they claim. */
export async function decode(files: string[], folder: string, signal: AbortSignal): Promise<DecodedAudio> {
  const file = join(folder, 'samples');
  let durationSec = 0;
  for (const input of files) {
    const atMost = ['-t', `${Math.ceil((MAX_AUDIO_MINUTES + 1) * 60 - durationSec)}`];
    try {
      await ffmpeg(
        [
          ...ONLY_AUDIO_FILES,
          '-i',
          input,
          '-map',
          '0:a:0',
          ...atMost,
          ...RAW_SAMPLES,
          '-flush_packets',
          '0',
          '-',
        ],
        signal,
        file,
      );
    } catch (error) {
      if (!(error instanceof FfmpegError)) throw error;
      throw new JobFailure(
        'invalid',
        'This audio can’t be read. The file may be damaged, or may not be audio.',
      );
    }
    await rm(input);
    durationSec = (await stat(file)).size / 2 / SAMPLE_RATE;
    if (isAudioTooLong(durationSec)) throw audioTooLong();
  }

  const levels: number[] = [];
  for await (const frames of createReadStream(file, { highWaterMark: 1000 * FRAME_SAMPLES * 2 }))
    levels.push(...levelsOf(frames));
  return { file, durationSec, levels };
}

/** A FLAC file for each stretch. A FLAC frame is made one level frame long, so that each cut is exact. */
export async function cutIntoParts(
  audio: DecodedAudio,
  stretches: Stretch[],
  folder: string,
  signal: AbortSignal,
): Promise<string[]> {
  const flac = ['-compression_level', '1', '-frame_size', `${FRAME_SAMPLES}`];
  const cuts = ['-f', 'segment', '-segment_times', stretches.map(({ endSec }) => endSec).join(',')];
  await ffmpeg([...RAW_SAMPLES, '-i', audio.file, ...flac, ...cuts, join(folder, '%d.flac')], signal);
  return stretches.map((_, index) => join(folder, `${index}.flac`));
}

/** A part as a WAV file with the plain 44-byte header. */
export async function readAsWav(part: string, signal: AbortSignal): Promise<Buffer> {
  await ffmpeg(['-f', 'flac', '-i', part, '-bitexact', '-map_metadata', '-1', `${part}.wav`], signal);
  return readFile(`${part}.wav`);
}
