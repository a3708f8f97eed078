import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import useIsTablet from '~hooks/useIsTablet';
import {createStyles} from '~theme';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** Steps through periods in the Header. `unit` ("week") names the arrows; `onPress` is the label's. */
const HeaderStepper = ({
  label,
  labelIcon,
  unit,
  onPrevious,
  onNext,
  onPress,
}) => {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const color = isTablet ? 'text' : 'onHeader';

  return (
    <View style={[styles.stepper, isTablet && styles.tablet]}>
      <IconButton
        icon={ChevronLeft}
        color={color}
        label={`Previous ${unit}`}
        onPress={onPrevious}
      />
      <Touchable onPress={onPress} style={styles.label}>
        <Text
          variant="subheading"
          color={color}
          align="center"
          style={styles.labelText}
          maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
        {labelIcon && <Icon icon={labelIcon} color={color} size={16} />}
      </Touchable>
      <IconButton
        icon={ChevronRight}
        color={color}
        label={`Next ${unit}`}
        onPress={onNext}
      />
    </View>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.headerFill,
  },
  tablet: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  labelText: {flexShrink: 1},
}));

export default HeaderStepper;
