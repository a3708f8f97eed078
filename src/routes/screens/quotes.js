import {OFFICE_ROLES} from '~domain/roles';
import usePagedQuery from '~hooks/usePagedQuery';
import QuoteDetailScreen from '~screens/quotes/QuoteDetailScreen';
import QuotesScreen from '~screens/quotes/QuotesScreen';
import {useListQuotesInfiniteQuery} from '~services/quoteService';

const useQuotesSubtitle = () => {
  const {items, hasNextPage} = usePagedQuery(useListQuotesInfiniteQuery, {
    status: 'sent',
  });
  return items.length > 0
    ? `${items.length}${hasNextPage ? '+' : ''} waiting for an answer`
    : 'Write, send and follow up';
};

export default [
  {
    name: 'Quotes',
    component: QuotesScreen,
    roles: OFFICE_ROLES,
    path: 'quotes',
    detailRoute: 'QuoteDetail',
    useSubtitle: useQuotesSubtitle,
  },
  {
    name: 'QuoteDetail',
    component: QuoteDetailScreen,
    roles: OFFICE_ROLES,
    path: 'quotes/:quoteId',
    tab: 'Quotes',
  },
];
