/** Theme colour names by button variant. */
const BUTTON_COLORS = {
  primary: {background: 'primary', content: 'onPrimary'},
  accent: {background: 'accent', content: 'onAccent'},
  secondary: {background: 'surface', content: 'text', border: 'border'},
  tonal: {background: 'infoFill', content: 'info'},
  danger: {background: 'surface', content: 'danger', border: 'border'},
  destructive: {background: 'danger', content: 'surface'},
  plain: {background: 'transparent', content: 'textSecondary'},
  headerFill: {background: 'headerFill', content: 'onHeader'},
  headerOutline: {
    background: 'transparent',
    content: 'onHeader',
    border: 'headerBorder',
  },
};

export const getButtonColors = (variant, colors) => {
  const {background, content, border = 'transparent'} = BUTTON_COLORS[variant];
  return {
    contentColor: content,
    frameStyle: {
      backgroundColor: colors[background],
      borderColor: colors[border],
    },
  };
};
