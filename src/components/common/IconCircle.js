import {View} from 'react-native';
import {createStyles, sizes, useTheme} from '~theme';
import Icon from './Icon';

const IconCircle = ({icon, tone = 'info', size = sizes.touchTarget}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const backgroundColor = colors[`${tone}Fill`];

  return (
    <View style={[styles.circle, {width: size, height: size, backgroundColor}]}>
      <Icon icon={icon} color={tone} size={Math.round(size * 0.45)} />
    </View>
  );
};

const useStyles = createStyles(({radii}) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));

export default IconCircle;
