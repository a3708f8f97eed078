import {useDispatch} from 'react-redux';
import useAction from '~hooks/useAction';
import useConfirm from '~hooks/useConfirm';
import useCurrentPosition from '~hooks/useCurrentPosition';
import {enqueueAction} from '~redux/thunks/queue';
import {buildSiteLocationAction} from '~services/jobService';
import {showToast} from '~utils/toast';

/** Saves the phone's position as the coordinates of `workOrder`. */
const useSaveSiteLocation = workOrder => {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const {findPosition, isDenied} = useCurrentPosition();

  const [saveSiteLocation, isSaving] = useAction(async () => {
    const isAtSite = await askConfirmation({
      title: 'Are you at the site now?',
      message:
        'Where you stand becomes the site’s location, for the map and for the crew’s “Start time?” prompt.',
      confirmLabel: 'Save location',
    });
    const position = isAtSite && (await findPosition());
    if (!position) {
      return;
    }
    await dispatch(enqueueAction(buildSiteLocationAction(workOrder, position)));
    showToast('Site location saved');
  });

  return {saveSiteLocation, isSaving, isDenied};
};

export default useSaveSiteLocation;
