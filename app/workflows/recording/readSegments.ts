import { describeAudio } from '../../../core/audio/describeAudio';
import { isMp4 } from '../../../core/audio/readM4a';
import { listUnsavedSegments } from '../../db/recordings';
import type { Measurement } from '../../ports/audioCutter';
import type { FileStore } from '../../ports/fileStore';
import { withReader } from '../../ports/withReader';
import type { Context } from '../context';
import { locateSegment } from './segmentFiles';

interface Content extends Omit<Measurement, 'encoding'> {
  /** Null when it cannot be repackaged. It still plays as it is if it has a duration. */
  encoding: string | null;
}

export interface Segment extends Content {
  id: string;
  path: string;
  size: number;
}

/** A file that was prepared and never recorded into may still hold a header. */
export const HEADER_ONLY_BYTES = 4096;
const COMPARED_BYTES = 4096;
const NOTHING: Content = { durationSec: 0, encoding: null, extension: '', isDamaged: false };

/** Compares the middle and the end of the copy, since closing a file may rewrite its header. */
async function carriesOn(
  files: FileStore,
  later: Segment,
  copy: { path: string; size: number },
): Promise<boolean> {
  if (later.size < copy.size) return false;
  const length = Math.min(COMPARED_BYTES, Math.ceil(copy.size / 2));
  for (const offset of [Math.floor(copy.size / 2), copy.size - length]) {
    const before = await withReader(files, copy.path, (source) => source.read(offset, length));
    const after = await withReader(files, later.path, (source) => source.read(offset, length));
    if (before.some((byte, index) => byte !== after[index])) return false;
  }
  return true;
}

async function contentOf(
  { files, audioCutter }: Pick<Context, 'files' | 'audioCutter'>,
  path: string,
): Promise<Content> {
  const measured = await audioCutter.measure(path);
  if (measured) return measured;
  return withReader(files, path, async (source) => {
    const described = await describeAudio(source);
    if ('extension' in described) {
      return { ...NOTHING, durationSec: described.durationSec, extension: described.extension };
    }
    const extension = (await isMp4(source)) ? 'm4a' : path.slice(path.lastIndexOf('.') + 1);
    return { ...NOTHING, extension, isDamaged: source.size > HEADER_ONLY_BYTES };
  });
}

/** What each unsaved segment of a note holds, judged by its bytes. A copy that proved needless holds nothing. */
export async function readSegments(
  context: Pick<Context, 'library' | 'files' | 'audioCutter'>,
  noteId: string,
): Promise<Segment[]> {
  const { library, files } = context;
  const rows = await listUnsavedSegments(library.db, noteId);
  const segments: Segment[] = [];
  for (const row of rows.reverse()) {
    const path = await locateSegment(files, row);
    const file = { id: row.id, path, size: (await files.size(path)) ?? 0 };
    let isNeeded = file.size > 0;
    if (row.kind === 'copy') {
      for (const later of segments) isNeeded &&= !(await carriesOn(files, later, file));
    }
    segments.unshift({ ...file, ...(isNeeded ? await contentOf(context, path) : NOTHING) });
  }
  return segments;
}
