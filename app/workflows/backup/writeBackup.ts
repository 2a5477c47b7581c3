import { sumBy } from 'es-toolkit/math';
import prettyBytes from 'pretty-bytes';
import type { z } from 'zod';
import {
  BACKUP_FORMAT,
  LIBRARY_ENTRY,
  MANIFEST_ENTRY,
  mediaEntry,
  noteEntry,
} from '../../../core/backup/entries';
import { localDateOf } from '../../../core/localDate';
import { audioPartsOf } from '../../../core/notes/note';
import { fileNameFor } from '../../../core/share/fileName';
import { UserError } from '../../../core/userError';
import { readLibraryRecord, readNoteRecord } from '../../db/backup/readRecords';
import { libraryRecordSchema, mediaOf, type NoteRecord, noteRecordSchema } from '../../db/backup/records';
import { listNoteIds } from '../../db/notes';
import type { MediaKind } from '../../ports/mediaStore';
import type { Context } from '../context';
import { locateSegment } from '../recording/segmentFiles';
import { noteAsMarkdown } from '../share/readNoteDocument';
import { measureStorage } from '../storage';
import type { Manifest } from './manifest';
import { NOTE_WORTH_BYTES, type OnProgress, trackProgress } from './progress';
import { writeZip, type ZipOutput } from './zip';

type BackupContext = Pick<Context, 'library' | 'bundled' | 'files' | 'preferences' | 'clock'>;

export interface BackupOptions {
  withMedia: boolean;
  onProgress?: OnProgress;
}

/** Adds the note's files, and gives its record as it is in the backup: naming those files and no others. */
async function addMedia(
  zip: ZipOutput,
  record: NoteRecord,
  isWanted: (uri: string) => Promise<boolean>,
): Promise<NoteRecord> {
  // A segment that could not be repackaged is also one of the note's audio parts.
  const written = new Set<string>();

  async function add<Row>(kind: MediaKind, rows: Row[], key: keyof Row): Promise<Row[]> {
    const added: Row[] = [];
    for (const row of rows) {
      const uri = String(row[key]);
      if (!(await isWanted(uri))) continue;
      if (!written.has(uri)) await zip.addFile(mediaEntry(kind, uri), uri);
      written.add(uri);
      added.push({ ...row, [key]: mediaEntry(kind, uri) });
    }
    return added;
  }

  const parts = await add('audio', audioPartsOf(record.note), 'uri');
  const audio = {
    audioUri: parts[0]?.uri ?? null,
    audioParts: record.note.audioParts && parts.length > 0 ? parts : null,
  };
  return {
    ...record,
    note: { ...record.note, ...audio },
    attachments: await add('photo', record.attachments, 'imageUri'),
    recordingSegments: await add('audio', record.recordingSegments, 'path'),
  };
}

/** What a restore would refuse is refused now, while the phone that holds the library is still at hand. */
function restorableJson<T>(schema: z.ZodType<T>, record: T, name: string): string {
  const { error } = schema.safeParse(record);
  if (error)
    throw new UserError(`The backup wasn’t made, because part of ${name} is damaged.`, { cause: error });
  return JSON.stringify(record);
}

async function addNote(
  context: BackupContext,
  zip: ZipOutput,
  record: NoteRecord,
  position: number,
): Promise<void> {
  const { id, title, createdAt } = record.note;
  const links = mediaOf(record).map((path) => `\n- [${path}](../${path})`);
  await zip.addText(noteEntry(position), restorableJson(noteRecordSchema, record, `the note “${title}”`));
  await zip.addText(
    `Notes/${localDateOf(createdAt)} (${position + 1}) ${fileNameFor(title, 'md')}`,
    (await noteAsMarkdown(context.library.db, context, id)) + links.join(''),
  );
}

/** Streams the whole library into a zip at `path`, a note at a time. */
export async function writeBackup(
  context: BackupContext,
  path: string,
  { withMedia, onProgress = () => {} }: BackupOptions,
): Promise<Manifest> {
  const { library, files, preferences, clock } = context;
  const used = await measureStorage(context);
  const storedBytes = sumBy(used.audio, ({ bytes }) => bytes) + used.photoBytes;
  const mediaBytes = withMedia ? storedBytes : 0;
  // The text goes in twice: as data, and as Markdown.
  const needed = mediaBytes + 2 * used.databaseBytes;
  if (needed > (await files.freeBytes())) {
    const otherwise = mediaBytes > 0 ? ', or leave out audio and photos' : '';
    throw new UserError(
      `This backup needs about ${prettyBytes(needed)} of free space. Make room${otherwise}.`,
    );
  }

  const ids = await listNoteIds(library.db);
  const progress = trackProgress(onProgress);
  progress.total = mediaBytes + ids.length * NOTE_WORTH_BYTES;
  const isWanted = async (uri: string): Promise<boolean> => withMedia && (await files.size(uri)) !== null;

  return writeZip(files, path, progress.advance, async (zip) => {
    let noteCount = 0;
    for (const id of ids) {
      const record = await readNoteRecord(library.db, id);
      for (const segment of record?.recordingSegments ?? [])
        segment.path = await locateSegment(files, segment);
      if (record) await addNote(context, zip, await addMedia(zip, record, isWanted), noteCount++);
      await progress.advance(NOTE_WORTH_BYTES);
    }
    const manifest: Manifest = {
      app: 'sundayleaf',
      format: BACKUP_FORMAT,
      createdAt: clock.now().getTime(),
      noteCount,
      omitsMedia: !withMedia && storedBytes > 0,
      preferences: preferences.store.getState(),
    };
    const rest = await readLibraryRecord(library.db);
    await zip.addText(LIBRARY_ENTRY, restorableJson(libraryRecordSchema, rest, 'a Bible mark or reflection'));
    await zip.addText(MANIFEST_ENTRY, JSON.stringify(manifest));
    return manifest;
  });
}
