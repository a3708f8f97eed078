import {draftRemoved} from '../slices/draftsSlice';

/**
 * Removes a draft and starts its write at once. A posted draft that stayed on
 * disk would return after a restart, and share its files with the queue.
 */
export const removeDraft =
  draftKey =>
  (dispatch, _getState, {persistence}) => {
    dispatch(draftRemoved(draftKey));
    persistence.flushSlices();
  };
