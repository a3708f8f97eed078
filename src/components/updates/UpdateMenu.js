import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {StyleSheet} from 'react-native';
import {IconButton} from '~components';
import useAction from '~hooks/useAction';
import useActionMenu from '~hooks/useActionMenu';
import useConfirm from '~hooks/useConfirm';
import useMe from '~hooks/useMe';
import useOverlay from '~hooks/useOverlay';
import {useDeleteUpdateMutation} from '~services/updateService';
import {spacing} from '~theme';
import {showToast} from '~utils/toast';
import EditUpdateSheet from './EditUpdateSheet';

/** The author can edit or delete an update, and the office can delete any. */
const UpdateMenu = ({update}) => {
  const me = useMe();
  const openActionMenu = useActionMenu();
  const openOverlay = useOverlay();
  const askConfirmation = useConfirm();
  const [deleteUpdate] = useDeleteUpdateMutation();
  const isAuthor = update.authorId === me.id;

  const [confirmAndDelete] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: isAuthor
        ? 'Delete your update?'
        : `Delete ${update.authorName}’s update?`,
      message:
        update.photoCount > 0
          ? 'Its photos are deleted too. This can’t be undone.'
          : 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteUpdate(update.id).unwrap();
      showToast('Update deleted');
    }
  });

  const openMenu = () =>
    openActionMenu({
      title: 'Update',
      actions: [
        isAuthor && {
          label: 'Edit text',
          icon: Pencil,
          onPress: () => openOverlay(EditUpdateSheet, {update}),
        },
        {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          onPress: confirmAndDelete,
        },
      ],
    });

  if (!isAuthor && me.role === 'field') {
    return null;
  }
  return (
    <IconButton
      icon={Ellipsis}
      label={`Actions for ${update.authorName}’s update`}
      color="textSecondary"
      style={styles.button}
      onPress={openMenu}
    />
  );
};

const styles = StyleSheet.create({button: {margin: -spacing.sm}});

export default UpdateMenu;
