import {createStyles} from '~theme';
import Card from './Card';
import Text from './Text';

/** A labelled figure, for a Row of equal tiles. */
const StatTile = ({label, value}) => {
  const styles = useStyles();

  return (
    <Card accessible gap="none" style={styles.tile}>
      <Text variant="caption">{label}</Text>
      <Text variant="heading">{value}</Text>
    </Card>
  );
};

const useStyles = createStyles(({spacing}) => ({
  // A tile grows past its share rather than cut a long figure.
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
}));

export default StatTile;
