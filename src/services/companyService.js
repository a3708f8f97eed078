import {api} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

const companyApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @param {Schemas['CompanyPatch']} data */
    updateCompany: builder.mutation({
      query: data => ({method: 'PATCH', url: '/company', data}),
      // The zone and the overtime rules change what reports and the calendar show.
      invalidatesTags: ['company', 'payPeriods', 'timeEntries', 'assignments'],
    }),
  }),
});

export const {useUpdateCompanyMutation} = companyApi;
