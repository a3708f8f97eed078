import {api} from './api';

export const {useUpdateCompanyMutation} = api.injectEndpoints({
  endpoints: builder => ({
    updateCompany: builder.mutation({
      /** @param {import('./apiTypes').components['schemas']['CompanyPatch']} data */
      query: data => ({method: 'PATCH', url: '/company', data}),
      // The zone and the overtime rules change what reports and the calendar show.
      invalidatesTags: ['company', 'payPeriods', 'timeEntries', 'assignments'],
    }),
  }),
});
