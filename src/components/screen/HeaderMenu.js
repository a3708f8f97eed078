import Ellipsis from 'lucide-react-native/icons/ellipsis';
import useActionMenu from '~hooks/useActionMenu';
import HeaderButton from './HeaderButton';

/** The Header's "…" button for `actions`, as useActionMenu takes them; hidden when there are none. */
const HeaderMenu = ({title, actions}) => {
  const openActionMenu = useActionMenu();

  if (!actions.some(Boolean)) {
    return null;
  }
  return (
    <HeaderButton
      icon={Ellipsis}
      label="More actions"
      onPress={() => openActionMenu({title, actions})}
    />
  );
};

export default HeaderMenu;
