export type RecordingRow = object; // SCAFFOLD
