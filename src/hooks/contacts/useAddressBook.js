import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {sortContacts} from '~domain/contacts';
import {useDevice} from '~providers/DeviceProvider';

/** The phone's contacts as a query, with `isDenied`. They are read again when the user returns from Settings. */
const useAddressBook = () => {
  const {addressBook, crashReporter} = useDevice();
  const [result, setResult] = useState({});

  const readContacts = useCallback(async () => {
    try {
      const {status, contacts} = await addressBook.readContacts();
      setResult({data: sortContacts(contacts), isDenied: status === 'denied'});
    } catch (error) {
      crashReporter.recordError(error);
      setResult({error});
    }
  }, [addressBook, crashReporter]);

  useEffect(() => {
    readContacts();
    // Android's permission dialog also changes the app state, so reading without permission would ask in a loop.
    const subscription = AppState.addEventListener('change', async state => {
      if (
        state === 'active' &&
        (await addressBook.getPermission()) === 'granted'
      ) {
        readContacts();
      }
    });
    return () => subscription.remove();
  }, [addressBook, readContacts]);

  return {...result, refetch: readContacts};
};

export default useAddressBook;
