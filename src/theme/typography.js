// Each weight is its own family: Android ignores fontWeight on a bundled font.
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

export const typography = {
  timer: {fontFamily: fonts.semibold, fontSize: 44, lineHeight: 54},
  display: {fontFamily: fonts.bold, fontSize: 32, lineHeight: 42},
  title: {fontFamily: fonts.bold, fontSize: 24, lineHeight: 32},
  heading: {fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24},
  subheading: {fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 22},
  label: {fontFamily: fonts.semibold, fontSize: 13, lineHeight: 19},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 19},
  badge: {fontFamily: fonts.semibold, fontSize: 12, lineHeight: 18},
  small: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 18},
};
