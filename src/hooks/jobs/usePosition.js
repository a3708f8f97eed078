import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useSelector} from 'react-redux';
import {useDevice} from '~providers/DeviceProvider';
import {selectIsSignedIn} from '~redux/slices/sessionSlice';

const useIsInForeground = () => {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
};

/**
 * Follows the phone's position while the screen is in view. Returns null with
 * no fix or no permission, which it asks for only with `mayRequestPermission`.
 */
const usePosition = ({isEnabled, mayRequestPermission}) => {
  const {crashReporter, geolocation} = useDevice();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  // After a 401, the screen stays focused below Sign-in.
  const isSignedIn = useSelector(selectIsSignedIn);
  const [position, setPosition] = useState(null);
  const isWatching = isEnabled && isFocused && isInForeground && isSignedIn;

  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    let isCurrent = true;
    let stopWatching;
    const startWatching = async () => {
      let permission = await geolocation.getPermission();
      if (permission === 'undetermined' && mayRequestPermission) {
        permission = await geolocation.requestPermission();
      }
      if (isCurrent && permission === 'granted') {
        stopWatching = geolocation.watchPosition(setPosition);
      }
    };
    startWatching().catch(crashReporter.recordError);
    return () => {
      isCurrent = false;
      stopWatching?.();
      setPosition(null);
    };
  }, [crashReporter, geolocation, isWatching, mayRequestPermission]);

  return position;
};

export default usePosition;
