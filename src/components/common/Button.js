import {ActivityIndicator} from 'react-native';
import {createStyles, MAX_FONT_SCALE, useTheme} from '~theme';
import {isTextLarge} from '~utils/largeText';
import {getButtonColors} from './buttonColors';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** `fill` shares a Row's width equally. Its label scales less, like a compact one's. `isLoading` also disables the button. */
const Button = ({
  label,
  icon,
  trailingIcon,
  variant = 'primary',
  isCompact,
  isLoading,
  disabled,
  fill,
  style,
  ...props
}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const {contentColor, frameStyle} = getButtonColors(variant, colors);
  // Large text needs the icon's room.
  const hasIcon = icon && !isLoading && !isTextLarge();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        frameStyle,
        isCompact && styles.compact,
        fill && styles.fill,
        style,
      ]}
      {...props}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[contentColor]} />
      )}
      {hasIcon && <Icon icon={icon} color={contentColor} size={18} />}
      <Text
        variant={isCompact ? 'label' : 'subheading'}
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={fill || isCompact ? 1.4 : MAX_FONT_SCALE}
        style={styles.label}>
        {label}
      </Text>
      {trailingIcon && (
        <Icon icon={trailingIcon} color={contentColor} size={16} />
      )}
    </Touchable>
  );
};

const useStyles = createStyles(({radii, sizes, spacing}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  compact: {
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: sizes.cardPadding,
  },
  fill: {flex: 1},
  label: {flexShrink: 1},
}));

export default Button;
