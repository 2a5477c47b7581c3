import type { AiService } from './aiService';
import type { AudioCutter } from './audioCutter';
import type { Auth } from './auth';
import type { Databases } from './databases';
import type { Clock, Device, KeyValueStore } from './device';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { MediaStore } from './mediaStore';
import type { Network } from './network';
import type { PhotoSource } from './photoSource';
import type { Player } from './player';
import type { Recorder } from './recorder';
import type { Notifier } from './notifier';
import type { Sharing } from './sharing';
import type { TextRecognizer } from './textRecognizer';

/** Everything outside the app. An entry file builds these and hands them to the root. */
export interface Ports {
  databases: Databases;
  files: FileStore;
  media: MediaStore;
  storage: KeyValueStore;
  clock: Clock;
  device: Device;
  recorder: Recorder;
  audioCutter: AudioCutter;
  player: Player;
  filePicker: FilePicker;
  photoSource: PhotoSource;
  textRecognizer: TextRecognizer;
  notifier: Notifier;
  sharing: Sharing;
  network: Network;
  /** Null in a build without Firebase settings, where everything but AI works. */
  cloud: { auth: Auth; ai: AiService } | null;
}
