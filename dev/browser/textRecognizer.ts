import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import type { TextRecognizer } from '../../app/ports/textRecognizer';

/** The default threshold is one for the whole photo, which loses text in a shadow. */
const SAUVOLA = '2';

/** Every path is set, since Tesseract's defaults are a CDN. */
async function startTesseract(): Promise<Worker> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: '/recognizer/worker.js',
    corePath: '/recognizer/core.js',
    langPath: '/recognizer',
    workerBlobURL: false,
    cacheMethod: 'none',
    // Without a handler, a failed job is thrown at the page as well as rejected.
    errorHandler: console.warn,
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.AUTO,
    thresholding_method: SAUVOLA,
    debug_file: '/dev/null',
  });
  return worker;
}

/** Tesseract in a worker, in place of ML Kit. */
export function createBrowserTextRecognizer(): TextRecognizer {
  let starting: Promise<Worker> | undefined;
  return {
    async recognize(url) {
      starting ??= startTesseract().catch((error: unknown) => {
        starting = undefined;
        throw error;
      });
      const { data } = await (await starting).recognize(url, {}, { blocks: true, text: false });
      return (data.blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs)
        .flatMap(({ lines }) => lines)
        .map(({ words }) =>
          words
            .filter(({ text }) => text.trim())
            .map(({ text, bbox }) => ({
              text,
              left: bbox.x0,
              top: bbox.y0,
              right: bbox.x1,
              bottom: bbox.y1,
            })),
        );
    },
  };
}
