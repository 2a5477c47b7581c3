import type { RecognizedLine } from '../../core/scripture/scan/readingOrder';

/** Reads the text in a photo, on the device. */
export interface TextRecognizer {
  /** `url` comes from `FileStore.urlOf`. A photo with no text gives no lines. */
  recognize(url: string): Promise<RecognizedLine[]>;
}
