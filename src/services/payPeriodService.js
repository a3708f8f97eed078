import {api} from './api';
import {REPORT_TOPICS} from './reportService';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

const payPeriodApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['PayPeriod']} */
    getPayPeriod: builder.query({
      query: date => ({url: '/pay-periods/containing', params: {date}}),
      providesTags: ['company', 'payPeriods'],
    }),
    /** @returns {Schemas['CloseCheck']} */
    getCloseCheck: builder.query({
      query: date => ({url: '/pay-periods/close-check', params: {date}}),
      providesTags: [...REPORT_TOPICS, 'timeOff'],
    }),
    /** @param {Schemas['NewClosing']} data */
    closePayPeriod: builder.mutation({
      query: data => ({method: 'POST', url: '/pay-period-closings', data}),
      invalidatesTags: ['payPeriods'],
    }),
    reopenPayPeriod: builder.mutation({
      query: ({closingId, reason}) => ({
        method: 'POST',
        url: `/pay-period-closings/${closingId}/reopen`,
        data: {reason},
      }),
      invalidatesTags: ['payPeriods'],
    }),
  }),
});

export const {
  useClosePayPeriodMutation,
  useGetCloseCheckQuery,
  useGetPayPeriodQuery,
  useReopenPayPeriodMutation,
} = payPeriodApi;
