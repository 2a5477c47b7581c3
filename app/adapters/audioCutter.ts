import { sumBy } from 'es-toolkit/math';
import { type AacTrack, framesIn, secondsOf } from '../../core/audio/aacTrack';
import type { ByteSource } from '../../core/audio/byteSource';
import { readAdts } from '../../core/audio/readAdts';
import { isMp4, readM4a } from '../../core/audio/readM4a';
import { writeM4a } from '../../core/audio/writeM4a';
import { newId } from '../../core/ids';
import type { AudioCutter, CutFile } from '../ports/audioCutter';
import { type FileStore, TEMP_FOLDER } from '../ports/fileStore';
import { withReader } from '../ports/withReader';
import { withWriter } from '../ports/withWriter';

/** More than the last part-frame and unwritten disk block that a kill or a flat battery leaves. */
const DAMAGE_BYTES = 16 * 1024;

/** iOS may write MP4 under an `.aac` name, so the bytes decide. */
const readTrack = async (source: ByteSource): Promise<AacTrack | null> =>
  (await isMp4(source)) ? readM4a(source) : readAdts(source);

/** Writes the tracks as one file, and reads it back to see that it lists and holds every frame. */
async function writeChecked(files: FileStore, tracks: AacTrack[], startSec: number): Promise<CutFile> {
  const path = `${TEMP_FOLDER}/${newId()}.m4a`;
  const frameCount = sumBy(tracks, (track) => track.sizes.length);
  try {
    await withWriter(files, path, (writer) => writeM4a(tracks, writer.write));
    const written = await withReader(files, path, readM4a);
    if (written?.sizes.length !== frameCount) throw new Error('The repackaged audio is not whole.');
    return { path, startSec, endSec: startSec + secondsOf(frameCount, written.format) };
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}

async function join(files: FileStore, [path, ...rest]: string[], opened: AacTrack[]): Promise<CutFile> {
  if (path === undefined) return writeChecked(files, opened, 0);
  return withReader(files, path, async (source) => {
    const track = await readTrack(source);
    if (!track) throw new Error('Only AAC can be joined.');
    return join(files, rest, [...opened, track]);
  });
}

export const createAudioCutter = (files: FileStore): AudioCutter => ({
  measure: (path) =>
    withReader(files, path, async (source) => {
      const track = await readTrack(source);
      if (!track) return null;
      return {
        durationSec: secondsOf(track.sizes.length, track.format),
        encoding: `aac ${track.format.config}`,
        extension: (await isMp4(source)) ? 'm4a' : 'aac',
        isDamaged: track.unreadBytes > DAMAGE_BYTES,
      };
    }),
  join: (paths) => join(files, paths, []),
  cut: (clip) =>
    withReader(files, clip.uri, async (source) => {
      const whole = await readTrack(source);
      if (!whole) return null;
      const { track, startSec } = framesIn(whole, clip);
      return writeChecked(files, [track], startSec);
    }),
});
