import {View} from 'react-native';
import {createStyles} from '~theme';

/** Draws row `index` of `count` as its slice of one card, so that the card can be virtualized. */
const GroupItem = ({index, count, children}) => {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.first,
        index === count - 1 && styles.last,
      ]}>
      {children}
    </View>
  );
};

const useStyles = createStyles(({colors, radii}) => ({
  item: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));

export default GroupItem;
