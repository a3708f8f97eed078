import {ActivityIndicator} from 'react-native';
import {useTheme} from '~theme';
import {getErrorMessage} from '~utils/errorMessages';
import {getQueryData} from '~utils/queryResult';
import Banner from '../common/Banner';
import ErrorState from '../screen/ErrorState';
import Skeleton from '../screen/Skeleton';
import List from './List';
import NoResults from './NoResults';

/**
 * A List of a usePagedQuery result, or of a query for {items} or an array, with
 * its states, pull to refresh and paging.
 * `search` is the text that the query filters by; `getSections(items)` groups the rows.
 */
const PagedList = ({
  query,
  search,
  getSections,
  empty,
  footer,
  isGrouped = true,
  ...props
}) => {
  const {colors} = useTheme();
  const data = getQueryData(query);
  const items = data === undefined ? [] : query.items ?? data.items ?? data;

  const renderEmpty = () => {
    if (data === undefined) {
      return query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <Skeleton variant={isGrouped ? 'rows' : 'cards'} />
      );
    }
    return search?.trim() ? <NoResults search={search} /> : empty;
  };

  const renderFooter = () => {
    if (query.isLoadingMore) {
      return (
        <ActivityIndicator aria-label="Loading more" color={colors.info} />
      );
    }
    return query.isFetchNextPageError ? (
      <Banner
        tone="warning"
        message={getErrorMessage(query.error)}
        action={{label: 'Retry', onPress: query.loadMore}}
      />
    ) : (
      footer
    );
  };

  return (
    <List
      items={items}
      sections={getSections?.(items)}
      isGrouped={isGrouped}
      empty={renderEmpty()}
      footer={renderFooter()}
      onRefresh={query.refetch}
      onEndReached={query.loadMore}
      {...props}
    />
  );
};

export default PagedList;
