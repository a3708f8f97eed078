import {useContext} from 'react';
import useIsTablet from '~hooks/useIsTablet';
import Button from '../common/Button';
import CountBadge from '../common/CountBadge';
import IconButton from '../common/IconButton';
import ScreenContext from './ScreenContext';

/**
 * An action of the Header. `isMain` makes it amber, and on a wide screen it then
 * shows `shortLabel` beside its icon. Without `icon` it is a text button.
 */
const HeaderButton = ({icon, label, shortLabel, isMain, count, ...props}) => {
  const isTablet = useIsTablet();
  const {isPane} = useContext(ScreenContext);
  const phoneVariant = icon ? 'headerOutline' : 'headerFill';
  const secondaryVariant = isTablet ? 'secondary' : phoneVariant;
  const variant = isMain ? 'accent' : secondaryVariant;

  if (!icon || (shortLabel && isTablet && !isPane)) {
    return (
      <Button
        isCompact
        variant={variant}
        icon={icon}
        label={shortLabel ?? label}
        aria-label={label}
        {...props}
      />
    );
  }
  return (
    <IconButton variant={variant} icon={icon} label={label} {...props}>
      <CountBadge count={count} />
    </IconButton>
  );
};

export default HeaderButton;
