import xor from 'lodash-es/xor';
import BookUser from 'lucide-react-native/icons/book-user';
import {useState} from 'react';
import {
  Avatar,
  Button,
  CheckboxRow,
  EmptyState,
  PagedList,
  Screen,
  SearchField,
} from '~components';
import {describeContact, matchesContact} from '~domain/contacts';
import useAddressBook from '~hooks/contacts/useAddressBook';
import useAddressBookImport from '~hooks/contacts/useAddressBookImport';
import {useDevice} from '~providers/DeviceProvider';
import {formatNumber} from '~utils/numberFormat';

const AddressBookScreen = ({navigation}) => {
  const {systemBrowser} = useDevice();
  const addressBook = useAddressBook();
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState([]);

  const importContacts = useAddressBookImport();
  const reviewSelection = () =>
    importContacts(addressBook.data.filter(({id}) => selectedIds.includes(id)));

  if (addressBook.isDenied) {
    return (
      <Screen title="Address book">
        <EmptyState
          icon={BookUser}
          tone="warning"
          title="Allow access to your contacts"
          message="Crewsquare needs it to list them here. Only those that you pick are uploaded."
          action={{
            label: 'Open Settings',
            onPress: () => systemBrowser.openSettings(),
          }}
        />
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
              label: 'Add a contact',
              onPress: () => navigation.replace('ContactForm'),
            }}
          />
        }
      />
    </Screen>
  );
};

export default AddressBookScreen;
