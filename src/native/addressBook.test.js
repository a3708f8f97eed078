import Contacts from 'react-native-contacts';
import {request} from 'react-native-permissions';
import {addressBook} from './addressBook';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('./keyValueStore');
jest.mock('react-native-contacts', () => ({getAllWithoutPhotos: jest.fn()}));

const readRecord = async fields => {
  Contacts.getAllWithoutPhotos.mockResolvedValue([
    {
      recordID: '7',
      givenName: null,
      company: null,
      phoneNumbers: [],
      emailAddresses: [],
      postalAddresses: [],
      ...fields,
    },
  ]);
  return (await addressBook.readContacts()).contacts;
};

beforeEach(() => {
  Contacts.getAllWithoutPhotos.mockReset();
  request.mockResolvedValue('granted');
});

test('maps a record with its first phone, email and address', async () => {
  const contacts = await readRecord({
    givenName: 'Dana',
    familyName: 'Reyes',
    company: 'Ridgeway Renovations',
    phoneNumbers: [{number: '555-0100'}, {number: '555-0101'}],
    emailAddresses: [{email: 'dana@example.com'}],
    postalAddresses: [
      {
        street: 'Unit 4\n12 Elm St',
        city: 'Denver',
        region: 'CO',
        postCode: '80202',
      },
    ],
  });

  expect(contacts).toEqual([
    {
      id: '7',
      name: 'Dana Reyes',
      companyName: 'Ridgeway Renovations',
      phone: '555-0100',
      email: 'dana@example.com',
      address: 'Unit 4, 12 Elm St, Denver, CO 80202',
    },
  ]);
});

test('names a company record after the company', async () => {
  expect(await readRecord({company: 'Acme'})).toEqual([
    {
      id: '7',
      name: 'Acme',
      companyName: 'Acme',
      phone: '',
      email: '',
      address: '',
    },
  ]);
});

test('omits a record with no name', async () => {
  expect(await readRecord({})).toEqual([]);
});

test('reads contacts with limited access', async () => {
  request.mockResolvedValue('limited');
  expect(await readRecord({givenName: 'Dana'})).toHaveLength(1);
});

test('does not read without the permission', async () => {
  request.mockResolvedValue('blocked');

  expect(await addressBook.readContacts()).toEqual({
    status: 'denied',
    contacts: [],
  });
  expect(Contacts.getAllWithoutPhotos).not.toHaveBeenCalled();
});

test('rejects when the read fails', async () => {
  Contacts.getAllWithoutPhotos.mockRejectedValue(new Error('fetch failed'));
  await expect(addressBook.readContacts()).rejects.toThrow('fetch failed');
});
