import {Avatar, Badge, ListRow} from '~components';
import {describeContact, getContactTypeLabel} from '~domain/contacts';
import UnsentBadge from './UnsentBadge';

const renderBadge = ({isUnsent, type}) => {
  if (isUnsent) {
    return <UnsentBadge />;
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
