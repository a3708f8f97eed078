import {useNavigation} from '@react-navigation/native';
import {PagedList} from '~components';
import useSelectedDetail from '~hooks/useSelectedDetail';
import ContactRow from './ContactRow';

/** A PagedList of contacts that open their detail. */
const ContactList = props => {
  const navigation = useNavigation();
  const selected = useSelectedDetail();

  return (
    <PagedList
      renderItem={contact => (
        <ContactRow
          contact={contact}
          isSelected={contact.id === selected?.contactId}
          onPress={() =>
            navigation.navigate('ContactDetail', {contactId: contact.id})
          }
        />
      )}
      {...props}
    />
  );
};

export default ContactList;
