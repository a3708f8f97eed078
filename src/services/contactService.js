import {api, definePagedQuery, MAX_PAGE_SIZE} from './api';
import {defineSaveRecord} from './saveRecordAction';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export const SAVE_CONTACT = 'contact/save';

const ARCHIVE_TOPICS = ['contacts', 'quotes', 'projects', 'assignments'];

export const CONTACT_EXPORT = {
  url: '/contacts/export',
  name: 'contacts.csv',
  type: 'text/csv',
};

export const contactApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['ContactList']} */
    listContacts: builder.infiniteQuery(
      definePagedQuery({
        query: params => ({
          url: '/contacts',
          // So that most companies' whole list can be searched offline.
          params: {...params, limit: MAX_PAGE_SIZE},
        }),
        // A field user's list follows their jobs.
        providesTags: ['contacts', 'jobs'],
      }),
    ),
    /** @returns {Schemas['Contact']} */
    getContact: builder.query({
      query: id => `/contacts/${encodeURIComponent(id)}`,
      providesTags: ['contacts'],
    }),
    /** @returns {Schemas['ContactList']} */
    listDuplicateContacts: builder.query({
      query: params => ({url: '/contacts/duplicates', params}),
      providesTags: ['contacts'],
    }),
    // A mutation, since a confirmation must not show stored counts.
    countContactDependents: builder.mutation({
      query: id => `/contacts/${id}/dependents`,
    }),
    deleteContact: builder.mutation({
      query: id => ({method: 'DELETE', url: `/contacts/${id}`}),
      invalidatesTags: ARCHIVE_TOPICS,
    }),
    restoreContact: builder.mutation({
      query: id => ({method: 'POST', url: `/contacts/${id}/restore`}),
      invalidatesTags: ARCHIVE_TOPICS,
    }),
    importContacts: builder.mutation({
      query: ({file, dryRun}) => ({
        method: 'POST',
        url: '/contacts/import',
        params: {dryRun},
        file,
      }),
      invalidatesTags: (_result, _error, {dryRun}) =>
        dryRun ? [] : ['contacts'],
    }),
  }),
});

/** Returns the action that creates the contact or, given its `version`, changes it. */
export const buildSaveContactAction = (values, target) => ({
  type: SAVE_CONTACT,
  label: `Contact: ${values.name}`,
  topics: ['contacts'],
  ...defineSaveRecord('/contacts', values, target),
});

export const {
  useListContactsInfiniteQuery,
  useGetContactQuery,
  useListDuplicateContactsQuery,
  useCountContactDependentsMutation,
  useDeleteContactMutation,
  useRestoreContactMutation,
  useImportContactsMutation,
} = contactApi;
