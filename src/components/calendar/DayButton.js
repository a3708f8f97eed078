import {View} from 'react-native';
import {Text, Touchable} from '~components';
import useFormat from '~hooks/useFormat';
import {createStyles} from '~theme';

const MAX_FONT_SCALE = 1.3;

/** A weekday above its day of the month. `isOnHeader` is for the navy header. */
const DayButton = ({
  date,
  isSelected,
  isToday,
  isOnHeader,
  style,
  ...props
}) => {
  const styles = useStyles();
  const {formatDatePattern, formatDay} = useFormat();
  const getColor = (headerColor, surfaceColor) => {
    if (isSelected) {
      return 'onAccent';
    }
    return isOnHeader ? headerColor : surfaceColor;
  };

  return (
    <Touchable
      aria-label={formatDay(date)}
      aria-checked={isSelected}
      style={[styles.day, style, isSelected && styles.selected]}
      {...props}>
      <Text
        variant="small"
        color={getColor('onHeaderSecondary', 'textSecondary')}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDatePattern(date, 'ddd')}
      </Text>
      <Text
        variant="subheading"
        color={getColor('onHeader', 'text')}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDatePattern(date, 'D')}
      </Text>
      {isToday && !isSelected && <View style={styles.todayMark} />}
    </Touchable>
  );
};

const useStyles = createStyles(({colors, radii, sizes}) => ({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.input,
    borderRadius: radii.button,
  },
  selected: {backgroundColor: colors.accent},
  todayMark: {
    position: 'absolute',
    bottom: 1,
    width: 14,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));

export default DayButton;
