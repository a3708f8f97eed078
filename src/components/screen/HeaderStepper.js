import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import useIsTablet from '~hooks/useIsTablet';
import {createStyles} from '~theme';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** Steps through periods in the Header. `unit` ("week") names the arrows; `onPress` is the label's. */
const HeaderStepper = ({
  label,
  unit,
  onPrevious,
  onNext,
  isNextDisabled,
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
          maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        color={color}
        label={`Next ${unit}`}
        disabled={isNextDisabled}
        onPress={onNext}
      />
    </View>
  );
};

const useStyles = createStyles(({colors, radii}) => ({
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
  label: {flex: 1, alignSelf: 'stretch', justifyContent: 'center'},
}));

export default HeaderStepper;
