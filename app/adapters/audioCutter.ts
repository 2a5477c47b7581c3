import type { FileStore } from '../ports/fileStore';
import type { AudioCutter } from '../ports/audioCutter';

export const createAudioCutter = (files: FileStore): AudioCutter => ({ cut: async () => null }); // SCAFFOLD
