import { createReadStream } from 'node:fs';
import { readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { execa, ExecaError, type Options } from 'execa';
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

const ffmpeg = (parameters: string[], options: Options): Promise<unknown> =>
  execa('ffmpeg', ['-nostdin', '-v', 'quiet', ...parameters], { buffer: false, ...options });

/** ffmpeg ran and gave up on its input, as opposed to being absent or killed. */
const blamesInput = (error: unknown): boolean => error instanceof ExecaError && error.exitCode !== undefined;

/** Decodes the files end to end and deletes them. It stops soon after the limit, whatever length they claim. */
export async function decode(
  files: string[],
  folder: string,
  cancelSignal: AbortSignal,
): Promise<DecodedAudio> {
  const file = join(folder, 'samples');
  let durationSec = 0;
  for (const input of files) {
    const atMost = ['-t', `${Math.ceil((MAX_AUDIO_MINUTES + 1) * 60 - durationSec)}`];
    try {
      await ffmpeg([...ONLY_AUDIO_FILES, '-i', input, '-map', '0:a:0', ...atMost, ...RAW_SAMPLES, '-'], {
        cancelSignal,
        stdout: { file, append: true },
      });
    } catch (error) {
      if (!blamesInput(error)) throw error;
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
  cancelSignal: AbortSignal,
): Promise<string[]> {
  const flac = ['-compression_level', '1', '-frame_size', `${FRAME_SAMPLES}`];
  const cuts = ['-f', 'segment', '-segment_times', stretches.map(({ endSec }) => endSec).join(',')];
  await ffmpeg([...RAW_SAMPLES, '-i', audio.file, ...flac, ...cuts, '%d.flac'], {
    cancelSignal,
    cwd: folder,
  });
  return stretches.map((_, index) => join(folder, `${index}.flac`));
}

/** A part as a WAV file with the plain 44-byte header. */
export async function readAsWav(part: string, cancelSignal: AbortSignal): Promise<Buffer> {
  await ffmpeg(['-f', 'flac', '-i', part, '-bitexact', '-map_metadata', '-1', `${part}.wav`], {
    cancelSignal,
  });
  return readFile(`${part}.wav`);
}
