import {ListRow} from '~components';
import useRequirements from '~hooks/contacts/useRequirements';
import useStartQuote from '~hooks/quotes/useStartQuote';
import useOverlay from '~hooks/useOverlay';
import {formatNumber} from '~utils/numberFormat';
import ContactSection from './ContactSection';
import RequirementSheet from './RequirementSheet';
import UnsentBadge from './UnsentBadge';

const ContactRequirements = ({contact}) => {
  const openOverlay = useOverlay();
  const query = useRequirements(contact.id);
  const [startQuote] = useStartQuote();
  const openSheet = requirement =>
    openOverlay(RequirementSheet, {contactId: contact.id, requirement});
  const canQuote = query.items.length > 0 && !contact.archivedAt;

  return (
    <ContactSection
      contact={contact}
      title="Requirements"
      action={
        canQuote && {
          label: 'Start a quote',
          onPress: () => startQuote(contact.id, query.items),
        }
      }
      query={query}
      renderItem={requirement => (
        <ListRow
          key={requirement.id}
          title={requirement.description}
          subtitle={requirement.notes}
          subtitleLines={2}
          value={`× ${formatNumber(requirement.quantity)}`}
          trailing={requirement.isUnsent && <UnsentBadge />}
          onPress={() => openSheet(requirement)}
        />
      )}
      addRow={
        !contact.archivedAt && {
          label: 'Add requirement',
          onPress: () => openSheet(),
        }
      }
    />
  );
};

export default ContactRequirements;
