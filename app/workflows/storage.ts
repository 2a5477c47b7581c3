import { union } from 'es-toolkit/array';
import { audioPartsOf } from '../../core/notes/note';
import { awaitsResult } from '../../core/notes/status';
import { UserError } from '../../core/userError';
import type { Db } from '../db/db';
import { markDiscarded } from '../db/discardedFiles';
import { changeNote, findNote } from '../db/notes';
import { deleteSegment, listSegments } from '../db/recordings';
import type { SegmentRow } from '../db/schema';
import { type AudioNote, databaseSize, listAudioNotes, listPhotoUris } from '../db/storage';
import type { Context } from './context';
import { sweepDiscarded } from './sweep';

export type SizedAudio = AudioNote & { bytes: number };

export interface StorageUse {
  /** Largest first. */
  audio: SizedAudio[];
  photoBytes: number;
  databaseBytes: number;
}

/** They hold the same sound as their note's audio, and would bring it back at the next launch. */
const listTakes = async (db: Db, noteId?: string): Promise<SegmentRow[]> =>
  (await listSegments(db, noteId)).filter(({ kind }) => kind !== 'damaged');

const soundFilesOf = (note: AudioNote, takes: SegmentRow[]): string[] =>
  union(
    audioPartsOf(note).map(({ uri }) => uri),
    takes.filter(({ noteId }) => noteId === note.id).map(({ path }) => path),
  );

export async function measureStorage(
  { library, files }: Pick<Context, 'library' | 'files'>,
  db: Db = library.db,
): Promise<StorageUse> {
  async function sizeOf(uris: string[]): Promise<number> {
    let bytes = 0;
    for (const uri of uris) bytes += (await files.size(uri)) ?? 0;
    return bytes;
  }

  const takes = await listTakes(db);
  const audio: SizedAudio[] = [];
  for (const note of await listAudioNotes(db)) {
    audio.push({ ...note, bytes: await sizeOf(soundFilesOf(note, takes)) });
  }
  return {
    audio: audio.sort((a, b) => b.bytes - a.bytes),
    photoBytes: await sizeOf(await listPhotoUris(db)),
    databaseBytes: await databaseSize(db),
  };
}

/** Frees the audio's space. The note keeps its text, photos, transcript and cards. */
export async function removeAudio(
  context: Pick<Context, 'library' | 'media' | 'clock'>,
  noteId: string,
): Promise<void> {
  await context.library.transaction(async (tx) => {
    const note = await findNote(tx, noteId);
    if (!note?.audioUri) return;
    if (awaitsResult(note.status)) {
      throw new UserError(
        'This audio is being processed. Wait for that to finish, or cancel it in the note.',
      );
    }
    const takes = await listTakes(tx, noteId);
    for (const { id } of takes) await deleteSegment(tx, id);
    await markDiscarded(tx, soundFilesOf(note, takes));
    await changeNote(tx, noteId, { audioUri: null, audioParts: null }, context.clock.now());
  });
  await sweepDiscarded(context);
}
