import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';
import { type CountedFolder, listFolders } from '../db/folders';
import { listUsedNames, type NamedDetail } from '../db/noteDetails';
import { findNote } from '../db/notes';
import { findNotePage, type NoteCriteria, type NotePage, pageSizeFor } from '../db/noteSearch';
import type { Note } from '../db/schema';
import { useLibraryQuery, watchedDbFor } from './queries';
import { useServices } from './services';

const joinPages = ({ pages }: { pages: NotePage[] }): NotePage => ({
  ...pages[0]!,
  notes: uniqBy(
    pages.flatMap(({ notes }) => notes),
    ({ id }) => id,
  ),
});

/** While it is not `inView` it rests, so that typing in a note above it rereads nothing. */
export function useNoteList(criteria: NoteCriteria, inView: boolean): UseInfiniteQueryResult<NotePage> {
  const { library } = useServices();
  const limit = pageSizeFor(criteria);
  return useInfiniteQuery({
    queryKey: ['library', 'noteList', criteria],
    queryFn: (query) =>
      findNotePage(watchedDbFor(library, query), criteria, { limit, offset: query.pageParam }),
    initialPageParam: 0,
    getNextPageParam: ({ total }, _pages, offset) => (offset + limit < total ? offset + limit : null),
    select: joinPages,
    placeholderData: keepPreviousData,
    subscribed: inView,
  });
}

export const useNote = (id: string): UseQueryResult<Note | null> =>
  useLibraryQuery(['note', id], (db) => findNote(db, id));

export const useFolders = (): UseQueryResult<CountedFolder[]> => useLibraryQuery(['folders'], listFolders);

export const useUsedNames = (detail: NamedDetail): UseQueryResult<string[]> =>
  useLibraryQuery(['usedNames', detail], (db) => listUsedNames(db, detail));
