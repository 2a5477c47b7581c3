export type AudioCutter = object; // SCAFFOLD
