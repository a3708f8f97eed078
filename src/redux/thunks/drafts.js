import {draftRemoved} from '../slices/draftsSlice';

/**
 * Removes the draft of `feed` and starts its write at once. A posted draft that stayed on
 * disk would return after a restart, and share its files with the queue.
 */
export const removeDraft =
  feed =>
  (dispatch, _getState, {persistence}) => {
    dispatch(draftRemoved(feed));
    persistence.flushSlices();
  };
