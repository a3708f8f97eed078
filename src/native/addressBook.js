import {Platform} from 'react-native';
import Contacts from 'react-native-contacts';
import {PERMISSIONS, check, request} from 'react-native-permissions';
import {createPermission} from './permission';

const getRequiredPermission = () =>
  Platform.OS === 'android'
    ? PERMISSIONS.ANDROID.READ_CONTACTS
    : PERMISSIONS.IOS.CONTACTS;

// The permission methods of react-native-contacts do not always settle.
const {getPermission, requestPermission} = createPermission({
  name: 'contacts',
  checkStatus: () => check(getRequiredPermission()),
  requestStatus: () => request(getRequiredPermission()),
});

const joinNonEmpty = (parts, separator) =>
  parts.filter(Boolean).join(separator);

const formatAddress = ({street, city, region, postCode} = {}) =>
  joinNonEmpty(
    [
      ...(street ?? '').split('\n'),
      city,
      joinNonEmpty([region, postCode], ' '),
    ],
    ', ',
  );

const toContact = record => {
  const companyName = record.company ?? '';
  const personName = joinNonEmpty(
    [record.givenName, record.middleName, record.familyName],
    ' ',
  );
  return {
    id: record.recordID,
    name: personName || companyName,
    companyName,
    phone: record.phoneNumbers[0]?.number ?? '',
    email: record.emailAddresses[0]?.email ?? '',
    address: formatAddress(record.postalAddresses[0]),
  };
};

const readContacts = async () => {
  // Reading without the permission crashes on Android.
  if ((await requestPermission()) === 'denied') {
    return {status: 'denied', contacts: []};
  }
  const records = await Contacts.getAllWithoutPhotos();
  const contacts = records.map(toContact).filter(contact => contact.name);
  return {status: 'granted', contacts};
};

export const addressBook = {getPermission, readContacts};
