import ActionMenu from '~components/overlay/ActionMenu';
import useOverlay from './useOverlay';

/**
 * Returns `openActionMenu({title, subtitle, actions})`. An action is {label, icon,
 * description, isDestructive, disabled, onPress}; falsy ones are left out.
 */
const useActionMenu = () => {
  const openOverlay = useOverlay();
  return async props => {
    const action = await openOverlay(ActionMenu, props);
    return action?.onPress();
  };
};

export default useActionMenu;
