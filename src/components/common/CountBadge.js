import {View} from 'react-native';
import {createStyles} from '~theme';
import Text from './Text';

const MAX_COUNT = 99;

/** A count over the top right corner of its parent, whose label must state it. */
const CountBadge = ({count, style}) => {
  const styles = useStyles();

  if (!count) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="badge" color="onAccent" maxFontSizeMultiplier={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
};

const useStyles = createStyles(({colors, radii}) => ({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));

export default CountBadge;
