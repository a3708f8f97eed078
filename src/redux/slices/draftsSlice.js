import {createSlice} from '@reduxjs/toolkit';
import {createMigrate} from 'redux-persist';
import {accountDataErased} from './sessionSlice';

/**
 * An update that is not posted yet. There is at most one for each feed.
 *
 * @typedef {object} UpdateDraft
 * @property {{projectId: string, workOrderId?: string, subject: string}} feed
 * @property {{text: string, photos: {id: string, file: object}[]}} values
 */

const initialState = {updates: []};

const isSameFeed = (feed, other) =>
  feed.projectId === other.projectId && feed.workOrderId === other.workOrderId;

const omitDraft = (drafts, feed) =>
  drafts.filter(draft => !isSameFeed(draft.feed, feed));

const slice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, {payload: draft}) {
      state.updates = [...omitDraft(state.updates, draft.feed), draft];
    },
    draftRemoved(state, {payload: feed}) {
      state.updates = omitDraft(state.updates, feed);
    },
  },
  extraReducers: builder =>
    builder.addCase(accountDataErased, () => initialState),
});

export const draftsSlice = {
  ...slice,
  persistence: {
    version: 1,
    // A new version needs its migration here: a draft outlasts an app update.
    migrate: createMigrate({}),
    whitelist: ['updates'],
    isIrreplaceable: true,
  },
};

export const {draftRemoved, draftSaved} = slice.actions;

export const selectDrafts = state => state.drafts.updates;

export const selectDraft = (state, feed) =>
  selectDrafts(state).find(draft => isSameFeed(draft.feed, feed));

export const selectDraftFilePaths = state =>
  selectDrafts(state)
    .flatMap(draft => draft.values.photos)
    .map(photo => photo.file.path);
