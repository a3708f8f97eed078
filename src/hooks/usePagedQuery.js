import {useMemo} from 'react';

/**
 * Runs the hook of a `definePagedQuery` endpoint, and adds the loaded `items`
 * and a `loadMore` for a list's `onEndReached`.
 */
const usePagedQuery = (useInfiniteQuery, arg, options) => {
  const query = useInfiniteQuery(arg, options);
  const {data, fetchNextPage, hasNextPage, isFetching} = query;
  const items = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? [],
    [data],
  );
  return {
    ...query,
    items,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (hasNextPage && !isFetching) {
        fetchNextPage();
      }
    },
  };
};

export default usePagedQuery;
