import {api, definePagedQuery} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export const {useListAlertsInfiniteQuery} = api.injectEndpoints({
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
