import isEqual from 'lodash-es/isEqual';
import {useEffect, useEffectEvent, useLayoutEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import useMe from '~hooks/useMe';
import useSaveForm from '~hooks/useSaveForm';
import {useDevice} from '~providers/DeviceProvider';
import {draftRemoved, draftSaved, selectDraft} from '~redux/slices/draftsSlice';
import {removeDraft} from '~redux/thunks/drafts';
import {enqueueAction} from '~redux/thunks/queue';
import {buildPostUpdateAction} from '~services/updateService';

const EMPTY_VALUES = {text: '', photos: []};

/**
 * Returns the `form` of a new update in `feed`, and `discardDraft`. Each change
 * is stored as a draft, since Android often ends the app while the camera is open.
 */
const useUpdateForm = feed => {
  const dispatch = useDispatch();
  const {fileStore} = useDevice();
  const author = useMe();
  const draftValues =
    useSelector(state => selectDraft(state, feed))?.values ?? EMPTY_VALUES;

  const form = useSaveForm({
    toFormValues: () => EMPTY_VALUES,
    onSave: async ({text, photos}, {id}) => {
      const {projectId, workOrderId, subject} = feed;
      const action = buildPostUpdateAction(
        {id, projectId, workOrderId, text},
        {photos, author, subject},
      );
      await dispatch(enqueueAction(action));
      dispatch(removeDraft(feed));
    },
  });
  const {getValues, reset, watch} = form;

  // The form follows the draft, which the same composer in another tab can post.
  useLayoutEffect(() => {
    if (!isEqual(getValues(), draftValues)) {
      reset(draftValues, {keepDefaultValues: draftValues !== EMPTY_VALUES});
    }
  }, [draftValues, getValues, reset]);

  const storeDraft = useEffectEvent(values =>
    dispatch(
      isEqual(values, EMPTY_VALUES)
        ? draftRemoved(feed)
        : draftSaved({feed, values}),
    ),
  );
  useEffect(() => {
    const subscription = watch((values, {type}) => {
      if (type === 'change') {
        storeDraft({...values});
      }
    });
    return subscription.unsubscribe;
  }, [watch]);

  const discardDraft = () => {
    dispatch(removeDraft(feed));
    Promise.allSettled(
      draftValues.photos.map(({file}) => fileStore.remove(file.path)),
    );
  };

  return {form, discardDraft};
};

export default useUpdateForm;
