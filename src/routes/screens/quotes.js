import {OFFICE_ROLES} from '~domain/roles';
import QuoteDetailScreen from '~screens/quotes/QuoteDetailScreen';
import QuotesScreen from '~screens/quotes/QuotesScreen';

export default [
  {
    name: 'Quotes',
    component: QuotesScreen,
    roles: OFFICE_ROLES,
    path: 'quotes',
    detailRoute: 'QuoteDetail',
  },
  {
    name: 'QuoteDetail',
    component: QuoteDetailScreen,
    roles: OFFICE_ROLES,
    path: 'quotes/:quoteId',
  },
];
