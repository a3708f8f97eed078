import {createStyles} from '~theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A text action that takes one line of layout and still has a full touch target. */
const LinkButton = ({
  label,
  icon,
  color = 'info',
  isUnderlined,
  style,
  ...props
}) => {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} style={[styles.link, style]} {...props}>
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={1.4}
        style={[styles.label, isUnderlined && styles.underlined]}>
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = createStyles(({sizes, spacing}) => ({
  label: {flexShrink: 1},
  underlined: {textDecorationLine: 'underline'},
  link: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
  },
}));

export default LinkButton;
