import {useNavigation} from '@react-navigation/native';
import QuoteRow from '~components/quotes/QuoteRow';
import useStartQuote from '~hooks/quotes/useStartQuote';
import usePagedQuery from '~hooks/usePagedQuery';
import {useListQuotesInfiniteQuery} from '~services/quoteService';
import ContactSection from './ContactSection';

const ContactQuotes = ({contact}) => {
  const navigation = useNavigation();
  const query = usePagedQuery(useListQuotesInfiniteQuery, {
    contactId: contact.id,
  });
  const [startQuote] = useStartQuote();

  return (
    <ContactSection
      contact={contact}
      title="Quotes"
      query={query}
      renderItem={quote => (
        <QuoteRow
          key={quote.id}
          quote={quote}
          title={quote.description || 'No items yet'}
          onPress={() =>
            navigation.navigate('QuoteDetail', {quoteId: quote.id})
          }
        />
      )}
      addRow={
        !contact.archivedAt && {
          label: 'New quote',
          onPress: () => startQuote(contact.id),
        }
      }
    />
  );
};

export default ContactQuotes;
