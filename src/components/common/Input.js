import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {createStyles, MAX_FONT_SCALE, useTheme} from '~theme';

export const useInputFrameStyles = createStyles(
  ({colors, radii, sizes, spacing}) => ({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.input,
      paddingHorizontal: sizes.cardPadding,
      borderRadius: radii.input,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focused: {borderColor: colors.info},
    invalid: {borderColor: colors.danger},
    readOnly: {backgroundColor: colors.muted},
  }),
);

/** A framed TextInput, with optional `leading` and `trailing` elements. */
const Input = ({leading, trailing, isInvalid, onBlur, style, ...props}) => {
  const styles = useStyles();
  const frameStyles = useInputFrameStyles();
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        frameStyles.frame,
        isFocused && frameStyles.focused,
        isInvalid && frameStyles.invalid,
        props.readOnly && frameStyles.readOnly,
        style,
      ]}>
      {leading}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </View>
  );
};

const useStyles = createStyles(({colors, spacing, typography}) => ({
  // A lineHeight would push the text of a single-line input off centre on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 90,
    maxHeight: 260,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    verticalAlign: 'top',
  },
}));

export default Input;
