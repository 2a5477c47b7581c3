import { type BrowserContext, chromium } from '@playwright/test';
import which from 'which';
import { APP_URL } from '../addresses';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const found =
    process.env.CHROMIUM ?? BROWSERS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM to its path.');
  return found;
}

/**
 * The system's Chromium at a phone's size, with a made-up microphone, able to reach loopback alone.
 * It has a profile on disk, since the private file system is many times slower without one.
 */
export function launchPhoneBrowser(
  profile: string,
  { microphone }: { microphone?: string } = {},
): Promise<BrowserContext> {
  return chromium.launchPersistentContext(profile, {
    executablePath: findChromium(),
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    reducedMotion: 'reduce',
    permissions: ['microphone', 'camera', 'clipboard-read', 'clipboard-write'],
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--use-fake-device-for-media-stream',
      ...(microphone ? [`--use-file-for-fake-audio-capture=${microphone}`] : []),
    ],
  });
}
