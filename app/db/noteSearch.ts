import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { findExcerpt } from '../../core/library/excerpt';
import { parseNoteQuery } from '../../core/library/noteQuery';
import { joinLines } from '../../core/library/timedLine';
import { createRewording, otherFormsIn } from '../../core/library/wordForms';
import { formatRef, type PassageRef } from '../../core/scripture/passageRef';
import { MATCH_END, MATCH_START } from '../../core/search/snippet';
import type { Db } from './db';
import { readPartLines } from './indexedText';
import { listOf } from './listOf';
import {
  listNotes,
  type NoteFilter,
  type NoteSummary,
  passesFilter,
  selectSummaries,
  type Slice,
} from './noteLists';
import { matchNotes, type NoteMatch, type WidenedQuery } from './noteMatches';
import { touchesAny } from './noteReferences';
import { NOTE_PART, type NotePart, type NoteReference, noteReferences, notes } from './schema';

/** Where a snippet is best taken from: the user's own words, then the preacher's, then the model's. */
const SHOWN_FIRST: NotePart[] = ['typed', 'transcript', 'slides', 'ai', 'cards', 'heading'];
const NOTES_PER_PAGE = 40;
/** Fewer, since each may read a transcript for its snippet. */
const HITS_PER_PAGE = 6;

const EVERY_ROW: Slice = { limit: Infinity, offset: 0 };

export interface NoteCriteria extends NoteFilter {
  /** As it was typed in the search field. */
  text: string;
}

/** Why a note was found. */
export interface Excerpt {
  snippet: string;
  place: NotePart | NoteReference['origin'];
  /** Set when the note should open at this moment of its audio. */
  atSec: number | null;
}

export interface FoundNote extends NoteSummary {
  excerpt?: Excerpt | null;
}

export interface NotePage {
  /** Of all pages. */
  total: number;
  notes: FoundNote[];
  /** True when text or a filter other than the folder may have left notes out. */
  narrowed: boolean;
}

export const pageSizeFor = ({ text }: NoteCriteria): number => (text ? HITS_PER_PAGE : NOTES_PER_PAGE);

function queryOf(text: string): WidenedQuery | null {
  const query = parseNoteQuery(text);
  return query && { ...query, forms: otherFormsIn(text) };
}

type ExcerptsByNote = Record<string, Excerpt>;

async function passageExcerpts(db: Db, noteIds: string[], passages: PassageRef[]): Promise<ExcerptsByNote> {
  if (passages.length === 0) return {};
  const all = await db
    .select()
    .from(noteReferences)
    .where(and(inArray(noteReferences.noteId, listOf(noteIds)), touchesAny(passages)))
    .orderBy(isNull(noteReferences.atSec), desc(eq(noteReferences.origin, 'heard')), noteReferences.atSec);
  const byNote = groupBy(all, ({ noteId }) => noteId);
  return mapValues(byNote, (mentions) => {
    const { origin, atSec } = mentions[0]!;
    const named = new Set(mentions.map(({ ref }) => MATCH_START + formatRef(ref) + MATCH_END));
    return { snippet: [...named].join(', '), place: origin, atSec };
  });
}

async function wordExcerpts(db: Db, matches: NoteMatch[], query: WidenedQuery): Promise<ExcerptsByNote> {
  const byPlace = groupBy(matches, ({ parts }) => SHOWN_FIRST.find((part) => parts & NOTE_PART[part])!);
  const excerpts: ExcerptsByNote = {};
  const asWrittenIn = createRewording(query, query.forms);
  for (const place of Object.keys(byPlace) as NotePart[]) {
    const ids = byPlace[place].map(({ id }) => id);
    for (const [id, lines] of await readPartLines(db, ids, place, query.whole)) {
      const found = findExcerpt(lines, asWrittenIn(joinLines(lines)));
      if (found) excerpts[id] = { ...found, place, atSec: place === 'transcript' ? found.atSec : null };
    }
  }
  return excerpts;
}

/** One page of the Library: every note that passes the filter or, with text, those that hold it. */
export async function findNotePage(
  db: Db,
  { text, ...filter }: NoteCriteria,
  slice: Slice,
): Promise<NotePage> {
  const query = queryOf(text);
  if (!query) {
    return {
      total: await db.$count(notes, passesFilter(filter)),
      notes: await listNotes(db, filter, slice),
      narrowed: Boolean(filter.speaker ?? filter.series ?? filter.period),
    };
  }
  const { total, matches } = await matchNotes(db, query, filter, slice);
  const ids = matches.map(({ id }) => id);
  const summaries = await selectSummaries(db, { where: inArray(notes.id, listOf(ids)) });
  const ofPassages = await passageExcerpts(db, ids, query.passages);
  const others = matches.filter(({ id }) => !ofPassages[id]);
  const excerpts = { ...ofPassages, ...(await wordExcerpts(db, others, query)) };
  const found = summaries
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((summary) => ({ ...summary, excerpt: excerpts[summary.id] ?? null }));
  return { total, notes: found, narrowed: true };
}

/** The notes on all pages. */
export async function findNoteIds(db: Db, { text, ...filter }: NoteCriteria): Promise<string[]> {
  const query = queryOf(text);
  const rows = query
    ? (await matchNotes(db, query, filter, EVERY_ROW)).matches
    : await db.select({ id: notes.id }).from(notes).where(passesFilter(filter));
  return rows.map(({ id }) => id);
}
