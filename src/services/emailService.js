import {api} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

const RECENT_EMAIL_COUNT = 3;

const emailApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['EmailList']} */
    listRecentEmails: builder.query({
      query: referenceId => ({
        url: '/emails',
        params: {referenceId, limit: RECENT_EMAIL_COUNT},
      }),
      providesTags: ['emails'],
    }),
  }),
});

export const {useListRecentEmailsQuery} = emailApi;
