import { and, desc, eq, gte, isNull, like, lt, or, type SQL, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit/object';
import { type Period, periodBounds } from '../../core/library/noteDate';
import type { Db } from './db';
import { folders, type Note, notes } from './schema';

const SUMMARY_FIELDS = [
  'id',
  'title',
  'source',
  'status',
  'createdAt',
  'pinned',
  'folderId',
  'speaker',
  'series',
  'preachedOn',
  'durationSec',
] as const;

const HOME_ROWS = 5;

/** What a row in a list shows. */
export type NoteSummary = Pick<Note, (typeof SUMMARY_FIELDS)[number]> & { folderName: string | null };

export interface NoteFilter {
  folderId?: string;
  speaker?: string;
  series?: string;
  period?: Period;
}

export interface Slice {
  limit: number;
  offset: number;
}

/** By when each note was made, which no edit changes. */
export const NEWEST_FIRST = [desc(notes.createdAt), desc(notes.id)];
const LIBRARY_ORDER = [desc(notes.pinned), ...NEWEST_FIRST];

function preachedWithin(period: Period): SQL | undefined {
  const { from, until } = periodBounds(period);
  return or(
    like(notes.preachedOn, `${period}%`),
    and(isNull(notes.preachedOn), gte(notes.createdAt, from), lt(notes.createdAt, until)),
  );
}

export const passesFilter = ({ folderId, speaker, series, period }: NoteFilter): SQL | undefined =>
  and(
    folderId ? eq(notes.folderId, folderId) : undefined,
    speaker ? sql`${notes.speaker} = ${speaker} COLLATE NOCASE` : undefined,
    series ? sql`${notes.series} = ${series} COLLATE NOCASE` : undefined,
    period ? preachedWithin(period) : undefined,
  );

export function selectSummaries(
  db: Db,
  { where, order = LIBRARY_ORDER, slice }: { where: SQL | undefined; order?: SQL[]; slice?: Slice },
): Promise<NoteSummary[]> {
  const all = db
    .select({ ...pick(notes, SUMMARY_FIELDS), folderName: folders.name })
    .from(notes)
    .leftJoin(folders, eq(folders.id, notes.folderId))
    .where(where)
    .orderBy(...order);
  return slice ? all.limit(slice.limit).offset(slice.offset) : all;
}

export const listNotes = (db: Db, filter: NoteFilter, slice: Slice): Promise<NoteSummary[]> =>
  selectSummaries(db, { where: passesFilter(filter), slice });

/** The newest few that are pinned, and the newest few that are not. */
export async function listHomeNotes(db: Db): Promise<{ pinned: NoteSummary[]; recent: NoteSummary[] }> {
  const newest = (pinned: boolean): Promise<NoteSummary[]> =>
    selectSummaries(db, { where: eq(notes.pinned, pinned), slice: { limit: HOME_ROWS, offset: 0 } });
  return { pinned: await newest(true), recent: await newest(false) };
}
