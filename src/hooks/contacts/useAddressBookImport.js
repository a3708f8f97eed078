import {useNavigation} from '@react-navigation/native';
import uuid from 'react-native-uuid';
import {formatContactsCsv} from '~domain/contacts';
import useAction from '~hooks/useAction';
import {useDevice} from '~providers/DeviceProvider';
import {DOWNLOAD_DIRECTORY} from '~redux/thunks/files';

/**
 * Returns `importContacts(contacts)`. One contact goes to the form, which works
 * offline. Several go through the importer, which skips duplicates.
 */
const useAddressBookImport = () => {
  const navigation = useNavigation();
  const {fileStore} = useDevice();

  const [importContacts] = useAction(async contacts => {
    if (contacts.length === 1) {
      navigation.replace('ContactForm', {initialValues: contacts[0]});
      return;
    }
    const path = `${DOWNLOAD_DIRECTORY}/${uuid.v4()}.csv`;
    await fileStore.writeText(path, formatContactsCsv(contacts));
    navigation.replace('ContactImport', {
      file: {path, name: 'Address book', type: 'text/csv'},
    });
  });

  return importContacts;
};

export default useAddressBookImport;
