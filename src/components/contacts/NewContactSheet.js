import {FormSheet} from '~components';
import useContactForm from '~hooks/contacts/useContactForm';
import ContactFields from './ContactFields';

/** Adds a contact without leaving another form, and closes with it. */
const NewContactSheet = ({name}) => {
  const form = useContactForm({initialValues: {name}});

  return (
    <FormSheet title="New contact" form={form} successMessage="Contact saved">
      <ContactFields form={form} />
    </FormSheet>
  );
};

export default NewContactSheet;
