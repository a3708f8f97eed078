import {useSelector} from 'react-redux';

/**
 * Returns `{data, error, isLoading, refetch}` of a slice made by
 * `createSyncedSlice`. `data` is undefined until the first response ever.
 */
const useSyncedQuery = slice => {
  const data = useSelector(slice.selectData) ?? undefined;
  const {error, refetch} = slice.endpoint.useQuery(undefined, {
    selectFromResult: result => ({error: result.error}),
  });
  return {data, error, isLoading: !data && !error, refetch};
};

export default useSyncedQuery;
