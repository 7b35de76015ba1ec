// A list that the server sends a page at a time, as `{ items, nextCursor }`.
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

/** `fetchPage(cursor)` asks for one page. The query comes back with `items` and `loadMore`. */
export function usePagedQuery({ fetchPage, ...options }) {
  const client = useQueryClient();
  const paging = {
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  };
  const query = useInfiniteQuery(paging);
  const { data, hasNextPage, isFetching, fetchNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const loadMore = () => {
    if (hasNextPage && !isFetching) fetchNextPage();
  };
  const reloadFirstPage = () => client.fetchInfiniteQuery({ ...paging, pages: 1, staleTime: 0 });
  return { ...query, items, loadMore, reloadFirstPage };
}
