import { wrap } from 'comlink';
import { createAudioCutter } from '../../app/adapters/audioCutter';
import type { AudioCutter, CutFile } from '../../app/ports/audioCutter';
import { type FileStore, TEMP_FOLDER } from '../../app/ports/fileStore';
import type { Clip } from '../../core/audio/audioRange';
import { newId } from '../../core/ids';
import type { WebmWorker } from './workers/webm';

const isWebm = (path: string): boolean => path.endsWith('.webm');

/** Repackages the WebM that a browser records. Anything else goes to the phone's own code. */
export function createBrowserAudioCutter(files: FileStore): AudioCutter {
  const phone = createAudioCutter(files);
  const worker = wrap<WebmWorker>(new Worker('/workers/webm.js', { type: 'module' }));

  async function repackage(clips: Clip[]): Promise<CutFile> {
    const { buffer, ...range } = await worker.repackage(clips);
    const path = `${TEMP_FOLDER}/${newId()}.webm`;
    const url = URL.createObjectURL(new Blob([buffer]));
    try {
      await files.copy(url, path);
      return { path, ...range };
    } catch (error) {
      await files.remove(path);
      throw error;
    } finally {
      URL.revokeObjectURL(url);
    }
  }

  return {
    async measure(path) {
      if (!isWebm(path)) return phone.measure(path);
      const { durationSec = 0, channels } = (await worker.measure(path)) ?? {};
      return durationSec > 0
        ? { durationSec, encoding: `opus ${channels}`, extension: 'webm', isDamaged: false }
        : null;
    },
    async join(paths) {
      if (!paths.every(isWebm)) return phone.join(paths);
      const { path, startSec, endSec } = await repackage(
        paths.map((uri) => ({ uri, startSec: -Infinity, endSec: Infinity })),
      );
      return { path, startSec: 0, endSec: endSec - startSec };
    },
    cut: (clip) => (isWebm(clip.uri) ? repackage([clip]) : phone.cut(clip)),
  };
}
