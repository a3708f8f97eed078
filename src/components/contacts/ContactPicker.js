import {useWatch} from 'react-hook-form';
import {SelectField} from '~components';
import useContact from '~hooks/contacts/useContact';
import useContactPickerProps from './useContactPickerProps';

/** A form field whose value is a contact's id. It takes SelectField's props. */
const ContactPicker = ({name = 'contactId', label = 'Client', ...props}) => {
  const picker = useContactPickerProps();
  const contact = useContact(useWatch({name}) || undefined).data;

  return (
    <SelectField
      name={name}
      label={label}
      picker={picker}
      selectedLabel={contact?.name}
      {...props}
    />
  );
};

export default ContactPicker;
