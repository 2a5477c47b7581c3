import { createMediaStore } from '../../app/adapters/mediaStore';
import { createPhotoSource } from '../../app/adapters/photoSource';
import type { Ports } from '../../app/ports';
import { createBrowserAudioCutter } from './audioCutter';
import { createBrowserDatabases } from './databases';
import { createBrowserFileStore } from './fileStore';
import { keepHiddenScreensLaidOut } from './hiddenScreens';
import { ignoreInterruptedPlay } from './interruptedPlay';
import { createBrowserNotifier } from './notifier';
import { createBrowserRecorder } from './recorder';
import { createBrowserSharing } from './sharing';
import { createBrowserTextRecognizer } from './textRecognizer';
import { download } from './download';

/** Replaces only the adapters that cannot run in a browser. */
export function withBrowserStandIns(phone: Ports): Ports {
  ignoreInterruptedPlay();
  keepHiddenScreensLaidOut();
  const files = createBrowserFileStore();
  return {
    ...phone,
    databases: createBrowserDatabases(),
    files,
    media: createMediaStore(files),
    photoSource: createPhotoSource(files),
    recorder: createBrowserRecorder(files),
    audioCutter: createBrowserAudioCutter(files),
    textRecognizer: createBrowserTextRecognizer(),
    notifier: createBrowserNotifier(),
    sharing: createBrowserSharing(),
    device: {
      ...phone.device,
      openSettings: async () => alert('In a browser, permissions are behind the icon beside the address.'),
      setSystemTheme(theme) {
        document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
      },
      shareText: async (text) => download(URL.createObjectURL(new Blob([text])), 'Sundayleaf.txt'),
    },
  };
}
