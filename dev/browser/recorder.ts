import type { FileStore } from '../../app/ports/fileStore';
import type { Recorder } from '../../app/ports/recorder';

export const createBrowserRecorder = (files: FileStore): Recorder => ({}); // SCAFFOLD
