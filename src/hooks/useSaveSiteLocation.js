import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {isAccurate} from '~domain/geofence';
import {useDevice} from '~providers/DeviceProvider';
import {enqueueAction} from '~redux/thunks/queue';
import {createLocalError} from '~services/apiError';
import {buildSiteLocationAction} from '~services/jobService';
import {showToast} from '~utils/toast';

import useAction from './useAction';
import useConfirm from './useConfirm';

/** Saves the phone's position as the coordinates of `workOrder`. */
const useSaveSiteLocation = workOrder => {
  const dispatch = useDispatch();
  const {geolocation} = useDevice();
  const askConfirmation = useConfirm();
  const [isDenied, setIsDenied] = useState(false);

  const [saveSiteLocation, isSaving] = useAction(async () => {
    const isAtSite = await askConfirmation({
      title: 'Are you at the site now?',
      message:
        'Where you stand becomes the site’s location, for the map and for the crew’s “Start time?” prompt.',
      confirmLabel: 'Save location',
    });
    if (!isAtSite) {
      return;
    }
    const isGranted = (await geolocation.requestPermission()) === 'granted';
    setIsDenied(!isGranted);
    if (!isGranted) {
      return;
    }
    const position = await geolocation.getCurrentPosition().catch(() => null);
    if (!position || !isAccurate(position)) {
      throw createLocalError('position_unavailable');
    }
    await dispatch(enqueueAction(buildSiteLocationAction(workOrder, position)));
    showToast('Site location saved');
  });

  return {saveSiteLocation, isSaving, isDenied};
};

export default useSaveSiteLocation;
