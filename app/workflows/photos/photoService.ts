import { UserError } from '../../../core/userError';
import { markDiscarded } from '../../db/discardedFiles';
import { deletePhoto, insertPhoto } from '../../db/photos';
import type { Attachment } from '../../db/schema';
import type { Unsubscribe } from '../../ports/device';
import type { PhotoOrigin } from '../../ports/photoSource';
import type { Context, Service } from '../context';
import { sweepDiscarded } from '../sweep';
import { createPhotoReader } from './photoReader';

export interface PhotoService extends Service {
  /** Opens the camera or the gallery, and adds what is picked. Its text is read afterwards. */
  add(noteId: string, origin: PhotoOrigin, atSec: number | null): Promise<void>;
  remove(photo: Attachment): Promise<void>;
  /** Resolves once no photo is on its way to a note. */
  settled(): Promise<unknown>;
}

type Destination = Pick<Attachment, 'noteId' | 'atSec'>;

/** Stored while a picker is open, since Android may close the app behind it. */
const DESTINATION_KEY = 'sundayleaf.photoDestination';
const MOST_AT_ONCE = 10;

export function createPhotoService(context: Context): PhotoService {
  const { library, files, media, photoSource, storage, clock, device, notices } = context;
  let reader = createPhotoReader(context);
  let arriving: Promise<unknown> = Promise.resolve();
  let stopListening: Unsubscribe | undefined;

  async function attach(location: string, destination: Destination): Promise<void> {
    const imageUri = await media.save('photo', location);
    try {
      await insertPhoto(library.db, { ...destination, imageUri, createdAt: clock.now().getTime() });
    } catch (error) {
      await media.remove(imageUri);
      throw error;
    }
  }

  async function attachAll(locations: string[], destination: Destination): Promise<void> {
    try {
      for (const location of locations) await attach(location, destination);
    } catch (cause) {
      await Promise.allSettled(locations.map((location) => files.remove(location)));
      throw new UserError('The photo couldn’t be saved. Check that the phone has free space.', { cause });
    } finally {
      void reader.catchUp();
    }
  }

  async function pickFor(destination: Destination, origin: PhotoOrigin): Promise<void> {
    // A scan that Android cut short leaves its photo waiting, and it would pass for this picker's.
    for (const stray of await photoSource.takePending().catch(() => [])) await files.remove(stray);
    await storage.setItem(DESTINATION_KEY, JSON.stringify(destination));
    try {
      await attachAll(await photoSource.pick(origin, MOST_AT_ONCE), destination);
    } finally {
      await storage.removeItem(DESTINATION_KEY);
    }
  }

  /** When Android closed only the screen, the app runs on, and its picker may yet answer. */
  async function adoptPending({ pickerMayBeOpen }: { pickerMayBeOpen: boolean }): Promise<void> {
    const destination = await storage.getItem(DESTINATION_KEY);
    if (!destination) return;
    const locations = await photoSource.takePending();
    if (locations.length > 0 || !pickerMayBeOpen) await storage.removeItem(DESTINATION_KEY);
    if (locations.length === 0) return;
    await (arriving = attachAll(locations, JSON.parse(destination)));
  }

  return {
    add: (noteId, origin, atSec) => (arriving = pickFor({ noteId, atSec }, origin)),
    settled: () => Promise.allSettled([arriving]),
    async remove({ id, imageUri }) {
      await library.transaction(async (tx) => {
        await deletePhoto(tx, id);
        await markDiscarded(tx, [imageUri]);
      });
      await sweepDiscarded(context);
    },
    async launch() {
      reader = createPhotoReader(context);
      void reader.catchUp();
      stopListening = device.onForegroundChange((inForeground) => {
        if (inForeground) adoptPending({ pickerMayBeOpen: true }).catch(notices.showFailure);
      });
      await (arriving = adoptPending({ pickerMayBeOpen: false }));
    },
    async shutDown() {
      stopListening?.();
      reader.stop();
    },
  };
}
