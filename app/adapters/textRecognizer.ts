import type { TextRecognizer } from '../ports/textRecognizer';

export const createTextRecognizer = (): TextRecognizer => ({}); // SCAFFOLD
