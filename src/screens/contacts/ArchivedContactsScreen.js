import Archive from 'lucide-react-native/icons/archive';
import {EmptyState, Screen, SearchField} from '~components';
import useContacts from '~hooks/contacts/useContacts';
import useSearch from '~hooks/useSearch';
import ContactList from './components/ContactList';

const ArchivedContactsScreen = () => {
  const [search, searchFieldProps] = useSearch();
  const query = useContacts({search, archived: true});

  return (
    <Screen
      title="Archived contacts"
      headerContent={
        <SearchField label="Search the archive" {...searchFieldProps} />
      }
      isScrollable={false}>
      <ContactList
        query={query}
        search={search}
        empty={
          <EmptyState
            icon={Archive}
            tone="neutral"
            title="Nothing archived"
            message="A deleted contact comes here when their quotes, jobs or signatures must be kept."
          />
        }
      />
    </Screen>
  );
};

export default ArchivedContactsScreen;
