import {Avatar, Badge, ListRow} from '~components';
import {describeContact, getContactTypeLabel} from '~domain/contacts';

const renderBadge = ({isPending, type}) => {
  if (isPending) {
    return <Badge label="Not synced" tone="warning" />;
  }
  return type !== 'client' && <Badge label={getContactTypeLabel(type)} />;
};

const ContactRow = ({contact, ...props}) => (
  <ListRow
    leading={<Avatar name={contact.name} />}
    title={contact.name}
    subtitle={describeContact(contact)}
    trailing={renderBadge(contact)}
    {...props}
  />
);

export default ContactRow;
