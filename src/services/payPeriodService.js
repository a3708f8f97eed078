import {api} from './api';
import {REPORT_TOPICS} from './reportService';

/** @typedef {import('./apiTypes').components['schemas']['PayPeriod']} PayPeriod */

const payPeriodApi = api.injectEndpoints({
  endpoints: builder => ({
    getPayPeriod: builder.query({
      query: date => ({url: '/pay-periods/containing', params: {date}}),
      providesTags: ['company', 'payPeriods'],
    }),
    getCloseCheck: builder.query({
      query: date => ({url: '/pay-periods/close-check', params: {date}}),
      providesTags: [...REPORT_TOPICS, 'timeOff'],
    }),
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
