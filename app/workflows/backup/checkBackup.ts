import { minBy } from 'es-toolkit/array';
import { attempt } from 'es-toolkit/util';
import type { z } from 'zod';
import {
  BACKUP_FORMAT,
  LIBRARY_ENTRY,
  MANIFEST_ENTRY,
  noteEntry,
  refusal,
} from '../../../core/backup/entries';
import {
  type LibraryRecord,
  libraryRecordSchema,
  mediaOf,
  type NoteRecord,
  noteRecordSchema,
} from '../../db/backup/records';
import { identitySchema, type Manifest, manifestSchema } from './manifest';
import type { ZipEntry } from './zip';

/** Far more than any note or ten years of journals, and little enough to hold in memory. */
const MAX_RECORD_BYTES = 64 * 1024 * 1024;

export interface CheckedBackup {
  manifest: Manifest;
  libraryRecord: LibraryRecord;
  /** Reads it afresh: a library's notes do not all fit in memory. */
  readNote(position: number): Promise<NoteRecord>;
  /** Every file that a note names, by its path on the phone. */
  media: Map<string, ZipEntry>;
}

async function readRecord<T>(entry: ZipEntry | undefined, schema: z.ZodType<T>): Promise<T> {
  if (!entry || entry.size > MAX_RECORD_BYTES) throw refusal('damaged');
  const text = await entry.text();
  const [cause, record] = attempt(() => schema.parse(JSON.parse(text)));
  if (record === null) throw refusal('damaged', cause);
  return record;
}

/** Reads every record and finds every file, or refuses the backup. It changes nothing. */
export async function checkBackup(entries: Map<string, ZipEntry>): Promise<CheckedBackup> {
  // A backup that was unpacked and zipped again lies inside a folder.
  const manifests = [...entries.keys()].filter((name) => `/${name}`.endsWith(`/${MANIFEST_ENTRY}`));
  const folder = minBy(manifests, (name) => name.length)?.slice(0, -MANIFEST_ENTRY.length);
  if (folder === undefined) throw refusal('foreign');
  const find = (name: string): ZipEntry | undefined => entries.get(folder + name);

  if ((await readRecord(find(MANIFEST_ENTRY), identitySchema)).format > BACKUP_FORMAT) throw refusal('newer');
  const manifest = await readRecord(find(MANIFEST_ENTRY), manifestSchema);
  const readNote: CheckedBackup['readNote'] = (position) =>
    readRecord(find(noteEntry(position)), noteRecordSchema);

  const media = new Map<string, ZipEntry>();
  for (let position = 0; position < manifest.noteCount; position++) {
    for (const path of mediaOf(await readNote(position))) {
      const entry = find(path);
      if (!entry) throw refusal('damaged');
      media.set(path, entry);
    }
  }
  return {
    manifest,
    libraryRecord: await readRecord(find(LIBRARY_ENTRY), libraryRecordSchema),
    readNote,
    media,
  };
}
