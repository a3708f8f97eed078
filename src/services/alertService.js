import {api, definePagedQuery} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

const alertApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['AlertList']} */
    listAlerts: builder.infiniteQuery(
      definePagedQuery({
        query: type => ({url: '/alerts', params: {type}}),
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
