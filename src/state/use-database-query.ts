import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Task } from '@/storage/database';
import type { Sql } from '@/storage/sql';

import type { Store } from './store';
import { useStore } from './store-context';

/** A small first page opens quickly; larger later pages need fewer queries while scrolling. */
const FIRST_PAGE_SIZE = 40;
const PAGE_SIZE = 150;

/** `data` is undefined while loading. */
export type Query<T> = Readonly<{ data: T | undefined; isError: boolean; refetch: () => unknown }>;

export type PagedQuery<Item> = Query<readonly Item[]> & Readonly<{ loadNextPage: () => void }>;

async function runOrThrow<T>({ database }: Store, task: Task<T>): Promise<T> {
  const result = await database.runQuery(task);
  if (result.isErr()) throw new Error(result.error.message);
  return result.value;
}

/** Runs `task` on mount, when `queryKey` changes, and after any write to saved data. */
export function useDatabaseQuery<T>(queryKey: QueryKey, task: Task<T>): Query<T> {
  const store = useStore();
  return useQuery({ queryKey, queryFn: () => runOrThrow(store, task) }, store.queryClient);
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  listPage: (sql: Sql, limit: number, after?: Item) => Promise<Item[]>,
): PagedQuery<Item> {
  type PageParam = Readonly<{ limit: number; after?: Item }>;

  const store = useStore();
  const initialPageParam: PageParam = { limit: FIRST_PAGE_SIZE };
  const { data, isError, refetch, fetchNextPage } = useInfiniteQuery(
    {
      queryKey,
      queryFn: ({ pageParam }) =>
        runOrThrow(store, (sql) => listPage(sql, pageParam.limit, pageParam.after)),
      initialPageParam,
      getNextPageParam: (page, _pages, { limit }): PageParam | null =>
        page.length < limit ? null : { limit: PAGE_SIZE, after: page.at(-1) },
      placeholderData: keepPreviousData,
    },
    store.queryClient,
  );
  return {
    data: useMemo(() => data?.pages.flat(), [data]),
    isError,
    refetch,
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
