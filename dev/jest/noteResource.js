import {createActionsSelector} from '~redux/slices/pendingActionsSlice';
import {api, definePagedQuery} from '~services/api';
import {insertRecord, paginateRecords} from './fakeRoutes';

// A minimal resource for testing the data layer apart from any feature.

export const noteApi = api.injectEndpoints({
  endpoints: builder => ({
    listNotes: builder.query({
      query: params => ({url: '/notes', params, allPages: true}),
      providesTags: ['updates'],
    }),
    pageNotes: builder.infiniteQuery(
      definePagedQuery({
        query: params => ({url: '/notes', params}),
        providesTags: ['updates'],
      }),
    ),
  }),
});

/** Adds the routes to `server`, and returns the array that they store into. */
export const addNoteRoutes = server => {
  const notes = [];
  server.setRoute('GET /notes', ({query}) => paginateRecords(notes, query));
  server.setRoute('POST /notes', ({body}) => insertRecord(notes, body));
  server.setRoute('POST /note-photos', () => ({}));
  return notes;
};

export const buildNoteAction = (id, {photos = [], ...requestFields} = {}) => ({
  type: 'note/create',
  label: `Note ${id}`,
  requests: [
    ...photos.map(file => ({method: 'POST', url: '/note-photos', file})),
    {method: 'POST', url: '/notes', data: {id}, ...requestFields},
  ],
  topics: ['updates'],
  payload: {id},
});

const selectNoteActions = createActionsSelector('note/create');

export const selectOverlayIds = state =>
  selectNoteActions(state).map(action => action.payload.id);

export const selectLoadedIds = state =>
  noteApi.endpoints.listNotes
    .select()(state)
    .data?.items.map(note => note.id);
