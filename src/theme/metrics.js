export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24};

export const radii = {
  input: 10,
  chip: 10,
  button: 12,
  card: 14,
  header: 20,
  sheet: 22,
  pill: 999,
};

export const sizes = {
  icon: 20,
  touchTarget: 44,
  input: 50,
  button: 52,
  cardPadding: 14,
  maxContentWidth: 820,
};

export const breakpoints = {tablet: 768, fullSidebar: 1024};

// The layouts hold up to 200% text; iOS goes on to over 300%.
export const MAX_FONT_SCALE = 2;

export const ANIMATION_DURATION_MS = 200;
