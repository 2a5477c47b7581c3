import { type SQL, sql, StringChunk } from 'drizzle-orm';
import { sortBy } from 'es-toolkit/array';
import { type BookCode, booksOf, isBookCode, type Testament } from '../../core/scripture/books';
import type { PassageRef } from '../../core/scripture/passageRef';
import { otherTranslation, type Translation, TRANSLATIONS } from '../../core/scripture/translations';
import { refAtPlace, versePlace } from '../../core/scripture/verse';
import { type BibleQuery, planBibleQuery, type Vocabulary } from '../../core/search/bibleQuery';
import { ftsAny, ftsPhrase } from '../../core/search/ftsExpression';
import { readSaying } from '../../core/search/saying';
import { parseSearchTerms } from '../../core/search/searchTerms';
import { MATCH_END, MATCH_START, matchedWordCount } from '../../core/search/snippet';
import { nearestSpelling } from '../../core/search/spelling';
import type { Db } from './db';
import { scanIndexIn } from './scanIndex';

const PAGE_SIZE = 20;
const MOST_COMPLETIONS = 16;
const SNIPPET_WORDS = 48;
const MOST_NEAR_MISSES_WEIGHED = 200;

/** One for each column of the index, which are in the order of `TRANSLATIONS`. */
const SNIPPETS = TRANSLATIONS.map(
  (_, column) => `snippet(verse_search, ${column}, '${MATCH_START}', '${MATCH_END}', '…', ${SNIPPET_WORDS})`,
).join(', ');

export type SearchScope = 'all' | Testament | BookCode;

export interface BibleSearch {
  typed: string;
  /** Results are worded in this one, unless only the other has the words. */
  translation: Translation;
  scope: SearchScope;
  /** Declines ranking, where it is on offer. */
  inBibleOrder?: boolean;
}

export interface VerseHit {
  ref: PassageRef;
  translation: Translation;
  snippet: string;
}

export interface SearchCursor {
  tier: number;
  offset: number;
}

export interface HitPage {
  hits: VerseHit[];
  next: SearchCursor | null;
  /** Few enough verses match for the best to be put first. */
  rankable: boolean;
  /** No verse has every word, and these come closest. */
  nearMisses: boolean;
}

export const FIRST_PAGE: SearchCursor = { tier: 0, offset: 0 };

async function lookUp(db: Db, condition: SQL): Promise<Vocabulary['known']> {
  const rows = await db.values<[string, string, number]>(
    sql`SELECT word, forms, verse_count FROM search_words WHERE ${condition}`,
  );
  return new Map(rows.map(([word, forms, verseCount]) => [word, { forms: JSON.parse(forms), verseCount }]));
}

async function plan(db: Db, typed: string): Promise<BibleQuery | null> {
  const terms = parseSearchTerms(typed);
  const words = terms.flatMap((term) => term.words);
  const last = words.at(-1);
  if (last === undefined) return null;

  const known = await lookUp(db, sql`word IN ${words}`);
  if (known.has(last) || !terms.at(-1)!.unfinished) return planBibleQuery(terms, { known, completions: [] });

  const completed = await lookUp(
    db,
    sql`word BETWEEN ${last} AND ${`${last}~`} ORDER BY verse_count DESC LIMIT ${MOST_COMPLETIONS}`,
  );
  return planBibleQuery(terms, {
    known: new Map([...known, ...completed]),
    completions: [...completed.keys()],
  });
}

function within(scope: SearchScope): string {
  if (scope === 'all') return '';
  const books = isBookCode(scope) ? [scope] : booksOf(scope);
  return `AND rowid BETWEEN ${versePlace(books[0]!, 0, 0)} AND ${versePlace(books.at(-1)!, 999, 999)}`;
}

/** Only the expression holds typed text and is bound: assembling many pieces takes longer than a rare word's search. */
const selectMatches = (columns: string, expression: string, scope: SearchScope, ending = ''): SQL =>
  sql.fromList([
    new StringChunk(`SELECT ${columns} FROM verse_search WHERE verse_search MATCH `),
    sql.param(expression),
    new StringChunk(` ${within(scope)} ${ending}`),
  ]);

async function wordMeant(db: Db, word: string): Promise<string | undefined> {
  const inUse = await db.values(sql`
    SELECT 1 FROM search_words WHERE word BETWEEN ${word} AND ${`${word}~`}
    UNION ALL ${selectMatches('1', ftsPhrase([word]), 'all')} LIMIT 1`);
  if (inUse.length > 0) return undefined;
  const alike = await db.values<[string]>(sql`
    SELECT word FROM search_words WHERE word BETWEEN ${word[0]} AND ${`${word[0]}~`}
    AND abs(length(word) - ${word.length}) <= 2 ORDER BY verse_count DESC`);
  return nearestSpelling(word, alike.flat());
}

/** What was typed, with "shepard" as "shepherd". A word that the Bible has, or has the start of, is left alone. */
export async function respell(db: Db, typed: string): Promise<string> {
  let respelled = typed;
  for (const { words, quoted } of parseSearchTerms(typed)) {
    const word = words.join(' ');
    const meant = !quoted && /^[a-z]+$/.test(word) && (await wordMeant(db, word));
    if (meant) respelled = respelled.replace(new RegExp(`\\b${word}\\b`, 'i'), meant);
  }
  return respelled;
}

async function readHits(
  db: Db,
  { translation: open, scope }: BibleSearch,
  { wordCount }: BibleQuery,
  expression: string,
  ending: string,
): Promise<VerseHit[]> {
  const rows = await db.values<[number, string | null, string | null]>(
    selectMatches(`rowid, ${SNIPPETS}`, expression, scope, ending),
  );
  const other = otherTranslation(open);
  return rows.map(([place, web, kjv]) => {
    const snippets = { WEB: web ?? '', KJV: kjv ?? '' };
    const found = matchedWordCount(snippets[open]);
    const translation = found < wordCount && matchedWordCount(snippets[other]) > found ? other : open;
    return { ref: refAtPlace(place), translation, snippet: snippets[translation] };
  });
}

/** The index ranks by words alone, so its best are weighed again by the order and nearness of those words. */
async function readClosest(
  db: Db,
  search: BibleSearch,
  query: BibleQuery,
  nearMiss: string,
): Promise<VerseHit[]> {
  const saying = await readSaying(scanIndexIn(db), parseSearchTerms(search.typed));
  const expression = ftsAny([nearMiss, ...saying.olderWords.map((word) => ftsPhrase([word]))]);
  const best = selectMatches(
    'rowid',
    expression,
    search.scope,
    `ORDER BY rank LIMIT ${MOST_NEAR_MISSES_WEIGHED}`,
  );
  const rows = await db.values<[number, string]>(
    sql`SELECT place, terms FROM scan_verses WHERE place IN (${best})`,
  );
  const places = saying.rank(rows.map(([place, terms]) => ({ place, terms }))).slice(0, PAGE_SIZE);
  const hits = await readHits(db, search, query, expression, `AND +rowid IN (${places.join()})`);
  return sortBy(hits, [({ ref }) => places.indexOf(versePlace(ref.book, ref.chapter, ref.verseStart))]);
}

/** One page of results. The count is a query of its own, so that this never waits for it. */
export async function searchBible(db: Db, search: BibleSearch, from = FIRST_PAGE): Promise<HitPage> {
  const query = await plan(db, search.typed);
  const page: HitPage = { hits: [], next: null, rankable: query?.worthRanking ?? false, nearMisses: false };
  if (!query) return page;

  const order = query.worthRanking && !search.inBibleOrder ? 'rank' : 'rowid';
  const tiers = query.worthRanking && search.inBibleOrder ? [query.everyTerm] : query.tiers;
  for (let { tier, offset } = from; tier < tiers.length; tier++, offset = 0) {
    const limit = PAGE_SIZE - page.hits.length;
    const ending = `ORDER BY ${order} LIMIT ${limit} OFFSET ${offset}`;
    page.hits.push(...(await readHits(db, search, query, tiers[tier]!, ending)));
    if (page.hits.length === PAGE_SIZE) return { ...page, next: { tier, offset: offset + limit } };
  }

  if (page.hits.length > 0 || from.offset > 0 || !query.nearMiss) return page;
  return { ...page, hits: await readClosest(db, search, query, query.nearMiss), nearMisses: true };
}

export async function countBibleMatches(
  db: Db,
  { typed, scope }: Pick<BibleSearch, 'typed' | 'scope'>,
): Promise<number> {
  const query = await plan(db, typed);
  if (!query) return 0;
  const [row] = await db.values<[number]>(selectMatches('count(*)', query.everyTerm, scope));
  return row![0];
}
