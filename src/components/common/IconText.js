import {View} from 'react-native';
import {createStyles} from '~theme';
import {scaleLineLimit} from '~utils/largeText';
import Icon from './Icon';
import Text from './Text';

/** A caption with a small leading icon, such as an address. */
const IconText = ({icon, color = 'textSecondary', ...textProps}) => {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <Icon icon={icon} color={color} size={15} />
      <Text
        variant="caption"
        color={color}
        numberOfLines={scaleLineLimit(1)}
        style={styles.text}
        {...textProps}
      />
    </View>
  );
};

const useStyles = createStyles(() => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  text: {flex: 1},
}));

export default IconText;
