import {createStyles, useTheme} from '~theme';
import {getButtonColors} from './buttonColors';
import Icon from './Icon';
import Touchable from './Touchable';

const ROUND_VARIANTS = ['tonal', 'headerOutline'];

/** `label` is the accessible name; `color` replaces the variant's icon colour. */
const IconButton = ({
  icon,
  label,
  variant = 'plain',
  color,
  style,
  children,
  ...props
}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const {contentColor, frameStyle} = getButtonColors(variant, colors);

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        frameStyle,
        ROUND_VARIANTS.includes(variant) && styles.round,
        style,
      ]}
      {...props}>
      <Icon icon={icon} color={color ?? contentColor} />
      {children}
    </Touchable>
  );
};

const useStyles = createStyles(({radii, sizes}) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  round: {borderRadius: radii.pill},
}));

export default IconButton;
