import { eq } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { omit, pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { keepBoth, keepBothTimed, OR } from '../../../core/backup/keepBoth';
import { findAiResult } from '../aiResults';
import type { Db } from '../db';
import { findNote } from '../notes';
import {
  type AiResult,
  aiResults,
  attachments,
  audioMarks,
  type Note,
  notes,
  playbackPositions,
  recordingRemarks,
  recordingSegments,
} from '../schema';
import { copyId } from './copyId';
import { mergeCards } from './mergeCards';
import { mediaOf, type NoteRecord } from './records';

/** The other phone processed it, and this one never did or could not. */
const gainsResult = (ours: Note, theirs: Note): boolean =>
  theirs.status === 'ready' && (ours.status === 'draft' || ours.status === 'failed');

function mergedTitle(ours: Note, theirs: Note): Pick<Note, 'title' | 'titleIsAutomatic'> {
  if (theirs.titleIsAutomatic) {
    const better = ours.titleIsAutomatic && gainsResult(ours, theirs) ? theirs : ours;
    return pick(better, ['title', 'titleIsAutomatic']);
  }
  return {
    title: ours.titleIsAutomatic ? theirs.title : keepBoth(ours.title, theirs.title, OR),
    titleIsAutomatic: false,
  };
}

const mergedNote = (ours: Note, theirs: Note): Note => ({
  ...ours,
  ...mergedTitle(ours, theirs),
  ...keepBothTimed(ours, theirs),
  ...(!ours.audioUri && theirs.audioUri ? pick(theirs, ['audioUri', 'audioParts', 'durationSec']) : {}),
  ...(gainsResult(ours, theirs) ? pick(theirs, ['status', 'errorMessage']) : {}),
  speaker: keepBoth(ours.speaker, theirs.speaker, OR),
  series: keepBoth(ours.series, theirs.series, OR),
  preachedOn: ours.preachedOn ?? theirs.preachedOn,
  folderId: ours.folderId ?? theirs.folderId,
  pinned: ours.pinned || theirs.pinned,
  updatedAt: Math.max(ours.updatedAt, theirs.updatedAt),
});

async function addMissing<Table extends SQLiteTable>(
  tx: Db,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): Promise<void> {
  for (const row of rows) await tx.insert(table).values(row).onConflictDoNothing();
}

const wordsOf = (result: AiResult): object => omit(result, ['engine', 'generatedAt', 'editedAt']);

/** Two transcripts cannot be read as one, so a result that differs gets a note of its own. */
async function mergeResult(tx: Db, note: Note, theirs: AiResult): Promise<void> {
  const ours = await findAiResult(tx, note.id);
  let noteId = note.id;
  if (ours && !isEqual(wordsOf(ours), wordsOf(theirs))) {
    noteId = copyId(note.id, theirs.generatedAt, theirs.editedAt);
    const heading = pick(note, [
      'source',
      'createdAt',
      'updatedAt',
      'folderId',
      'speaker',
      'series',
      'preachedOn',
      'linkUrl',
      'question',
      'scanRef',
    ]);
    await addMissing(tx, notes, [
      { ...heading, id: noteId, title: `${note.title} (from a backup)`, status: 'ready' },
    ]);
  }
  await addMissing(tx, aiResults, [{ ...theirs, noteId }]);
}

/** Adds the note, or joins it to the one that is there. Gives the files that the note then uses. */
export async function mergeNoteRecord(
  tx: Db,
  record: NoteRecord,
  folderIds: Map<string, string>,
): Promise<string[]> {
  const theirs = { ...record.note, folderId: folderIds.get(record.note.folderId ?? '') ?? null };
  const ours = await findNote(tx, theirs.id);
  const note = ours ? mergedNote(ours, theirs) : theirs;
  if (!ours) await tx.insert(notes).values(note);
  else if (!isEqual(note, ours)) await tx.update(notes).set(note).where(eq(notes.id, note.id));

  if (record.result) await mergeResult(tx, theirs, record.result);
  // Where our note has audio, their unfinished segments have already become part of it.
  const segments = record.recordingSegments.filter(({ kind }) => kind === 'damaged' || !ours?.audioUri);
  await addMissing(tx, recordingSegments, segments);
  await addMissing(tx, recordingRemarks, record.recordingRemarks);
  await addMissing(tx, attachments, record.attachments);
  await addMissing(tx, audioMarks, record.audioMarks);
  await addMissing(tx, playbackPositions, record.playbackPositions);
  await mergeCards(tx, note.id, record.flashcards);
  return mediaOf({ ...record, note, recordingSegments: segments });
}
