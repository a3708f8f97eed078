import {sizes, useTheme} from '~theme';

/** Draws the Lucide component `icon` in the theme colour `color`. */
const Icon = ({icon: LucideIcon, color = 'text', size = sizes.icon}) => {
  const {colors} = useTheme();
  return <LucideIcon color={colors[color]} size={size} aria-hidden />;
};

export default Icon;
