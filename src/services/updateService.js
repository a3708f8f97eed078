import {api, definePagedQuery} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export const POST_UPDATE = 'update/post';

const PAGE_SIZE = 20;

const updateApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['UpdateList']} */
    listUpdates: builder.infiniteQuery(
      definePagedQuery({
        query: params => ({
          url: '/updates',
          params: {...params, limit: PAGE_SIZE},
        }),
        providesTags: ['updates'],
      }),
    ),
    /** @param {Schemas['UpdatePatch']} data */
    editUpdate: builder.mutation({
      query: ({id, ...data}) => ({
        method: 'PATCH',
        url: `/updates/${id}`,
        data,
      }),
      invalidatesTags: ['updates'],
    }),
    deleteUpdate: builder.mutation({
      query: id => ({method: 'DELETE', url: `/updates/${id}`}),
      invalidatesTags: ['updates'],
    }),
  }),
});

/**
 * Sends the text first and then each photo, so that a lost connection repeats
 * at most one photo.
 *
 * @param {Pick<Schemas['Update'], 'id' | 'projectId' | 'workOrderId' | 'text'>} input
 * @param {object} details
 * @param {{id: string, file: object}[]} details.photos Each with its LocalFile.
 * @param {{id: string, name: string}} details.author
 * @param {string} details.subject The work order's title or the project's name.
 */
export const buildPostUpdateAction = (input, {photos, author, subject}) => {
  const update = {
    ...input,
    photoCount: photos.length,
    createdAt: new Date().toISOString(),
  };
  return {
    type: POST_UPDATE,
    label: `Update on ${subject}`,
    text: input.text,
    requests: [
      {method: 'POST', url: '/updates', data: update},
      ...photos.map(({id, file}) => ({
        method: 'POST',
        url: `/updates/${update.id}/photos`,
        data: {id},
        file,
      })),
    ],
    topics: ['updates'],
    payload: {
      ...update,
      authorId: author.id,
      authorName: author.name,
      workOrderTitle: update.workOrderId && subject,
      localPhotos: photos,
    },
  };
};

export const {
  useDeleteUpdateMutation,
  useEditUpdateMutation,
  useListUpdatesInfiniteQuery,
} = updateApi;
