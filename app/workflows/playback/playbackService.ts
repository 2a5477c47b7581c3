import type { Context, Service } from '../context';
import type { RecordingService } from '../recording/recordingService';

export type PlaybackService = Service; // SCAFFOLD

export function createPlaybackService(context: Context, recording: RecordingService): PlaybackService {
  return { launch: async () => {}, shutDown: async () => {} };
}
