import {api, definePagedQuery} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

const alertApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['AlertList']} */
    listAlerts: builder.infiniteQuery(
      definePagedQuery({
        query: () => ({url: '/alerts'}),
        providesTags: [
          'assignments',
          'payPeriods',
          'projects',
          'quotes',
          'timeEntries',
          'workOrders',
        ],
      }),
    ),
  }),
});

export const {useListAlertsInfiniteQuery} = alertApi;
