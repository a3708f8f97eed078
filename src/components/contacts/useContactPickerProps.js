import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import {describeContact} from '~domain/contacts';
import useContacts from '~hooks/contacts/useContacts';
import useOverlay from '~hooks/useOverlay';
import NewContactSheet from './NewContactSheet';

const useSearchQuery = search => useContacts({search});

const toOption = contact => ({
  value: contact.id,
  label: contact.name,
  subtitle: describeContact(contact),
  item: contact,
});

/** Returns usePicker's props for choosing a contact, or adding one. The option's `item` is the contact. */
const useContactPickerProps = () => {
  const openOverlay = useOverlay();

  const addContact = async ({search, close}) => {
    const contact = await openOverlay(NewContactSheet, {name: search});
    if (contact) {
      close(toOption(contact));
    }
  };

  return {
    useSearchQuery,
    toOption,
    searchLabel: 'Search contacts',
    emptyState: {
      icon: Users,
      title: 'No contacts yet',
      message: 'Add the first one below.',
    },
    action: {label: 'New contact', icon: Plus, onPress: addContact},
  };
};

export default useContactPickerProps;
