import Archive from 'lucide-react-native/icons/archive';
import BookUser from 'lucide-react-native/icons/book-user';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {
  EmptyState,
  FilterChips,
  Group,
  HeaderButton,
  HeaderMenu,
  ListRow,
  Screen,
  SearchField,
} from '~components';
import useContacts from '~hooks/contacts/useContacts';
import useSearch from '~hooks/useSearch';
import useShareDownload from '~hooks/useShareDownload';
import {CONTACT_EXPORT} from '~services/contactService';
import {formatCount} from '~utils/numberFormat';
import ContactList from './components/ContactList';

const TYPE_FILTERS = [
  {value: undefined, label: 'All'},
  {value: 'client', label: 'Clients'},
  {value: 'supplier', label: 'Suppliers'},
  {value: 'other', label: 'Other'},
];

const formatSubtitle = (count, isFiltered) => {
  if (count === undefined) {
    return ' ';
  }
  return isFiltered
    ? formatCount(count, 'match', 'matches')
    : formatCount(count, 'contact');
};

const ContactsScreen = ({navigation}) => {
  const [search, searchFieldProps] = useSearch();
  const [type, setType] = useState();
  const query = useContacts({search, type});
  const [shareFile] = useShareDownload();

  const isFiltered = Boolean(search || type);
  const hasNoContacts = query.totalCount === 0 && !isFiltered;
  const addContact = () =>
    navigation.navigate('ContactForm', {initialValues: {type}});
  const importActions = [
    {
      label: 'Import from address book',
      icon: BookUser,
      onPress: () => navigation.navigate('AddressBook'),
    },
    {
      label: 'Import a CSV file',
      icon: FileUp,
      onPress: () => navigation.navigate('ContactImport'),
    },
  ];
  const menuActions = [
    ...importActions,
    {
      label: 'Export as CSV',
      icon: Share,
      onPress: () => shareFile(CONTACT_EXPORT),
    },
    {
      label: 'Archived contacts',
      icon: Archive,
      onPress: () => navigation.navigate('ArchivedContacts'),
    },
  ];

  return (
    <Screen
      title="Contacts"
      subtitle={formatSubtitle(query.totalCount, isFiltered)}
      actions={
        <>
          <HeaderMenu title="Contacts" actions={menuActions} />
          <HeaderButton
            isMain
            icon={Plus}
            label="Add contact"
            shortLabel="Add"
            onPress={addContact}
          />
        </>
      }
      headerContent={
        <SearchField
          label="Search contacts"
          placeholder="Name, company, phone or email"
          {...searchFieldProps}
        />
      }
      isScrollable={false}>
      <ContactList
        query={query}
        search={search}
        header={
          !hasNoContacts && (
            <FilterChips
              label="Type"
              options={TYPE_FILTERS}
              value={type}
              onChange={setType}
            />
          )
        }
        empty={
          <EmptyState
            icon={Users}
            title={type ? 'No contacts of this type' : 'No contacts yet'}
            message={
              !type &&
              'Add your first client, or bring along the list that you already have.'
            }
            action={{label: 'Add a contact', onPress: addContact}}
          />
        }
        footer={
          hasNoContacts && (
            <Group>
              {importActions.map(({label, icon, onPress}) => (
                <ListRow
                  key={label}
                  icon={icon}
                  title={label}
                  hasChevron
                  onPress={onPress}
                />
              ))}
            </Group>
          )
        }
      />
    </Screen>
  );
};

export default ContactsScreen;
