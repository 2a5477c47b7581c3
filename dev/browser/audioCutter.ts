import type { FileStore } from '../../app/ports/fileStore';
import type { AudioCutter } from '../../app/ports/audioCutter';

export const createBrowserAudioCutter = (files: FileStore): AudioCutter => ({ cut: async () => null }); // SCAFFOLD
