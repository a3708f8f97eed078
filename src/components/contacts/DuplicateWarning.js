import {useWatch} from 'react-hook-form';
import {Banner} from '~components';
import {describeContact} from '~domain/contacts';
import {MAX_NAME_LENGTH} from '~domain/limits';
import useDebouncedValue from '~hooks/useDebouncedValue';
import {useListDuplicateContactsQuery} from '~services/contactService';

const useTypedValue = (control, name) =>
  useDebouncedValue(useWatch({control, name}).trim().slice(0, MAX_NAME_LENGTH));

const describeDuplicate = contact => {
  const detail = contact.archivedAt ? 'archived' : describeContact(contact);
  return `You may already have this contact: ${contact.name}${
    detail ? ` (${detail})` : ''
  }`;
};

/** Names the contacts with the name, phone number or email that the form holds. It never blocks saving. */
const DuplicateWarning = ({control, contactId, onOpen}) => {
  const name = useTypedValue(control, 'name');
  const phone = useTypedValue(control, 'phone');
  const email = useTypedValue(control, 'email');
  const isEmpty = !name && !phone && !email;
  const {data, error} = useListDuplicateContactsQuery(
    {name, phone, email, excludeId: contactId},
    {skip: isEmpty},
  );

  if (isEmpty || error || !data) {
    return null;
  }
  return data.items.map(contact => (
    <Banner
      key={contact.id}
      tone="warning"
      message={describeDuplicate(contact)}
      onPress={onOpen && (() => onOpen(contact))}
    />
  ));
};

export default DuplicateWarning;
