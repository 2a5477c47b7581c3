import { type AudioRange, clipsIn } from '../../../core/audio/audioRange';
import { audioPartsOf, type NoteAudio } from '../../../core/notes/note';
import { UserError } from '../../../core/userError';
import type { Context } from '../context';

/** One file to send. Its times are places in the note's whole audio. */
export interface AudioPiece extends AudioRange {
  path: string;
}

export interface CutAudio {
  /** In playing order: one, unless the range spans parts of a recording that could not be joined. */
  pieces: AudioPiece[];
  /** Removes the files that were made for the cut, and never the note's own. */
  release(): Promise<void>;
}

/**
 * A range of a note's audio and nothing outside it; all of the audio when `range` is null.
 * The same range gives the same bytes each time, so an upload can carry on after a restart.
 */
export async function cutAudio(
  { audioCutter, files }: Pick<Context, 'audioCutter' | 'files'>,
  note: NoteAudio,
  range: AudioRange | null,
): Promise<CutAudio> {
  const parts = audioPartsOf(note);
  const pieces: AudioPiece[] = [];

  async function release(): Promise<void> {
    for (const { path } of pieces) {
      if (!parts.some(({ uri }) => uri === path)) await files.remove(path);
    }
  }

  try {
    for (const { partStartSec, ...clip } of clipsIn(parts, range ?? { startSec: 0, endSec: Infinity })) {
      const isWhole = parts.some(
        ({ uri, durationSec }) => uri === clip.uri && clip.startSec === 0 && clip.endSec === durationSec,
      );
      const file = isWhole ? { ...clip, path: clip.uri } : await audioCutter.cut(clip);
      if (!file) throw new UserError('This audio can’t be cut on this phone. Choose all of it instead.');
      pieces.push({
        path: file.path,
        startSec: partStartSec + file.startSec,
        endSec: partStartSec + file.endSec,
      });
    }
    return { pieces, release };
  } catch (error) {
    await release();
    throw error;
  }
}
