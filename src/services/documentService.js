import truncate from 'lodash-es/truncate';
import {api} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export const SIGN_DOCUMENT = 'document/sign';

// At 4 bytes a character, this fits the 255 bytes of a file name.
const MAX_FILE_NAME_LENGTH = 60;
// A document also names its project and client.
const DOCUMENT_TOPICS = ['documents', 'projects', 'contacts'];

const getDocumentUrl = id => `/documents/${encodeURIComponent(id)}`;

const defineWrite = query => ({query, invalidatesTags: ['documents']});

export const documentApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['DocumentList']} */
    listDocuments: builder.query({
      query: params => ({url: '/documents', params, allPages: true}),
      providesTags: DOCUMENT_TOPICS,
    }),
    /** @returns {Schemas['Document']} */
    getDocument: builder.query({
      query: getDocumentUrl,
      providesTags: DOCUMENT_TOPICS,
    }),
    /** @param {Schemas['NewDocument']} data */
    createDocument: builder.mutation(
      defineWrite(data => ({method: 'POST', url: '/documents', data})),
    ),
    /** @param {Schemas['DocumentTextPatch']} data */
    updateDocument: builder.mutation(
      defineWrite(({id, ...data}) => ({
        method: 'PATCH',
        url: getDocumentUrl(id),
        data,
      })),
    ),
    deleteDocument: builder.mutation(
      defineWrite(id => ({method: 'DELETE', url: getDocumentUrl(id)})),
    ),
    restoreDocument: builder.mutation(
      defineWrite(id => ({
        method: 'POST',
        url: `${getDocumentUrl(id)}/restore`,
      })),
    ),
    requestSignature: builder.mutation(
      defineWrite(id => ({
        method: 'POST',
        url: `${getDocumentUrl(id)}/request-signature`,
      })),
    ),
    /** @param {Schemas['NewEmail']} data */
    emailDocument: builder.mutation({
      query: ({documentId, ...data}) => ({
        method: 'POST',
        url: `${getDocumentUrl(documentId)}/emails`,
        data,
      }),
      invalidatesTags: ['emails'],
    }),
  }),
});

/** Returns the argument of `shareDownload` for a signed document. */
export const buildPdfDownload = ({id, title}) => ({
  url: `${getDocumentUrl(id)}/pdf`,
  name: `${truncate(title, {length: MAX_FILE_NAME_LENGTH, omission: ''})}.pdf`,
  type: 'application/pdf',
});

/**
 * @param {Schemas['Document']} document As the signer saw it.
 * @param {Pick<Schemas['Signature'], 'id' | 'signerName' | 'strokesSvg'>} input
 * @param {{name: string}} collector
 */
export const buildSignAction = (document, input, collector) => {
  const signature = {
    ...input,
    documentVersion: document.version,
    signedAt: new Date().toISOString(),
  };
  return {
    type: SIGN_DOCUMENT,
    label: `${input.signerName}’s signature of ${document.title}`,
    requests: [
      {
        method: 'POST',
        url: `${getDocumentUrl(document.id)}/signatures`,
        data: signature,
      },
    ],
    topics: ['documents'],
    payload: {
      document,
      signature: {...signature, capturedByName: collector.name},
    },
  };
};

export const {
  useCreateDocumentMutation,
  useDeleteDocumentMutation,
  useEmailDocumentMutation,
  useGetDocumentQuery,
  useListDocumentsQuery,
  useRequestSignatureMutation,
  useRestoreDocumentMutation,
  useUpdateDocumentMutation,
} = documentApi;
