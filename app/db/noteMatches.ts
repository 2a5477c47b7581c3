import { and, type SQL, sql } from 'drizzle-orm';
import type { NoteQuery, Phrase } from '../../core/library/noteQuery';
import { ftsPhrase } from '../../core/search/ftsExpression';
import type { Db } from './db';
import { type NoteFilter, passesFilter, type Slice } from './noteLists';
import { touchesAny } from './noteReferences';
import { NOTE_PART, ROWS_PER_KEY } from './schema';

const KEY = sql.raw(`rowid / ${ROWS_PER_KEY}`);
const PART = sql.raw(`rowid % ${ROWS_PER_KEY}`);

export interface NoteMatch {
  id: string;
  /** The bits of the parts that hold the match. */
  parts: number;
}

const rowsWith = ({ words, prefix }: Phrase): SQL =>
  sql`note_search(${ftsPhrase(words) + (prefix ? '*' : '')})`;

/** Each gives rows of a note's key, a part of it, and whether the words are scattered. */
function matchSources({ whole, terms, initials, passages }: NoteQuery): SQL[] {
  const wordForWord = sql`SELECT ${KEY}, ${PART}, 0 FROM ${rowsWith(whole)}`;
  if (passages.length > 0) {
    return [
      sql`${wordForWord} WHERE ${PART} = ${NOTE_PART.heading}`,
      sql`SELECT key, part, 1 FROM note_references JOIN indexed_notes USING (note_id) WHERE ${touchesAny(passages)}`,
    ];
  }
  if (initials) {
    return [
      wordForWord,
      sql`SELECT key, 0, 0 FROM notes JOIN indexed_notes ON note_id = id WHERE ' ' || title LIKE ${`% ${initials}%`}`,
    ];
  }
  const [rarest, ...others] = terms;
  if (rarest!.words.length === whole.words.length) return [wordForWord];
  const holdsOthers = others.map((term) => sql`${KEY} IN (SELECT ${KEY} FROM ${rowsWith(term)})`);
  return [
    wordForWord,
    sql`SELECT ${KEY}, ${PART}, 1 FROM ${rowsWith(rarest!)} WHERE ${and(...holdsOthers) ?? sql`true`}`,
  ];
}

/**
 * Notes with the words side by side come before those with them scattered. Within each, a match in the title
 * is first and one in the transcript last, and then the Library's own order holds.
 */
export async function matchNotes(
  db: Db,
  query: NoteQuery,
  filter: NoteFilter,
  { limit, offset }: Slice,
): Promise<{ total: number; matches: NoteMatch[] }> {
  const passes = passesFilter(filter);
  const filtered =
    passes && sql`WHERE key IN (SELECT key FROM notes JOIN indexed_notes ON note_id = id WHERE ${passes})`;
  const rows = await db.values<[string, number, number]>(sql`
    WITH found (key, part, scattered) AS (${sql.join(matchSources(query), sql` UNION ALL `)}),
    ranked AS MATERIALIZED (
      SELECT key, min(scattered * ${ROWS_PER_KEY} + part) AS place,
        coalesce(sum(part) FILTER (WHERE NOT scattered), sum(part)) AS parts
      FROM found ${filtered} GROUP BY key
    )
    SELECT note_id, parts, (SELECT count(*) FROM ranked)
    FROM ranked CROSS JOIN indexed_notes USING (key)
    ORDER BY place, precedence DESC, key DESC
    LIMIT ${limit} OFFSET ${offset}`);
  return { total: rows[0]?.[2] ?? 0, matches: rows.map(([id, parts]) => ({ id, parts })) };
}
