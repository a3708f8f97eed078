import {api} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

const TEMPLATES_URL = '/document-templates';

const getTemplateUrl = id => `${TEMPLATES_URL}/${encodeURIComponent(id)}`;

const documentTemplateApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['DocumentTemplateList']} */
    listDocumentTemplates: builder.query({
      query: () => ({url: TEMPLATES_URL, allPages: true}),
      providesTags: ['documents'],
    }),
    /** @returns {Schemas['DocumentTemplate']} */
    getDocumentTemplate: builder.query({
      query: getTemplateUrl,
      providesTags: ['documents'],
    }),
    // Not a query, since a new document must never start from a cached text.
    fillDocumentTemplate: builder.mutation({
      query: ({id, projectId}) => ({
        url: `${getTemplateUrl(id)}/filled`,
        params: {projectId},
      }),
    }),
    /** @param {Schemas['NewDocumentTemplate']} data */
    createDocumentTemplate: builder.mutation({
      query: data => ({method: 'POST', url: TEMPLATES_URL, data}),
      invalidatesTags: ['documents'],
    }),
    /** @param {Schemas['DocumentTextPatch']} data */
    updateDocumentTemplate: builder.mutation({
      query: ({id, ...data}) => ({
        method: 'PATCH',
        url: getTemplateUrl(id),
        data,
      }),
      invalidatesTags: ['documents'],
    }),
    deleteDocumentTemplate: builder.mutation({
      query: id => ({method: 'DELETE', url: getTemplateUrl(id)}),
      invalidatesTags: ['documents'],
    }),
  }),
});

export const {
  useCreateDocumentTemplateMutation,
  useDeleteDocumentTemplateMutation,
  useFillDocumentTemplateMutation,
  useGetDocumentTemplateQuery,
  useListDocumentTemplatesQuery,
  useUpdateDocumentTemplateMutation,
} = documentTemplateApi;
