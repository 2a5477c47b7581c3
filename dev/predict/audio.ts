import { pathToFileURL } from 'node:url';
import { checkAudioFile } from '../../app/workflows/import/checkAudioFile';
import { UserError } from '../../core/userError';
import { createNodeFileStore } from '../node/fileStore';

type Verdict = { accept: true; durationSec: number } | { accept: false; reason: string };

/** Whether Import would take a file. */
export async function predictAudio({ path }: { path: string }): Promise<Verdict> {
  try {
    const { durationSec } = await checkAudioFile(createNodeFileStore('.'), pathToFileURL(path).href);
    return { accept: true, durationSec };
  } catch (error) {
    if (error instanceof UserError) return { accept: false, reason: error.message };
    throw error;
  }
}
