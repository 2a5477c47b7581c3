import { localDateOf } from '../../../core/localDate';
import { UserError } from '../../../core/userError';
import { TEMP_FOLDER } from '../../ports/fileStore';
import type { Services } from '../services';
import type { Manifest } from './manifest';
import { asLastBackup } from './mergePreferences';
import type { OnProgress } from './progress';
import { restoreBackup } from './restoreBackup';
import { type BackupOptions, writeBackup } from './writeBackup';

const ZIP = 'application/zip';
const NAME_START = 'Sundayleaf-';

/** Providers label a zip in several ways, and some not at all. */
const PICKED_TYPES = [ZIP, 'application/x-zip-compressed', 'application/octet-stream'];

/** An open recording has no audio file yet, and must not wait on the database behind a long restore. */
async function settle({ recording, drafts }: Services): Promise<void> {
  await recording.settled();
  if (recording.store.getState().noteId) throw new UserError('Finish the recording first.');
  await drafts.flush();
}

/** Makes a backup and offers it through the share sheet. */
export async function shareBackup(services: Services, options: BackupOptions): Promise<void> {
  const { files, sharing, preferences, clock } = services;
  const name = `${NAME_START}${localDateOf(clock.now())}.zip`;
  const path = `${TEMP_FOLDER}/${name}`;
  await settle(services);
  // The last one was left for the app that received it, and is as large as the library.
  for (const earlier of await files.list(TEMP_FOLDER)) {
    if (earlier.startsWith(`${TEMP_FOLDER}/${NAME_START}`)) await files.remove(earlier);
  }
  let manifest: Manifest;
  try {
    manifest = await writeBackup(services, path, options);
    await sharing.shareFile({ url: await files.urlOf(path), name, mimeType: ZIP });
  } catch (error) {
    await files.remove(path);
    throw error;
  }
  await preferences.change(asLastBackup(manifest));
}

/** Null when no file was picked. */
export async function pickAndRestore(services: Services, onProgress?: OnProgress): Promise<Manifest | null> {
  await settle(services);
  const picked = await services.filePicker.pick(PICKED_TYPES);
  if (!picked) return null;
  const { preferences, reminder, notices } = services;
  const hadReminder = preferences.store.getState().reminderTime !== null;
  try {
    const manifest = await restoreBackup(services, picked.location, onProgress);
    // This phone has never been asked, and until it is, iOS offers no switch for the app's notifications.
    const { reminderTime } = preferences.store.getState();
    if (reminderTime && !hadReminder) await reminder.choose(reminderTime).catch(notices.showFailure);
    return manifest;
  } finally {
    await services.files.remove(picked.location);
  }
}
