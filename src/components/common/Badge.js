import {View} from 'react-native';
import {createStyles, useTheme} from '~theme';
import Icon from './Icon';
import Text from './Text';

const Badge = ({label, tone = 'neutral', icon, style}) => {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[`${tone}Fill`];

  return (
    <View style={[styles.badge, {backgroundColor}, style]}>
      {icon && <Icon icon={icon} color={tone} size={13} />}
      <Text
        variant="badge"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
};

const useStyles = createStyles(({radii, spacing}) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
}));

export default Badge;
