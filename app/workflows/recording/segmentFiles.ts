import { recordableBytes } from '../../../core/audio/recordingRules';
import { newId } from '../../../core/ids';
import { markDiscarded } from '../../db/discardedFiles';
import { appendSegment, deleteSegment, putSegmentLast } from '../../db/recordings';
import type { SegmentRow } from '../../db/schema';
import type { FileStore } from '../../ports/fileStore';
import type { Context } from '../context';
import { sweepDiscarded } from '../sweep';

const KEPT_FOLDER = 'media/audio';

/**
 * Moves a segment in among the media, under the extension that its content calls for. `MediaStore.save`
 * would choose the name, and a kill before that name was stored would lose the only copy.
 */
export async function keepSegment(
  files: FileStore,
  { id, path, extension }: { id: string; path: string; extension: string },
): Promise<string> {
  const keptPath = `${KEPT_FOLDER}/${id}.${extension}`;
  if ((await files.size(keptPath)) === null) await files.move(path, keptPath);
  return keptPath;
}

/** Where a segment's file is, even if a kill came between keeping it and saying so. */
export async function locateSegment(files: FileStore, { id, path }: SegmentRow): Promise<string> {
  if ((await files.size(path)) !== null) return path;
  return (await files.list(KEPT_FOLDER)).find((kept) => kept.startsWith(`${KEPT_FOLDER}/${id}.`)) ?? path;
}

/** Carrying on after a call has been known to start the file afresh, so what it holds is copied first. */
export async function copyTakeAside(
  { files, library }: Pick<Context, 'files' | 'library'>,
  noteId: string,
  takePath: string,
): Promise<void> {
  const size = await files.size(takePath);
  if (!size || size >= recordableBytes(await files.freeBytes())) return;
  const path = takePath.replace(/[^/.]+(?=\.\w+$)/, newId());
  await library.transaction(async (tx) => {
    await appendSegment(tx, { noteId, path, kind: 'copy' });
    await putSegmentLast(tx, takePath);
  });
  await files.copy(takePath, path);
}

export async function discardSegments(
  context: Pick<Context, 'files' | 'library' | 'media'>,
  rows: SegmentRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const paths = await Promise.all(rows.map((row) => locateSegment(context.files, row)));
  await context.library.transaction(async (tx) => {
    for (const { id } of rows) await deleteSegment(tx, id);
    await markDiscarded(tx, paths);
  });
  await sweepDiscarded(context);
}
