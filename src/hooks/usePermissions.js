import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useDevice} from '~providers/DeviceProvider';

/**
 * Returns the permission states by adapter name, read again when the user comes
 * back from Settings, and `requestPermission(adapterName)`.
 */
const usePermissions = adapterNames => {
  const device = useDevice();
  const [permissions, setPermissions] = useState({});

  const readPermissions = useCallback(async () => {
    try {
      const entries = await Promise.all(
        adapterNames.map(async name => [
          name,
          await device[name].getPermission(),
        ]),
      );
      setPermissions(Object.fromEntries(entries));
    } catch (error) {
      device.crashReporter.recordError(error);
    }
  }, [adapterNames, device]);

  useEffect(() => {
    readPermissions();
    const subscription = AppState.addEventListener('change', readPermissions);
    return () => subscription.remove();
  }, [readPermissions]);

  const requestPermission = async name => {
    const state = await device[name].requestPermission();
    setPermissions(current => ({...current, [name]: state}));
  };

  return {permissions, requestPermission};
};

export default usePermissions;
