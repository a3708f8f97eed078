import pick from 'lodash-es/pick';
import {api, definePagedQuery} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

const READ_TOPICS = ['quotes', 'contacts', 'projects'];

const toLineInput = line =>
  pick(line, 'id', 'description', 'quantity', 'unitPrice', 'taxRate');

/** Shows the quote that a write returns, or that a stale write was refused with, without waiting for the refetch. */
const storeQuote = async (_arg, {dispatch, queryFulfilled}) => {
  const quote = await queryFulfilled.then(
    ({data}) => data,
    ({error}) => error?.current,
  );
  if (quote) {
    dispatch(
      api.util.upsertQueryEntries([
        {endpointName: 'getQuote', arg: quote.id, value: quote},
      ]),
    );
  }
};

const defineQuoteWrite = query => ({
  query,
  onQueryStarted: storeQuote,
  invalidatesTags: ['quotes'],
});

const quoteApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['QuoteList']} */
    listQuotes: builder.infiniteQuery(
      definePagedQuery({
        query: params => ({url: '/quotes', params}),
        providesTags: READ_TOPICS,
      }),
    ),
    /** @returns {Schemas['QuoteList']} */
    listContactQuotes: builder.query({
      query: contactId => ({
        url: '/quotes',
        params: {contactId},
        allPages: true,
      }),
      providesTags: READ_TOPICS,
    }),
    /** @returns {Schemas['QuoteSuggestionList']} */
    listQuoteSuggestions: builder.query({
      query: search => ({url: '/quotes/suggestions', params: {search}}),
      providesTags: ['quotes'],
    }),
    /** @returns {Schemas['Quote']} */
    getQuote: builder.query({
      query: id => `/quotes/${encodeURIComponent(id)}`,
      providesTags: READ_TOPICS,
    }),
    /** @param {Schemas['NewQuote']} data */
    createQuote: builder.mutation(
      defineQuoteWrite(data => ({method: 'POST', url: '/quotes', data})),
    ),
    /** @param {Schemas['QuotePatch']} data */
    updateQuote: builder.mutation(
      defineQuoteWrite(({id, lines, ...data}) => ({
        method: 'PATCH',
        url: `/quotes/${id}`,
        data: {...data, lines: lines?.map(toLineInput)},
      })),
    ),
    // `action` is mark-sent, accept, decline, revise or duplicate.
    runQuoteAction: builder.mutation(
      defineQuoteWrite(({quoteId, action, data}) => ({
        method: 'POST',
        url: `/quotes/${quoteId}/${action}`,
        data,
      })),
    ),
    deleteQuote: builder.mutation({
      query: id => ({method: 'DELETE', url: `/quotes/${id}`}),
      invalidatesTags: ['quotes'],
    }),
    /** @param {Schemas['QuoteConversion']} data */
    convertQuote: builder.mutation({
      query: ({quoteId, ...data}) => ({
        method: 'POST',
        url: `/quotes/${quoteId}/convert`,
        data,
      }),
      invalidatesTags: ['quotes', 'projects'],
    }),
    /** @param {Schemas['NewEmail']} data */
    emailQuote: builder.mutation({
      query: ({quoteId, ...data}) => ({
        method: 'POST',
        url: `/quotes/${quoteId}/emails`,
        data,
      }),
      invalidatesTags: ['quotes', 'emails'],
    }),
  }),
});

export const {
  useListQuotesInfiniteQuery,
  useListContactQuotesQuery,
  useListQuoteSuggestionsQuery,
  useGetQuoteQuery,
  useCreateQuoteMutation,
  useUpdateQuoteMutation,
  useRunQuoteActionMutation,
  useDeleteQuoteMutation,
  useConvertQuoteMutation,
  useEmailQuoteMutation,
} = quoteApi;

/** @param {Schemas['Quote']} quote */
export const buildQuoteDownload = ({id, number}) => ({
  url: `/quotes/${id}/pdf`,
  name: `Quote ${number}.pdf`,
  type: 'application/pdf',
});
