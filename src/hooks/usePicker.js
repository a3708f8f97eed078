import PickerSheet from '~components/overlay/PickerSheet';
import useOverlay from './useOverlay';

/** Returns `openPicker(props)`, which resolves to the chosen option, or undefined. */
const usePicker = () => {
  const openOverlay = useOverlay();
  return props => openOverlay(PickerSheet, props);
};

export default usePicker;
