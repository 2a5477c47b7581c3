import {
  hashKey,
  type Query,
  QueryClient,
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Db } from '../db/db';
import type { Library } from '../db/library';
import { useServices } from './services';

type Options<T> = Omit<UseQueryOptions<T>, 'queryKey' | 'queryFn'>;

const tablesOf = new WeakMap<Query, Set<string>>();

/** A query stays fresh until a table that it read is written, so no screen has to remember to refresh. */
export function createQueryClient(library: Library): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 60_000, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  library.onChange((tables) => {
    const predicate = (query: Query): boolean => tables.some((table) => tablesOf.get(query)?.has(table));
    // Invalidating alone would let a first read that is under way finish with rows from before the write.
    void client.cancelQueries({ predicate }).then(() => client.invalidateQueries({ predicate }));
  });
  return client;
}

/** The library as one query sees it, noting the tables that it reads. */
export function watchedDbFor(
  library: Library,
  { client, queryKey }: { client: QueryClient; queryKey: QueryKey },
): Db {
  const query = client.getQueryCache().get(hashKey(queryKey))!;
  const tables = tablesOf.get(query) ?? new Set();
  tablesOf.set(query, tables);
  return library.watchedDb(tables);
}

export function useLibraryQuery<T>(
  key: QueryKey,
  read: (db: Db) => Promise<T>,
  options?: Options<T>,
): UseQueryResult<T> {
  const { library } = useServices();
  return useQuery({
    queryKey: ['library', ...key],
    queryFn: (query) => read(watchedDbFor(library, query)),
    ...options,
  });
}

export function useBundledQuery<T>(
  key: QueryKey,
  read: (db: Db) => Promise<T>,
  options?: Options<T>,
): UseQueryResult<T> {
  const { bundled } = useServices();
  return useQuery({ queryKey: ['bundled', ...key], queryFn: () => read(bundled), ...options });
}
