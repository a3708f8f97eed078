import {FormScreen} from '~components';
import ContactFields from '~components/contacts/ContactFields';
import useContact from '~hooks/contacts/useContact';
import useContactForm from '~hooks/contacts/useContactForm';

const ContactFormScreen = ({navigation, route}) => {
  const {contactId, initialValues} = route.params ?? {};
  const query = useContact(contactId);
  const form = useContactForm({contact: query.data, initialValues});

  const openContact = ({id}) =>
    navigation.replace('ContactDetail', {contactId: id});

  return (
    <FormScreen
      title={contactId ? 'Edit contact' : 'New contact'}
      form={form}
      query={contactId && query}
      successMessage="Contact saved"
      onSaved={contactId ? undefined : openContact}>
      <ContactFields form={form} onOpenDuplicate={openContact} />
    </FormScreen>
  );
};

export default ContactFormScreen;
