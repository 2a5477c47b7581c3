import { eq, sql } from 'drizzle-orm';
import type { Db } from './db';
import { type RecordingRemark, recordingRemarks, recordingSegments, type SegmentRow } from './schema';

const nextPosition = sql`(SELECT coalesce(max(position), 0) + 1 FROM recording_segments)`;

export async function appendSegment(db: Db, segment: Omit<SegmentRow, 'id' | 'position'>): Promise<void> {
  await db.insert(recordingSegments).values({ ...segment, position: nextPosition });
}

export async function putSegmentLast(db: Db, path: string): Promise<void> {
  await db.update(recordingSegments).set({ position: nextPosition }).where(eq(recordingSegments.path, path));
}

/** In playing order: one note's, or every note's. */
export async function listSegments(db: Db, noteId?: string): Promise<SegmentRow[]> {
  return db
    .select()
    .from(recordingSegments)
    .where(noteId === undefined ? undefined : eq(recordingSegments.noteId, noteId))
    .orderBy(recordingSegments.position);
}

/** It is yet to be repackaged as its note's audio. */
export const isUnsaved = ({ kind }: SegmentRow): boolean => kind === 'take' || kind === 'copy';

export const listUnsavedSegments = async (db: Db, noteId?: string): Promise<SegmentRow[]> =>
  (await listSegments(db, noteId)).filter(isUnsaved);

export async function changeSegment(
  db: Db,
  id: string,
  changes: Partial<Pick<SegmentRow, 'path' | 'kind'>>,
): Promise<void> {
  await db.update(recordingSegments).set(changes).where(eq(recordingSegments.id, id));
}

export async function deleteSegment(db: Db, id: string): Promise<void> {
  await db.delete(recordingSegments).where(eq(recordingSegments.id, id));
}

/** Saving one again moves its end. */
export async function saveRemark(db: Db, remark: RecordingRemark): Promise<void> {
  const { noteId, kind, startSec } = recordingRemarks;
  await db
    .insert(recordingRemarks)
    .values(remark)
    .onConflictDoUpdate({ target: [noteId, kind, startSec], set: { endSec: remark.endSec } });
}

export async function listRemarks(db: Db, noteId: string): Promise<RecordingRemark[]> {
  return db
    .select()
    .from(recordingRemarks)
    .where(eq(recordingRemarks.noteId, noteId))
    .orderBy(recordingRemarks.endSec);
}

export async function deleteRemarks(db: Db, noteId: string): Promise<void> {
  await db.delete(recordingRemarks).where(eq(recordingRemarks.noteId, noteId));
}
