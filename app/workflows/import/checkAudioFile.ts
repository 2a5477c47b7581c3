import { type AudioDescription, type AudioFault, describeAudio } from '../../../core/audio/describeAudio';
import { isAudioTooLong, MAX_AUDIO_BYTES, MAX_AUDIO_MINUTES } from '../../../core/limits';
import { UserError } from '../../../core/userError';
import type { FileStore } from '../../ports/fileStore';
import { withReader } from '../../ports/withReader';

const CHOOSE_ANOTHER = 'Choose an mp3, m4a, wav or aac file.';

const REFUSALS: Record<AudioFault, string> = {
  notAudio: `This file doesn’t hold audio, whatever its name says. ${CHOOSE_ANOTHER}`,
  otherFormat: `This audio is in a format that Sundayleaf can’t play. ${CHOOSE_ANOTHER}`,
  video: `This file is a video. ${CHOOSE_ANOTHER}`,
  incomplete:
    'This file is incomplete: its recording or download didn’t finish. Get a fresh copy, then try again.',
};

/** Rounded up, so that a file past the limit never reads as equal to it. */
const megabytes = (bytes: number): string => `${Math.ceil(bytes / 2 ** 20)} MB`;

/** What a file holds, if it can be imported. Otherwise a `UserError` names the cause. */
export function checkAudioFile(
  files: Pick<FileStore, 'openReader'>,
  location: string,
): Promise<AudioDescription> {
  return withReader(files, location, async (source) => {
    if (source.size === 0)
      throw new UserError('This file is empty. If it is stored online, download it first.');
    if (source.size > MAX_AUDIO_BYTES) {
      throw new UserError(
        `This file is too large: it is ${megabytes(source.size)}, and the limit is ${megabytes(MAX_AUDIO_BYTES)}.`,
      );
    }
    const audio = await describeAudio(source);
    if ('fault' in audio) throw new UserError(REFUSALS[audio.fault]);
    if (isAudioTooLong(audio.durationSec)) {
      const minutes = Math.ceil(audio.durationSec / 60);
      throw new UserError(
        `This audio is too long: it runs ${minutes} minutes, and the limit is ${MAX_AUDIO_MINUTES} minutes.`,
      );
    }
    return audio;
  });
}
