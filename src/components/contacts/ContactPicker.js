import {useWatch} from 'react-hook-form';
import {SelectField} from '~components';
import useContact from '~hooks/contacts/useContact';
import useContactPickerProps from './useContactPickerProps';

/** The form's `contactId`. It takes SelectField's props. */
const ContactPicker = props => {
  const picker = useContactPickerProps();
  const contact = useContact(useWatch({name: 'contactId'}) || undefined).data;

  return (
    <SelectField
      name="contactId"
      label="Client"
      picker={picker}
      selectedLabel={contact?.name}
      {...props}
    />
  );
};

export default ContactPicker;
