import { compact, sortBy, uniqBy } from 'es-toolkit/array';
import type { ResultRef } from '../../../core/jobs/result';
import { formatNoteDate, sermonDate } from '../../../core/library/noteDate';
import { countVerses, formatRef, packRef, type PassageRef } from '../../../core/scripture/passageRef';
import { asMarkdown } from '../../../core/share/markdown';
import type { NoteDocument } from '../../../core/share/noteDocument';
import { type NoteContents, noteSections } from '../../../core/share/noteSections';
import { UserError } from '../../../core/userError';
import { findAiResult } from '../../db/aiResults';
import { readPassageText } from '../../db/bible';
import { listCards } from '../../db/cards';
import type { Db } from '../../db/db';
import { findNote } from '../../db/notes';
import { listPhotos } from '../../db/photos';
import type { Context } from '../context';

/** A longer passage is only named, unless it is the one that was scanned. */
const MAX_QUOTED_VERSES = 6;

type BibleAccess = Pick<Context, 'bundled' | 'preferences'>;
type Listed = PassageRef & { origin: ResultRef['origin'] | 'scanned' };

async function quote(
  { bundled, preferences }: BibleAccess,
  ref: Listed,
): Promise<NoteContents['passages'][number]> {
  const generated = ref.origin !== 'scanned';
  const passage =
    generated && countVerses(ref) > MAX_QUOTED_VERSES
      ? null
      : await readPassageText(bundled, preferences.store.getState().translation, ref);
  const remarks = compact([passage?.translation, ref.origin === 'suggested' && 'suggested by AI']).join(', ');
  return { term: formatRef(ref) + (remarks && ` (${remarks})`), text: passage?.text ?? '', generated };
}

/** The whole note, laid out. Its verses come from the bundled Bible, never from a model. */
export async function readNoteDocument(db: Db, bible: BibleAccess, noteId: string): Promise<NoteDocument> {
  const note = await findNote(db, noteId);
  if (!note) throw new UserError('This note has been deleted.');
  const result = await findAiResult(db, noteId);
  const listed: Listed[] = [
    ...(note.scanRef ? [{ ...note.scanRef, origin: 'scanned' as const }] : []),
    ...sortBy(result?.references ?? [], [({ origin }) => origin === 'suggested']),
  ];

  return {
    title: note.title,
    byline: compact([
      compact([note.speaker, note.series, formatNoteDate(sermonDate(note))]).join(' · '),
      note.linkUrl,
      note.question !== note.title && note.question,
    ]),
    sections: noteSections({
      userText: note.userText,
      result,
      passages: await Promise.all(uniqBy(listed, packRef).map((ref) => quote(bible, ref))),
      photos: await listPhotos(db, noteId),
      cards: await listCards(db, noteId),
    }),
  };
}

/** Every part of the note, the user's own text included. */
export const noteAsMarkdown = async (db: Db, bible: BibleAccess, noteId: string): Promise<string> =>
  asMarkdown(await readNoteDocument(db, bible, noteId));
