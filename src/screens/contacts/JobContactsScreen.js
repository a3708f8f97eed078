import Lock from 'lucide-react-native/icons/lock';
import {CallButton, Card, EmptyState, PagedList, Screen} from '~components';
import useContacts from '~hooks/contacts/useContacts';
import ContactRow from './components/ContactRow';

const renderContact = contact => (
  <ContactRow
    contact={contact}
    trailingControl={
      Boolean(contact.phone) && (
        <CallButton label={`Call ${contact.name}`} phone={contact.phone} />
      )
    }
  />
);

/** What a field user gets for a link to Contacts. The server lists only the contacts of their jobs. */
const JobContactsScreen = () => (
  <Screen title="Contacts" isScrollable={false}>
    <PagedList
      query={useContacts()}
      getSections={data => [{title: 'Clients of your jobs', data}]}
      renderItem={renderContact}
      header={
        <Card>
          <EmptyState
            isCompact
            icon={Lock}
            tone="warning"
            title="Access denied"
            message="The contact list is for the office. You can see the clients of your own jobs."
          />
        </Card>
      }
      empty={
        <EmptyState
          isCompact
          title="No clients yet"
          message="They appear here once you have a job."
        />
      }
    />
  </Screen>
);

export default JobContactsScreen;
