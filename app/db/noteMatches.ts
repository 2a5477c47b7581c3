import { type SQL, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import type { NoteQuery, Phrase } from '../../core/library/noteQuery';
import type { OtherForms } from '../../core/library/wordForms';
import { ftsAny, ftsPhrase } from '../../core/search/ftsExpression';
import type { Db } from './db';
import { type NoteFilter, passesFilter, type Slice } from './noteLists';
import { touchesAny } from './noteReferences';
import { NOTE_PART, ROWS_PER_KEY } from './schema/noteIndex';

export type WidenedQuery = NoteQuery & { forms: OtherForms };

export interface NoteMatch {
  id: string;
  /** The bits of the parts that hold the match. */
  parts: number;
}

/** At each note's key, the bits of the parts that were found. */
type PartsByKey = Uint8Array;

function rowsWith(...phrases: Phrase[]): SQL {
  const expression = ftsAny(phrases.map(({ words, prefix }) => ftsPhrase(words) + (prefix ? '*' : '')));
  return sql`SELECT rowid FROM note_search(${expression})`;
}

const headingsWhere = (condition: SQL): SQL => sql`
  SELECT key * ${ROWS_PER_KEY} + ${NOTE_PART.heading} FROM notes JOIN indexed_notes ON note_id = id
  WHERE ${condition}`;

function groupByKey(rowIds: number[], lastKey: number): PartsByKey {
  const parts = new Uint8Array(lastKey + 1);
  // An import is looked up at each use, which is most of the cost of so small a loop.
  const perKey = ROWS_PER_KEY;
  for (let row = 0; row < rowIds.length; row++) {
    const part = rowIds[row]! % perKey;
    parts[(rowIds[row]! - part) / perKey]! |= part;
  }
  return parts;
}

/** `rows` selects row ids of the index. Grouping them in SQL would sort them, at several times the cost of the search. */
async function partsIn(db: Db, rows: SQL): Promise<PartsByKey> {
  const [found] = await db.values<[string, number | null]>(sql`
    WITH found (id) AS (${rows})
    SELECT json_group_array(id), (SELECT max(key) FROM indexed_notes) FROM found`);
  const [ids, lastKey] = found!;
  return groupByKey(JSON.parse(ids), lastKey ?? 0);
}

/** The rows that hold the query word for word, and the sets of rows that a note must otherwise be in all of. */
function rowsFor({ whole, terms, initials, passages, forms }: WidenedQuery): { exact: SQL; loose: SQL[] } {
  const exact = rowsWith(whole);
  if (passages.length > 0) {
    const touching = sql`
      SELECT key * ${ROWS_PER_KEY} + part FROM note_references JOIN indexed_notes USING (note_id)
      WHERE ${touchesAny(passages)}`;
    return { exact: sql`${exact} WHERE rowid % ${ROWS_PER_KEY} = ${NOTE_PART.heading}`, loose: [touching] };
  }
  if (initials) {
    const titled = headingsWhere(sql`' ' || title LIKE ${`% ${initials}%`}`);
    return { exact: sql`${exact} UNION ALL ${titled}`, loose: [] };
  }
  const formsOf = ({ words }: Phrase): Phrase[] =>
    (forms.get(words.join(' ')) ?? []).map((form) => ({ words: [form], prefix: false }));
  if (terms[0]!.words.length < whole.words.length)
    return { exact, loose: terms.map((term) => rowsWith(term, ...formsOf(term))) };
  // What only continues the word is among the exact rows already.
  const others = formsOf(whole).filter(
    ({ words }) => !whole.prefix || !words[0]!.startsWith(whole.words[0]!),
  );
  return { exact, loose: others.length > 0 ? [rowsWith(...others)] : [] };
}

/** The keys of the notes that match, in groups of equal rank, the best first. */
function rankKeys(exact: PartsByKey, loose: PartsByKey[], allowed: PartsByKey | undefined): number[][] {
  const [rarest, ...others] = loose;
  const scattered = others.reduce((kept, next) => kept?.map((parts, key) => (next[key] ? parts : 0)), rarest);
  const ranks: Record<number, number[]> = {};
  // The latest first, which is so near the Library's order that most are then turned away unsorted.
  for (let key = exact.length - 1; key > 0; key--) {
    const found = exact[key] || (scattered?.[key] ?? 0) * ROWS_PER_KEY;
    if (!found || (allowed && !allowed[key])) continue;
    const lowestBit = found & -found;
    (ranks[lowestBit] ??= []).push(key);
  }
  return Object.values(ranks);
}

/** Each note's id and key. Only the ranks that the slice reaches are put in order. */
function sliceOf(db: Db, ranks: number[][], { limit, offset }: Slice): Promise<[string, number][]> {
  const reached: number[][] = [];
  let count = 0;
  for (const keys of ranks) {
    if (count >= offset + limit) break;
    reached.push(keys);
    count += keys.length;
  }
  return db.values(sql`
    SELECT note_id, hit.value FROM json_each(${JSON.stringify(reached)}) AS ranked
    CROSS JOIN json_each(ranked.value) AS hit CROSS JOIN indexed_notes ON indexed_notes.key = hit.value
    ORDER BY ranked.key, precedence DESC, hit.value DESC LIMIT ${Math.min(limit, count)} OFFSET ${offset}`);
}

/**
 * Notes with the words side by side come before those with them scattered or in other forms. Within each, a match
 * in the title is first and one in the transcript last, and then the Library's own order holds.
 */
export async function matchNotes(
  db: Db,
  query: WidenedQuery,
  filter: NoteFilter,
  slice: Slice,
): Promise<{ total: number; matches: NoteMatch[] }> {
  const rows = rowsFor(query);
  const passes = passesFilter(filter);
  const exact = await partsIn(db, rows.exact);
  const loose = await Promise.all(rows.loose.map((each) => partsIn(db, each)));
  const allowed = passes && (await partsIn(db, headingsWhere(passes)));

  const ranks = rankKeys(exact, loose, allowed);
  const page = await sliceOf(db, ranks, slice);
  return {
    total: sumBy(ranks, (keys) => keys.length),
    matches: page.map(([id, key]) => ({ id, parts: exact[key] || loose[0]![key]! })),
  };
}
