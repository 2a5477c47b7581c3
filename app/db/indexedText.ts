import { sql } from 'drizzle-orm';
import type { TranscriptSegment } from '../../core/jobs/result';
import type { Phrase } from '../../core/library/noteQuery';
import type { TimedLine } from '../../core/library/timedLine';
import { paragraphsOf } from '../../core/notes/paragraphTimes';
import type { Db } from './db';
import { listOf } from './listOf';
import type { NotePart } from './schema';

/** No text can hold this, since JSON escapes its quotes. */
const NEXT_SEGMENT = ',{"text":';
/** Enough for a snippet even when each segment is one word. */
const NEARBY_CHARACTERS = 1000;

/** A transcript's JSON, cut to the segments around the phrase. It stays whole unless the phrase is plainly there. */
function segmentsAround(json: string, { words, prefix }: Phrase): string {
  const ending = prefix ? '' : '(?=[ .,;:!?"”])';
  const notAFieldName = '(?!\\w*":)';
  const at = json.search(new RegExp(`[ "“]${words.join(' ')}${ending}${notAFieldName}`, 'i'));
  if (at < 0) return json;
  const before = Math.max(0, json.lastIndexOf(NEXT_SEGMENT, at - NEARBY_CHARACTERS));
  // With no later segment this is -1, which leaves out just the closing bracket.
  const after = json.indexOf(NEXT_SEGMENT, at + NEARBY_CHARACTERS);
  return `[${json.slice(before + 1, after)}]`;
}

interface PartReader {
  table: 'notes' | 'ai_results';
  /** One or two, which `lines` is handed. */
  columns: string;
  lines(row: [string, string | number], near?: Phrase): TimedLine[];
}

const untimed: PartReader['lines'] = ([json]) =>
  (JSON.parse(json) as (string | string[] | null)[])
    .flat()
    .flatMap((text) => (text ? [{ text, atSec: null }] : []));

const READERS: Record<NotePart, PartReader> = {
  heading: { table: 'notes', columns: 'json_array(title, speaker, series, question)', lines: untimed },
  typed: {
    table: 'notes',
    columns: 'user_text, paragraph_times',
    lines: ([userText, times]) => paragraphsOf({ userText, paragraphTimes: JSON.parse(String(times)) }),
  },
  ai: {
    table: 'ai_results',
    columns: 'json_array(summary, json(takeaways), json(insights), json(prompts), prayer)',
    lines: untimed,
  },
  slides: {
    table: 'notes',
    columns: `(
      SELECT json_group_array(json_object('text', coalesce(text, ''), 'atSec', at_sec) ORDER BY created_at, rowid)
      FROM attachments WHERE note_id = notes.id)`,
    lines: ([json]) => JSON.parse(json),
  },
  cards: {
    table: 'notes',
    columns: '(SELECT json_group_array(json_array(front, back)) FROM flashcards WHERE note_id = notes.id)',
    lines: untimed,
  },
  transcript: {
    table: 'ai_results',
    columns: 'transcript, has_timestamps',
    lines([json, isTimed], near) {
      const segments: TranscriptSegment[] = JSON.parse(near ? segmentsAround(json, near) : json);
      return segments.map(({ text, startSec = null }) => ({ text, atSec: isTimed ? startSec : null }));
    },
  },
};

/**
 * The words of one part of each note, as the index and search snippets both see them. With `near`, a transcript
 * may be cut to the lines around that phrase: parsing whole sermons at each key is slow.
 */
export async function readPartLines(
  db: Db,
  noteIds: string[],
  part: NotePart,
  near?: Phrase,
): Promise<Map<string, TimedLine[]>> {
  const { table, columns, lines } = READERS[part];
  const id = table === 'notes' ? 'id' : 'note_id';
  const rows = await db.values<[string, string, string | number]>(
    sql`${sql.raw(`SELECT ${id}, ${columns} FROM ${table} WHERE ${id}`)} IN ${listOf(noteIds)}`,
  );
  return new Map(rows.map(([noteId, ...row]) => [noteId, lines(row, near)]));
}
