import { sumBy } from 'es-toolkit/math';
import type { AudioPart } from '../../../core/notes/note';
import type { Db } from '../../db/db';
import { markDiscarded } from '../../db/discardedFiles';
import { changeNote } from '../../db/notes';
import { changeSegment, deleteSegment } from '../../db/recordings';
import type { Context } from '../context';
import { sweepDiscarded } from '../sweep';
import { readSegments, type Segment } from './readSegments';
import { keepSegment } from './segmentFiles';

type Needs = Pick<Context, 'library' | 'files' | 'media' | 'audioCutter' | 'clock'>;

export interface Finished {
  durationSec: number;
  /** False when there was no room: the note then plays its segments as they were recorded. */
  isRepackaged: boolean;
}

/** Beyond the second copy, so that the library can still be written. */
const MARGIN_BYTES = 2 * 1024 * 1024;

/** With less free space, the next recording needs the room more than this one needs spares. */
const ROOM_FOR_SPARES_BYTES = 100 * 1024 * 1024;

const isAudible = ({ durationSec }: Segment): boolean => durationSec > 0;
const lengthOf = (parts: { durationSec: number }[]): number => sumBy(parts, (part) => part.durationSec);

/** Its file holds sound that repackaging would leave out. */
const mustBeKept = (segment: Segment): boolean =>
  segment.isDamaged || (isAudible(segment) && !segment.encoding);

async function giveAudio(tx: Db, noteId: string, parts: AudioPart[], now: Date): Promise<void> {
  const [first, second] = parts;
  if (!first) return;
  const audio = { audioUri: first.uri, durationSec: lengthOf(parts), audioParts: second ? parts : null };
  await changeNote(tx, noteId, audio, now);
}

/** Neighbors that can be joined, grouped. Nearly always that is all of them. */
function runsOf(segments: Segment[]): [Segment, ...Segment[]][] {
  const runs: [Segment, ...Segment[]][] = [];
  for (const segment of segments) {
    const run = runs.at(-1);
    if (segment.encoding && run?.[0].encoding === segment.encoding) run.push(segment);
    else runs.push([segment]);
  }
  return runs;
}

async function saveJoined({ audioCutter, media, files }: Needs, run: Segment[]): Promise<AudioPart> {
  if ((await files.freeBytes()) < sumBy(run, ({ size }) => size) + MARGIN_BYTES) {
    throw new Error('There is no room to repackage the recording.');
  }
  const joined = await audioCutter.join(run.map(({ path }) => path));
  try {
    return { uri: await media.save('audio', joined.path), durationSec: joined.endSec };
  } catch (error) {
    await files.remove(joined.path);
    throw error;
  }
}

async function retire(tx: Db, segment: Segment, { spared }: { spared: boolean }): Promise<void> {
  const { id, path, isDamaged } = segment;
  if (spared && isAudible(segment)) return changeSegment(tx, id, { kind: 'spare', path });
  await (isDamaged ? changeSegment(tx, id, { kind: 'damaged', path }) : deleteSegment(tx, id));
  if (!mustBeKept(segment)) await markDiscarded(tx, [path]);
}

async function saveRepackaged(context: Needs, noteId: string, found: Segment[]): Promise<void> {
  const { library, files, media, clock } = context;
  const segments: Segment[] = [];
  for (const segment of found) {
    segments.push(mustBeKept(segment) ? { ...segment, path: await keepSegment(files, segment) } : segment);
  }

  const parts: AudioPart[] = [];
  try {
    for (const run of runsOf(segments.filter(isAudible))) {
      const [{ encoding, path, durationSec }] = run;
      parts.push(encoding ? await saveJoined(context, run) : { uri: path, durationSec });
    }
    const spared =
      parts.length === 1 && !segments.some(mustBeKept) && (await files.freeBytes()) >= ROOM_FOR_SPARES_BYTES;
    await library.transaction(async (tx) => {
      await giveAudio(tx, noteId, parts, clock.now());
      for (const segment of segments) await retire(tx, segment, { spared });
    });
  } catch (error) {
    const joined = parts.filter(({ uri }) => !segments.some(({ path }) => path === uri));
    for (const { uri } of joined) await media.remove(uri);
    throw error;
  }
}

/** Needs no room. The rows stay, so that a later try can repackage them. */
async function saveAsRecorded(
  { library, files, clock }: Needs,
  noteId: string,
  segments: Segment[],
): Promise<void> {
  const kept: Segment[] = [];
  for (const segment of segments.filter(isAudible)) {
    kept.push({ ...segment, path: await keepSegment(files, segment).catch(() => segment.path) });
  }
  const parts = kept.map(({ path, durationSec }) => ({ uri: path, durationSec }));
  await library.transaction(async (tx) => {
    await giveAudio(tx, noteId, parts, clock.now());
    for (const { id, path } of kept) await changeSegment(tx, id, { path });
  });
}

/**
 * Turns a note's segments into its audio. Stop and recovery both run this, and it is safe to repeat
 * from any point: a segment is deleted only after the note has been given the file that holds its sound.
 */
export async function finishRecording(context: Needs, noteId: string): Promise<Finished> {
  const segments = await readSegments(context, noteId);
  const durationSec = lengthOf(segments);
  try {
    if (segments.length > 0) await saveRepackaged(context, noteId, segments);
  } catch (error) {
    console.warn(error);
    await saveAsRecorded(context, noteId, segments);
    return { durationSec, isRepackaged: false };
  }
  await sweepDiscarded(context).catch(console.warn);
  return { durationSec, isRepackaged: true };
}
