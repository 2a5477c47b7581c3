import type { TextRecognizer } from '../../app/ports/textRecognizer';

export const createBrowserTextRecognizer = (): TextRecognizer => ({}); // SCAFFOLD
