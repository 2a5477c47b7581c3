import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { delay } from 'es-toolkit/promise';
import type { BookCode } from '../../core/scripture/books';
import type { PassageRef } from '../../core/scripture/passageRef';
import { booksStartingWith } from '../../core/scripture/reading';
import { passagesAskedFor } from '../../core/scripture/referenceQuery';
import {
  type BibleSearch,
  countBibleMatches,
  FIRST_PAGE,
  type HitPage,
  respell,
  searchBible,
} from '../db/bibleSearch';
import { useBundledQuery } from './queries';
import { usePreference, useServices } from './services';

/** A key pressed within this time cancels the search before it reaches the database. */
const TYPING_PAUSE_MS = 80;
const MOST_PASSAGES_OFFERED = 12;

/** Results with the search that gave them, since they stay on screen while the next is under way. */
type FoundPage = HitPage & { search: BibleSearch; beforeRespelling: string };

export interface SearchOutcome extends FoundPage {
  /** What was typed, read as passages or as the start of a book's name. */
  passages: PassageRef[];
  books: BookCode[];
}

function toOutcome({ pages }: InfiniteData<FoundPage>): SearchOutcome {
  const first = pages[0]!;
  const passages = passagesAskedFor(first.beforeRespelling).slice(0, MOST_PASSAGES_OFFERED);
  return {
    ...first,
    hits: first.nearMisses && passages.length > 0 ? [] : pages.flatMap(({ hits }) => hits),
    passages,
    books: booksStartingWith(first.beforeRespelling),
  };
}

export function useBibleSearch(
  wanted: Omit<BibleSearch, 'translation'>,
): UseInfiniteQueryResult<SearchOutcome> {
  const { bundled } = useServices();
  const [translation] = usePreference('translation');
  const search = { ...wanted, translation };
  return useInfiniteQuery({
    queryKey: ['bundled', 'search', search],
    async queryFn({ pageParam, signal }): Promise<FoundPage> {
      await delay(TYPING_PAUSE_MS, { signal });
      const meant = { ...search, typed: await respell(bundled, search.typed) };
      return {
        search: meant,
        beforeRespelling: search.typed,
        ...(await searchBible(bundled, meant, pageParam)),
      };
    },
    initialPageParam: FIRST_PAGE,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    select: toOutcome,
  });
}

export const useMatchCount = ({ typed, scope }: BibleSearch): number | undefined =>
  useBundledQuery(['matchCount', typed, scope], (db) => countBibleMatches(db, { typed, scope })).data;
