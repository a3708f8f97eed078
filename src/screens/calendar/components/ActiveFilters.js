import X from 'lucide-react-native/icons/x';
import {Chip, Row} from '~components';
import {createStyles} from '~theme';

/** A chip for each filter in force, which removes it. */
const ActiveFilters = ({filter, onChange}) => {
  const styles = useStyles();
  const entries = Object.entries(filter).filter(([, option]) => option);

  return (
    entries.length > 0 && (
      <Row wrap style={styles.filters}>
        {entries.map(([name, {label}]) => (
          <Chip
            key={name}
            isSelected
            icon={X}
            label={label}
            aria-label={`Remove filter ${label}`}
            onPress={() => onChange({...filter, [name]: undefined})}
          />
        ))}
      </Row>
    )
  );
};

const useStyles = createStyles(({spacing}) => ({
  filters: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
}));

export default ActiveFilters;
