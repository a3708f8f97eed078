import xor from 'lodash-es/xor';
import BookUser from 'lucide-react-native/icons/book-user';
import {useState} from 'react';
import {
  Avatar,
  Button,
  CheckboxRow,
  EmptyState,
  PagedList,
  PermissionBanner,
  Screen,
  SearchField,
} from '~components';
import {describeContact, matchesContact} from '~domain/contacts';
import useAddressBook from '~hooks/contacts/useAddressBook';
import useAddressBookImport from '~hooks/contacts/useAddressBookImport';
import {formatNumber} from '~utils/numberFormat';

const AddressBookScreen = ({navigation}) => {
  const addressBook = useAddressBook();
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState([]);

  const importContacts = useAddressBookImport();
  const reviewSelection = () =>
    importContacts(addressBook.data.filter(({id}) => selectedIds.includes(id)));

  if (addressBook.isDenied) {
    return (
      <Screen title="Address book">
        <PermissionBanner message="Crewsquare isn’t allowed to read your contacts. Allow it in Settings to pick from them. Only those that you pick are uploaded." />
      </Screen>
    );
  }
  return (
    <Screen
      title="Address book"
      subtitle="Choose who to add"
      headerContent={
        <SearchField
          label="Search the address book"
          value={search}
          onChange={setSearch}
        />
      }
      footer={
        <Button
          label={
            selectedIds.length > 0
              ? `Continue with ${formatNumber(selectedIds.length)}`
              : 'Continue'
          }
          disabled={selectedIds.length === 0}
          onPress={reviewSelection}
        />
      }
      isScrollable={false}>
      <PagedList
        query={{
          ...addressBook,
          items: addressBook.data?.filter(contact =>
            matchesContact(contact, search),
          ),
        }}
        search={search}
        renderItem={contact => (
          <CheckboxRow
            leading={<Avatar name={contact.name} />}
            title={contact.name}
            subtitle={describeContact(contact)}
            isChecked={selectedIds.includes(contact.id)}
            onChange={() => setSelectedIds(ids => xor(ids, [contact.id]))}
          />
        )}
        empty={
          <EmptyState
            icon={BookUser}
            title="Your address book is empty"
            action={{
              label: 'Add a contact by hand',
              onPress: () => navigation.replace('ContactForm'),
            }}
          />
        }
      />
    </Screen>
  );
};

export default AddressBookScreen;
