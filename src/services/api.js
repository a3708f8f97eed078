import {createApi} from '@reduxjs/toolkit/query/react';
import {createResponseError} from './apiError';

/** The server's live change topics, which are also the cache tags. */
export const TOPICS = [
  'company',
  'employees',
  'contacts',
  'requirements',
  'quotes',
  'projects',
  'workOrders',
  'assignments',
  'timeOff',
  'timeEntries',
  'payPeriods',
  'documents',
  'updates',
  'emails',
  'jobs',
  'notifications',
];

export const MAX_PAGE_SIZE = 200;

/** Follows `nextCursor` and returns the first page with every page's items. */
const requestAllPages = async (http, request) => {
  const firstPage = await http.request(request);
  let {items, nextCursor} = firstPage;
  while (nextCursor) {
    const params = {...request.params, cursor: nextCursor};
    const page = await http.request({...request, params});
    items = items.concat(page.items);
    nextCursor = page.nextCursor;
  }
  return {...firstPage, items, nextCursor};
};

/**
 * @param {string | import('./httpClient').ApiRequest & {allPages?: boolean}} query
 */
const baseQuery = async (query, {extra: {http, isSignedIn}}) => {
  // Screens stay mounted below Sign-in, where the token can be another account's.
  if (!isSignedIn()) {
    return {error: createResponseError(401)};
  }
  const request = typeof query === 'string' ? {url: query} : query;
  try {
    const data = request.allPages
      ? await requestAllPages(http, request)
      : await http.request(request);
    return {data};
  } catch (error) {
    return {error};
  }
};

/** Each resource's service file adds its endpoints with `injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: TOPICS,
  // The default would hold every refetch back behind a slow upload.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/**
 * Returns the `builder.infiniteQuery` definition of a cursor-paged list.
 * `query(arg)` returns the request, without the cursor.
 */
export const definePagedQuery = ({query, ...definition}) => ({
  ...definition,
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: lastPage => lastPage.nextCursor || undefined,
  },
  query: ({queryArg, pageParam}) => {
    const request = query(queryArg);
    return {
      ...request,
      params: {...request.params, cursor: pageParam || undefined},
    };
  },
});
