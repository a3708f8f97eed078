import {useCallback} from 'react';
import ConfirmDialog from '~components/overlay/ConfirmDialog';
import useOverlay from './useOverlay';

/** Returns `askConfirmation({title, message, confirmLabel, cancelLabel, isDestructive})`, which resolves to a boolean. */
const useConfirm = () => {
  const openOverlay = useOverlay();
  return useCallback(
    props => openOverlay(ConfirmDialog, props, {isQueued: true}),
    [openOverlay],
  );
};

export default useConfirm;
