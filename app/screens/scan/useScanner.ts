import { useEffect, useEffectEvent, useState } from 'react';
import type { PhotoOrigin } from '../../ports/photoSource';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { scanPhoto } from '../../workflows/scan/scanPhoto';
import { useRouter } from '../common/routes';

interface Scanner {
  start: (origin: PhotoOrigin) => void;
  reading: boolean;
  /** Why the last try failed. */
  failure: unknown;
}

/** Gets a photo, reads it, and opens the review. */
export function useScanner(): Scanner {
  const services = useServices();
  const { photoSource, notices } = services;
  const router = useRouter();
  const [reading, setReading] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);

  const scan = useAction(async (getPhotos: () => Promise<string[]>) => {
    setFailure(null);
    try {
      const [location] = await getPhotos();
      if (!location) return;
      setReading(true);
      const result = await scanPhoto(services, location);
      if (router.isFocused()) router.navigate('ScanReview', { scan: result });
    } catch (error) {
      setFailure(error);
    } finally {
      setReading(false);
    }
  });

  // Android may have closed the app behind the camera; the photo taken then is still waiting.
  const resume = useEffectEvent(async () => {
    const pending = await photoSource.takePending();
    if (pending.length > 0) await scan.run(async () => pending);
  });
  useEffect(() => void resume().catch(notices.showFailure), [notices]);

  return { start: (origin) => void scan.run(() => photoSource.pick(origin)), reading, failure };
}
