import type { Recorder } from '../ports/recorder';

export const createRecorder = (): Recorder => ({}); // SCAFFOLD
