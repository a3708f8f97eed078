import History from 'lucide-react-native/icons/history';
import {useWatch} from 'react-hook-form';
import {Group, Icon, ListRow} from '~components';
import {MAX_NAME_LENGTH} from '~domain/limits';
import useDebouncedValue from '~hooks/useDebouncedValue';
import useFormat from '~hooks/useFormat';
import {useListQuoteSuggestionsQuery} from '~services/quoteService';
import {convertRateToPercent} from '~utils/decimal';

const MAX_SUGGESTION_COUNT = 3;

/** Offers matching items of earlier quotes at their last price, until the line has a price. */
const LineSuggestions = ({form}) => {
  const {formatMoney} = useFormat();
  const [description, unitPrice] = useWatch({
    control: form.control,
    name: ['description', 'unitPrice'],
  });
  const search = useDebouncedValue(
    description.trim().slice(0, MAX_NAME_LENGTH),
  );
  const isHidden = !search || Number(unitPrice) !== 0;
  const {data, error} = useListQuoteSuggestionsQuery(search, {skip: isHidden});

  const applySuggestion = suggestion => {
    const options = {shouldDirty: true, shouldValidate: true};
    form.setValue('description', suggestion.description, options);
    form.setValue('unitPrice', suggestion.unitPrice, options);
    form.setValue(
      'taxPercent',
      convertRateToPercent(suggestion.taxRate),
      options,
    );
  };

  if (isHidden || error || !data?.items.length) {
    return null;
  }
  return (
    <Group aria-label="From earlier quotes">
      {data.items.slice(0, MAX_SUGGESTION_COUNT).map(suggestion => (
        <ListRow
          key={suggestion.description}
          leading={<Icon icon={History} size={18} />}
          title={suggestion.description}
          titleLines={1}
          subtitle={`Last quoted at ${formatMoney(suggestion.unitPrice)}`}
          onPress={() => applySuggestion(suggestion)}
        />
      ))}
    </Group>
  );
};

export default LineSuggestions;
