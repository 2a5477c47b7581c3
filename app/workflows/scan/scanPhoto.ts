import { newId } from '../../../core/ids';
import type { PageMatch } from '../../../core/scripture/scan/decide';
import { matchPage } from '../../../core/scripture/scan/matchPage';
import { UserError } from '../../../core/userError';
import { scanIndexIn } from '../../db/scanIndex';
import { TEMP_FOLDER } from '../../ports/fileStore';
import type { Context } from '../context';
import { readPhotoText } from './readPhotoText';

export interface Scan extends PageMatch {
  /** As recognized. Empty when the photo has no text. */
  text: string;
}

/**
 * Reads a photo and finds its passage. The photo is deleted as soon as it has been read, whatever the outcome;
 * until then it waits among the work files, so that a kill leaves it to the next launch's sweep.
 */
export async function scanPhoto(
  context: Pick<Context, 'files' | 'textRecognizer' | 'bundled'>,
  location: string,
): Promise<Scan> {
  const { files, bundled } = context;
  const path = `${TEMP_FOLDER}/${newId()}.jpg`;
  let text: string;
  try {
    await files.move(location, path);
    text = await readPhotoText(context, path);
  } catch (cause) {
    throw new UserError('That photo couldn’t be read. Try another, or enter the reference.', { cause });
  } finally {
    await Promise.all([files.remove(location), files.remove(path)]);
  }
  return { text, ...(await matchPage(scanIndexIn(bundled), text)) };
}
