import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Ports } from '../ports';
import { createAudioCutter } from './audioCutter';
import { createClock } from './clock';
import { createDatabases } from './databases';
import { createDevice } from './device';
import { createFilePicker } from './filePicker';
import { createFileStore } from './fileStore';
import { createMediaStore } from './mediaStore';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { createPhotoSource } from './photoSource';
import { createPlayer } from './player';
import { createRecorder } from './recorder';
import { createSharing } from './sharing';
import { createTextRecognizer } from './textRecognizer';

/** Building an adapter touches no native module; each loads its own at first use. */
export function createPhonePorts(cloud: Ports['cloud']): Ports {
  const files = createFileStore();
  return {
    databases: createDatabases(files),
    files,
    media: createMediaStore(files),
    storage: AsyncStorage,
    clock: createClock(),
    device: createDevice(),
    recorder: createRecorder(),
    audioCutter: createAudioCutter(files),
    player: createPlayer(),
    filePicker: createFilePicker(files),
    photoSource: createPhotoSource(files),
    textRecognizer: createTextRecognizer(),
    notifier: createNotifier(),
    sharing: createSharing(files),
    network: createNetwork(),
    cloud,
  };
}
