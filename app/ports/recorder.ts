export type Recorder = object; // SCAFFOLD
