import {api, definePagedQuery} from './api';

/** @typedef {import('./apiTypes').components['schemas']['Alert']} Alert */

export const {useListAlertsInfiniteQuery} = api.injectEndpoints({
  endpoints: builder => ({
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
