import { and, desc, eq, gte, isNull, like, lt, or, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { zipObject } from 'es-toolkit/array';
import { type Period, periodBounds } from '../../core/library/noteDate';
import type { Db } from './db';
import { type Note, notes } from './schema';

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

const SUMMARY_COLUMNS = sql.raw(SUMMARY_FIELDS.map((field) => `notes.${toSnakeCase(field)}`).join(', '));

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

/** As plain SQL: the query builder takes several times as long to write this as SQLite does to run it. */
export async function selectSummaries(
  db: Db,
  { where, order = LIBRARY_ORDER, slice }: { where: SQL | undefined; order?: SQL[]; slice?: Slice },
): Promise<NoteSummary[]> {
  const rows = await db.values(sql`
    SELECT ${SUMMARY_COLUMNS}, folders.name FROM notes LEFT JOIN folders ON folders.id = folder_id
    WHERE ${where ?? sql`true`} ORDER BY ${sql.join(order, sql`, `)}
    LIMIT ${slice?.limit ?? -1} OFFSET ${slice?.offset ?? 0}`);
  return rows.map((row) => {
    const fields = zipObject([...SUMMARY_FIELDS, 'folderName' as const], row);
    return { ...fields, pinned: Boolean(fields.pinned) } as NoteSummary;
  });
}

export const listNotes = (db: Db, filter: NoteFilter, slice: Slice): Promise<NoteSummary[]> =>
  selectSummaries(db, { where: passesFilter(filter), slice });

/** The newest few that are pinned, and the newest few that are not. */
export async function listHomeNotes(db: Db): Promise<{ pinned: NoteSummary[]; recent: NoteSummary[] }> {
  const newest = (pinned: boolean): Promise<NoteSummary[]> =>
    selectSummaries(db, { where: eq(notes.pinned, pinned), slice: { limit: HOME_ROWS, offset: 0 } });
  return { pinned: await newest(true), recent: await newest(false) };
}
