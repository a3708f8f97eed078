import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useDispatch} from 'react-redux';
import {ArchivedBanner, HeaderButton, HeaderMenu, Screen} from '~components';
import useContact from '~hooks/contacts/useContact';
import useContactActions from '~hooks/contacts/useContactActions';
import useRole from '~hooks/useRole';
import {api} from '~services/api';
import ContactCard from './components/ContactCard';
import ContactProjects from './components/ContactProjects';
import ContactQuotes from './components/ContactQuotes';
import ContactRequirements from './components/ContactRequirements';

const SECTION_TOPICS = ['requirements', 'quotes', 'projects'];

const ContactDetailScreen = ({navigation, route}) => {
  const {contactId} = route.params;
  const dispatch = useDispatch();
  const query = useContact(contactId);
  const {isAdmin} = useRole();
  const {deleteContact, restoreContact} = useContactActions();

  const refreshAll = () => {
    dispatch(api.util.invalidateTags(SECTION_TOPICS));
    return query.refetch();
  };

  const renderActions = contact => (
    <>
      <HeaderButton
        icon={Pencil}
        label="Edit contact"
        onPress={() => navigation.navigate('ContactForm', {contactId})}
      />
      <HeaderMenu
        title={contact.name}
        actions={[
          isAdmin &&
            !contact.archivedAt && {
              label: 'Delete or archive',
              icon: Trash,
              isDestructive: true,
              onPress: () => deleteContact(contact),
            },
        ]}
      />
    </>
  );

  return (
    <Screen
      title="Contact"
      query={query}
      actions={renderActions}
      onRefresh={refreshAll}>
      {contact => (
        <>
          {Boolean(contact.archivedAt) && (
            <ArchivedBanner
              noun="contact"
              onRestore={isAdmin && (() => restoreContact(contact))}
            />
          )}
          <ContactCard contact={contact} />
          <ContactRequirements contact={contact} />
          <ContactQuotes contact={contact} />
          <ContactProjects contact={contact} />
        </>
      )}
    </Screen>
  );
};

export default ContactDetailScreen;
