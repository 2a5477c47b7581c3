import { removeNoteRows } from '../db/noteRemoval';
import { listNoteIds } from '../db/notes';
import { deleteAllRows, scrubDatabase } from '../db/storage';
import { TEMP_FOLDER } from '../ports/fileStore';
import { TAKE_FOLDERS } from '../ports/recorder';
import type { Services } from './services';
import { emptyFolder, sweepDiscarded } from './sweep';

/** Leaves the app as it was when first installed, and running. */
export async function deleteEverything(services: Services): Promise<void> {
  const { library, files, storage, preferences, recording, aiQueue, account } = services;
  const ids = await listNoteIds(library.db);
  await recording.discard(ids);
  await services.shutDown();
  try {
    await aiQueue.withdrawAll();
    await account.signOut();
    await library.transaction(async (tx) => {
      await removeNoteRows(tx, ids);
      await deleteAllRows(tx);
    });
    await sweepDiscarded(services);
    for (const folder of ['media/audio', 'media/photo', TEMP_FOLDER, ...TAKE_FOLDERS])
      await emptyFolder(services, folder);
    await scrubDatabase(library.db);
    await storage.clear();
    await preferences.reset();
    await files.clearCache();
  } finally {
    await services.launch();
  }
}
