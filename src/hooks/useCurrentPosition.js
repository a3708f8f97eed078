import {useState} from 'react';
import {isAccurate} from '~domain/geofence';
import {useDevice} from '~providers/DeviceProvider';
import {createLocalError} from '~services/apiError';

/**
 * `findPosition()` resolves with a fix that is fine enough to mark a site, or
 * with null once permission `isDenied`. It rejects with `position_unavailable`.
 */
const useCurrentPosition = () => {
  const {geolocation} = useDevice();
  const [isDenied, setIsDenied] = useState(false);

  const findPosition = async () => {
    const isGranted = (await geolocation.requestPermission()) === 'granted';
    setIsDenied(!isGranted);
    if (!isGranted) {
      return null;
    }
    const position = await geolocation.getCurrentPosition().catch(() => null);
    if (!position || !isAccurate(position)) {
      throw createLocalError('position_unavailable');
    }
    return position;
  };

  return {findPosition, isDenied};
};

export default useCurrentPosition;
