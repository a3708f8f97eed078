import {createSelector, createSlice} from '@reduxjs/toolkit';
import {createMigrate} from 'redux-persist';
import {selectMe} from './sessionSlice';

/**
 * An update that is not posted yet. An employee has at most one for each feed.
 *
 * @typedef {object} UpdateDraft
 * @property {string} ownerId
 * @property {{projectId: string, workOrderId?: string, subject: string}} feed
 * @property {{text: string, photos: {id: string, file: object}[]}} values
 */

const isSameFeed = (feed, other) =>
  feed.projectId === other.projectId && feed.workOrderId === other.workOrderId;

const omitDraft = (drafts, {ownerId, feed}) =>
  drafts.filter(
    draft => draft.ownerId !== ownerId || !isSameFeed(draft.feed, feed),
  );

const slice = createSlice({
  name: 'drafts',
  initialState: {updates: []},
  reducers: {
    draftSaved(state, {payload: draft}) {
      state.updates = [...omitDraft(state.updates, draft), draft];
    },
    draftRemoved(state, {payload: draft}) {
      state.updates = omitDraft(state.updates, draft);
    },
  },
});

export const draftsSlice = {
  ...slice,
  persistence: {
    version: 1,
    // A new version needs its migration here: a draft is never discarded.
    migrate: createMigrate({}),
    whitelist: ['updates'],
    isIrreplaceable: true,
  },
};

export const {draftRemoved, draftSaved} = slice.actions;

/** Returns the drafts of `me`, who outlasts a 401 as the open composer does. */
export const selectOwnDrafts = createSelector(
  [state => state.drafts.updates, selectMe],
  (drafts, me) => drafts.filter(draft => draft.ownerId === me?.id),
);

export const selectDraft = (state, feed) =>
  selectOwnDrafts(state).find(draft => isSameFeed(draft.feed, feed));

/** Returns the paths that the drafts of every account on this phone hold. */
export const selectDraftFilePaths = state =>
  state.drafts.updates
    .flatMap(draft => draft.values.photos)
    .map(photo => photo.file.path);
