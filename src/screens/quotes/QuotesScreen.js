import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {
  EmptyState,
  FilterChips,
  HeaderButton,
  PagedList,
  Screen,
  SearchField,
} from '~components';
import useContactPickerProps from '~components/contacts/useContactPickerProps';
import QuoteRow from '~components/quotes/QuoteRow';
import {QUOTE_STATUSES} from '~domain/quotes';
import useStartQuote from '~hooks/quotes/useStartQuote';
import usePagedQuery from '~hooks/usePagedQuery';
import usePicker from '~hooks/usePicker';
import useSearch from '~hooks/useSearch';
import useSelectedDetail from '~hooks/useSelectedDetail';
import {useListQuotesInfiniteQuery} from '~services/quoteService';

const STATUS_FILTERS = [
  {value: undefined, label: 'All'},
  ...Object.entries(QUOTE_STATUSES).map(([value, {label}]) => ({value, label})),
];

const QuotesScreen = ({navigation}) => {
  const [search, searchFieldProps] = useSearch();
  const [status, setStatus] = useState();
  const query = usePagedQuery(useListQuotesInfiniteQuery, {search, status});
  const selected = useSelectedDetail();
  const openPicker = usePicker();
  const contactPickerProps = useContactPickerProps();
  const [startQuote] = useStartQuote();

  const addQuote = async () => {
    const option = await openPicker({
      title: 'Who is the quote for?',
      ...contactPickerProps,
    });
    if (option) {
      await startQuote(option.value);
    }
  };

  return (
    <Screen
      title="Quotes"
      actions={
        <HeaderButton
          isMain
          icon={Plus}
          label="New quote"
          shortLabel="New"
          onPress={addQuote}
        />
      }
      headerContent={
        <SearchField
          label="Search quotes"
          placeholder="Client or number"
          {...searchFieldProps}
        />
      }
      isScrollable={false}>
      <PagedList
        query={query}
        search={search}
        header={
          <FilterChips
            label="Status"
            options={STATUS_FILTERS}
            value={status}
            onChange={setStatus}
          />
        }
        empty={
          <EmptyState
            icon={FileText}
            title={status ? `No ${status} quotes` : 'No quotes yet'}
            message="Price the work, send it as a PDF, and turn a yes into a project."
            action={{label: 'Write a quote', onPress: addQuote}}
          />
        }
        renderItem={quote => (
          <QuoteRow
            quote={quote}
            title={quote.contactName}
            isSelected={quote.id === selected?.quoteId}
            onPress={() =>
              navigation.navigate('QuoteDetail', {quoteId: quote.id})
            }
          />
        )}
      />
    </Screen>
  );
};

export default QuotesScreen;
