import { uniqBy } from 'es-toolkit/array';
import { joinLines, timeAtOffset, type TimedLine } from '../../../core/library/timedLine';
import { findReferences } from '../../../core/scripture/findReferences';
import { packRef } from '../../../core/scripture/passageRef';
import type { Db } from '../../db/db';
import { listHeardReferences } from '../../db/noteReferences';
import { findNote } from '../../db/notes';
import type { NotePart, NoteReference } from '../../db/schema';

function namedIn(lines: TimedLine[], origin: NoteReference['origin']): NoteReference[] {
  const text = joinLines(lines);
  // The parser is slow to load, and starting a recording must not wait for it.
  if (!text.trim()) return [];
  return findReferences(text).map(({ ref, start }) => ({ ref, origin, atSec: timeAtOffset(lines, start) }));
}

async function inHeading(db: Db, noteId: string): Promise<NoteReference[]> {
  const { title, titleIsAutomatic, question, scanRef } = (await findNote(db, noteId))!;
  // An automatic title may be the model's, and what only the model offers is left out.
  const typed = [titleIsAutomatic ? '' : title, question ?? ''].flatMap((text) =>
    namedIn([{ text, atSec: null }], 'typed'),
  );
  return scanRef ? [...typed, { ref: scanRef, origin: 'scanned', atSec: null }] : typed;
}

async function everyMention(
  db: Db,
  noteId: string,
  part: NotePart,
  lines: TimedLine[],
): Promise<NoteReference[]> {
  switch (part) {
    case 'heading':
      return inHeading(db, noteId);
    case 'typed':
      return namedIn(lines, 'typed');
    case 'slides':
      return lines.flatMap((slide) => namedIn([slide], 'slide'));
    case 'ai':
      return listHeardReferences(db, noteId);
    case 'cards':
    case 'transcript':
      return [];
  }
}

/** The passages that one part of a note touches. Those in a transcript come with its AI result. */
export async function referencesInPart(
  db: Db,
  noteId: string,
  part: NotePart,
  lines: TimedLine[],
): Promise<NoteReference[]> {
  return uniqBy(await everyMention(db, noteId, part, lines), ({ ref, atSec }) => `${packRef(ref)} ${atSec}`);
}
