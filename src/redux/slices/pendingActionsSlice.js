import {createSelector, createSlice, original} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {createMigrate} from 'redux-persist';
import {selectEmployeeId} from './sessionSlice';

/**
 * What a feature passes to `enqueueAction` or `submitAction`. It is stored as
 * JSON and may be sent by a later version of the app.
 *
 * @typedef {object} ActionInput
 * @property {string} type Selects the action for an overlay, such as `job/acknowledge`.
 * @property {string} label Names the action to the user.
 * @property {QueuedRequest[]} requests Sent in order; each must be safe to replay.
 * @property {string[]} topics Refetched once the server has answered.
 * @property {object} [payload] What the overlay needs to show the action.
 * @property {string} [text] What the user typed, shown if the action fails.
 * @property {boolean} [canOverwrite] After `stale_version`, Retry sends its one request with the server's version.
 * @property {'main' | 'uploads'} [lane] Defaults to `uploads` if a request has a `file`.
 *
 * @typedef {import('../../services/httpClient').ApiRequest & {
 *   stampSentAt?: boolean,
 *   deferredData?: object,
 * }} QueuedRequest
 *
 * @typedef {ActionInput & {
 *   id: string,
 *   ownerId: string,
 *   createdAt: string,
 *   sentRequestCount: number,
 *   isAccepted: boolean,
 * }} PendingAction
 */

/** Holds the picked files until they are uploaded. */
export const OUTBOX_DIRECTORY = 'outbox';

// Searches the plain array, since Immer would create a proxy for each element.
const findIndexById = (draftList, id) =>
  original(draftList).findIndex(action => action.id === id);

const omitIds = (draftList, ids) => {
  const idSet = new Set(ids);
  return original(draftList).filter(action => !idSet.has(action.id));
};

/** Reports whether Retry would replace someone else's change. */
export const willOverwrite = ({canOverwrite, error}) =>
  Boolean(canOverwrite) && error.code === 'stale_version';

const adoptServerVersion = action => {
  const {version} = action.error.current;
  action.requests[0].data.version = version;
  action.payload.version = version + 1;
};

const slice = createSlice({
  name: 'pendingActions',
  initialState: {
    actions: [],
    failedActions: [],
    // The files that a corrupt queue may name, kept so that it can be recovered.
    retainedFilePaths: [],
    upload: null,
  },
  reducers: {
    actionAdded(state, {payload: action}) {
      state.actions.push(action);
    },
    requestAccepted(state, {payload: id}) {
      const action = state.actions[findIndexById(state.actions, id)];
      action.sentRequestCount += 1;
      action.isAccepted = action.sentRequestCount === action.requests.length;
    },
    actionFailed(state, {payload: {id, error}}) {
      const [action] = state.actions.splice(
        findIndexById(state.actions, id),
        1,
      );
      state.failedActions.push({...action, error});
    },
    actionRetried(state, {payload: id}) {
      const index = findIndexById(state.failedActions, id);
      if (index >= 0) {
        const [action] = state.failedActions.splice(index, 1);
        if (willOverwrite(action)) {
          adoptServerVersion(action);
        }
        state.actions.push({...action, error: undefined});
      }
    },
    actionsRemoved(state, {payload: ids}) {
      state.actions = omitIds(state.actions, ids);
      state.failedActions = omitIds(state.failedActions, ids);
    },
    uploadProgressed(state, {payload: upload}) {
      state.upload = upload;
    },
  },
});

export const pendingActionsSlice = {
  ...slice,
  persistence: {
    version: 1,
    // A new version needs its migration here: the queue is never discarded.
    migrate: createMigrate({}),
    whitelist: ['actions', 'failedActions', 'retainedFilePaths'],
    isIrreplaceable: true,
    createRecoveryState: async ({fileStore}) => ({
      retainedFilePaths: await fileStore.listFiles(OUTBOX_DIRECTORY),
    }),
    // A new action is written at once. Only acceptances wait, and replaying
    // one after a crash is harmless.
    throttle: 500,
  },
};

export const {
  actionAdded,
  actionFailed,
  actionRetried,
  actionsRemoved,
  requestAccepted,
  uploadProgressed,
} = slice.actions;

const filterByOwner = (actions, employeeId) =>
  actions.filter(action => action.ownerId === employeeId);

/** Returns the signed-in employee's actions, unsent or accepted, in order. */
export const selectOwnActions = createSelector(
  [state => state.pendingActions.actions, selectEmployeeId],
  filterByOwner,
);

export const selectFailedActions = createSelector(
  [state => state.pendingActions.failedActions, selectEmployeeId],
  filterByOwner,
);

export const selectUnsentActions = createSelector([selectOwnActions], actions =>
  actions.filter(action => !action.isAccepted),
);

export const listPayloads = actions =>
  actions.flatMap(action => action.payload);

/** Returns the paths of the outbox files that `actions` upload. */
export const listFilePaths = actions =>
  actions
    .flatMap(action => action.requests)
    .flatMap(request => request.file?.path ?? []);

/** Returns the paths that the queue holds for every account on this phone. */
export const selectQueuedFilePaths = ({pendingActions}) => [
  ...listFilePaths([
    ...pendingActions.actions,
    ...pendingActions.failedActions,
  ]),
  ...pendingActions.retainedFilePaths,
];

/** Counts the unsent and failed actions of every account on this phone. */
export const selectDeviceUnsentCount = ({pendingActions}) =>
  pendingActions.actions.filter(action => !action.isAccepted).length +
  pendingActions.failedActions.length;

/** Returns the action's upload progress from 0 to 1, or null if it is not uploading. */
export const selectUploadProgress = ({pendingActions: {upload}}, actionId) =>
  upload?.actionId === actionId ? upload.fraction : null;

/**
 * Creates a selector of the actions to lay over server data: those of the
 * given types that the stored data may not reflect yet, in order. The data may
 * already reflect one, so an overlay must be idempotent.
 */
export const createActionsSelector = (...types) =>
  createSelector(
    [selectOwnActions],
    actions => actions.filter(action => types.includes(action.type)),
    {memoizeOptions: {resultEqualityCheck: shallowEqual}},
  );
