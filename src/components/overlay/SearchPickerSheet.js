import {View} from 'react-native';
import useSearch from '~hooks/useSearch';
import {createStyles} from '~theme';
import Button from '../common/Button';
import SearchField from '../common/SearchField';
import PagedList from '../list/PagedList';
import EmptyState from '../screen/EmptyState';
import BottomSheet from './BottomSheet';
import OptionRow from './OptionRow';

/** Picks one item of the query that the hook `useSearchQuery(search)` returns. */
const SearchPickerSheet = ({
  title,
  value,
  useSearchQuery,
  toOption = item => item,
  searchLabel,
  emptyState = {title: 'Nothing to choose from yet'},
  action,
  close,
}) => {
  const styles = useStyles();
  const [search, searchFieldProps] = useSearch();
  const query = useSearchQuery(search);

  const renderOption = item => {
    const option = {...toOption(item), item};
    return (
      <OptionRow
        option={option}
        isSelected={option.value === value}
        onSelect={close}
      />
    );
  };

  return (
    <BottomSheet
      title={title}
      isScrollable={false}
      isFullHeight
      footer={
        action && (
          <Button
            variant="secondary"
            {...action}
            onPress={() =>
              action.onPress({search: searchFieldProps.value.trim(), close})
            }
          />
        )
      }>
      <View style={styles.search}>
        <SearchField label={searchLabel} {...searchFieldProps} />
      </View>
      <PagedList
        query={query}
        search={search}
        keyExtractor={item => String(toOption(item).value)}
        renderItem={renderOption}
        empty={<EmptyState isCompact {...emptyState} />}
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
};

const useStyles = createStyles(({spacing}) => ({
  search: {paddingHorizontal: spacing.xl, paddingBottom: spacing.md},
  list: {paddingTop: 0, paddingHorizontal: spacing.xl},
}));

export default SearchPickerSheet;
