import { textInReadingOrder } from '../../../core/scripture/scan/readingOrder';
import type { Context } from '../context';

/** The text in a photo, a line to a line, with its columns in order. Empty when it has none. */
export async function readPhotoText(
  { files, textRecognizer }: Pick<Context, 'files' | 'textRecognizer'>,
  location: string,
): Promise<string> {
  return textInReadingOrder(await textRecognizer.recognize(await files.urlOf(location)));
}
