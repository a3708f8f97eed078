import {View} from 'react-native';
import {createStyles} from '~theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const Chip = ({label, icon, isSelected, ...props}) => {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textSecondary';

  return (
    <Touchable aria-label={label} style={styles.touchTarget} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text
          variant="label"
          weight={isSelected ? 'semibold' : 'medium'}
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  touchTarget: {maxWidth: '100%', paddingVertical: spacing.xs},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget - spacing.sm,
    minWidth: sizes.touchTarget,
    paddingHorizontal: sizes.cardPadding,
    borderRadius: radii.chip,
    backgroundColor: colors.muted,
  },
  selected: {backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));

export default Chip;
