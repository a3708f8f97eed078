import {ScrollView} from 'react-native';
import {createStyles} from '~theme';
import {formatNumber} from '~utils/numberFormat';
import Chip from './Chip';

/** One choice of `options` ({value, label, count?}), scrolling to the screen's edges. */
const FilterChips = ({label = 'Filter', options, value, onChange}) => {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={
            option.count
              ? `${option.label} ${formatNumber(option.count)}`
              : option.label
          }
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
};

const useStyles = createStyles(({spacing}) => ({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
}));

export default FilterChips;
