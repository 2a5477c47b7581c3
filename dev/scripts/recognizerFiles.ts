import { createRequire } from 'node:module';

const besideTesseract = createRequire(require.resolve('tesseract.js'));

/** Each file's name under dev/public, and where it is copied from. */
export const RECOGNIZER_FILES: Record<string, string> = {
  'recognizer/worker.js': require.resolve('tesseract.js/dist/worker.min.js'),
  'recognizer/core.js': besideTesseract.resolve('tesseract.js-core/tesseract-core-simd-lstm.wasm.js'),
  'recognizer/eng.traineddata.gz':
    require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
};
