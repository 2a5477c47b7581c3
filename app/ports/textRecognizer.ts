export type TextRecognizer = object; // SCAFFOLD
