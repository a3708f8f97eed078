import {createStyles} from '~theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A text action that takes one line of layout and still has a full touch target. */
const LinkButton = ({label, icon, color = 'info', style, ...props}) => {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} style={[styles.link, style]} {...props}>
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = createStyles(({sizes, spacing}) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
}));

export default LinkButton;
