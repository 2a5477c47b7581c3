import { sumBy } from 'es-toolkit/math';
import { refusal } from '../../../core/backup/entries';
import { mergeLibraryRecord } from '../../db/backup/mergeLibrary';
import { mergeNoteRecord } from '../../db/backup/mergeNote';
import { listDiscarded, markDiscarded, unmarkDiscarded } from '../../db/discardedFiles';
import type { Context } from '../context';
import { sweepAfter } from '../sweep';
import { checkBackup, type CheckedBackup } from './checkBackup';
import type { Manifest } from './manifest';
import { mergePreferences } from './mergePreferences';
import { NOTE_WORTH_BYTES, type OnProgress, type Progress, trackProgress } from './progress';
import { readZip, type ZipEntry } from './zip';

type RestoreContext = Pick<Context, 'library' | 'files' | 'media' | 'preferences'>;

const sizeOf = (entries: Map<string, ZipEntry>): number => sumBy([...entries.values()], ({ size }) => size);

/** Each file counts as discarded until the rows that use it are committed, so a kill leaves none behind. */
async function extractMedia(
  { library, files, media }: RestoreContext,
  backup: CheckedBackup,
  textBytes: number,
): Promise<void> {
  const missing = new Map<string, ZipEntry>();
  // One that still awaits the sweep may be the half-written file of an earlier try.
  const unswept = new Set(await listDiscarded(library.db));
  for (const [path, entry] of backup.media) {
    if (unswept.has(path) || !(await media.exists(path))) missing.set(path, entry);
  }
  if (sizeOf(missing) + textBytes > (await files.freeBytes())) throw refusal('full');

  await library.transaction((tx) => markDiscarded(tx, [...missing.keys()]));
  for (const [path, entry] of missing) await entry.extractTo(path);
}

const mergeRows = ({ library }: RestoreContext, backup: CheckedBackup, progress: Progress): Promise<void> =>
  library.transaction(async (tx) => {
    const folderIds = await mergeLibraryRecord(tx, backup.libraryRecord);
    for (let position = 0; position < backup.manifest.noteCount; position++) {
      const used = await mergeNoteRecord(tx, await backup.readNote(position), folderIds);
      for (const path of used) await unmarkDiscarded(tx, path);
      await progress.advance(NOTE_WORTH_BYTES);
    }
  });

/** Merges a backup into the library, wholly or not at all. */
export async function restoreBackup(
  context: RestoreContext,
  location: string,
  onProgress: OnProgress = () => {},
): Promise<Manifest> {
  const progress = trackProgress(onProgress);
  return sweepAfter(context, () =>
    readZip(context.files, location, progress.advance, async (entries) => {
      const noteCount = [...entries.keys()].filter((name) => name.endsWith('.md')).length;
      progress.total = sizeOf(entries) + noteCount * NOTE_WORTH_BYTES;

      const backup = await checkBackup(entries);
      await extractMedia(context, backup, sizeOf(entries) - sizeOf(backup.media));
      await mergeRows(context, backup, progress);
      await context.preferences.change(
        mergePreferences(context.preferences.store.getState(), backup.manifest),
      );
      return backup.manifest;
    }),
  );
}
