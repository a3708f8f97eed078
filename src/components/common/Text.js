import {Text as NativeText} from 'react-native';
import {MAX_FONT_SCALE, useTheme} from '~theme';

const SECONDARY_VARIANTS = ['caption', 'small'];

/** `variant` names a typography token, `weight` a font and `color` a theme colour. */
const Text = ({variant = 'body', weight, color, align, style, ...props}) => {
  const {colors, fonts, typography} = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant)
    ? 'textSecondary'
    : 'text';

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        {color: colors[color ?? defaultColor]},
        weight && {fontFamily: fonts[weight]},
        align && {textAlign: align},
        style,
      ]}
      {...props}
    />
  );
};

export default Text;
