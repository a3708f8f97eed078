import {View} from 'react-native';
import {createStyles} from '~theme';
import Text from './Text';
import Touchable from './Touchable';

/** One choice of two to four `options` ({value, label}). */
const SegmentedControl = ({label, options, value, onChange, style}) => {
  const styles = useStyles();
  // Nearly equal widths, with room for one label that is longer than the rest.
  const minWidth = `${88 / options.length}%`;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, {minWidth}]}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.5}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.button,
    backgroundColor: colors.muted,
  },
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
  },
  selected: {
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));

export default SegmentedControl;
