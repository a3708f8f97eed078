import {joinDetails, matchesSearch} from '~utils/textFormat';
import Group from '../list/Group';
import BottomSheet from './BottomSheet';
import OptionRow from './OptionRow';
import SearchPickerSheet from './SearchPickerSheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

/** Picks one of `options`; a long, empty or remote list gets a search field. */
const PickerSheet = ({options = [], ...props}) => {
  const {title, value, close} = props;

  if (options.length === 0 || options.length > MAX_OPTIONS_WITHOUT_SEARCH) {
    const filterOptions = search => ({
      data: options.filter(option =>
        matchesSearch(joinDetails(option.label, option.subtitle), search),
      ),
    });
    return <SearchPickerSheet useSearchQuery={filterOptions} {...props} />;
  }

  return (
    <BottomSheet title={title}>
      <Group role="radiogroup" aria-label={title}>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onSelect={close}
          />
        ))}
      </Group>
    </BottomSheet>
  );
};

export default PickerSheet;
