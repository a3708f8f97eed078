import {getQueryData} from '~utils/queryResult';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/**
 * Renders `children(data)` once `query` ({data, error, refetch}) has data, and
 * until then its loading, error, offline, access denied or not found state.
 */
const QueryState = ({query, skeleton, isCompact, children}) => {
  const data = getQueryData(query);

  if (data !== undefined) {
    return typeof children === 'function' ? children(data) : children;
  }
  if (query.error) {
    return (
      <ErrorState
        error={query.error}
        onRetry={query.refetch}
        isCompact={isCompact}
      />
    );
  }
  return <Skeleton variant={skeleton} count={isCompact ? 1 : undefined} />;
};

export default QueryState;
