import {useContext, useState} from 'react';
import {useDevice} from '~providers/DeviceProvider';
import {useTheme} from '~theme';
import Button from '../common/Button';
import BottomSheet from './BottomSheet';
import {OverlayLayerContext} from './overlayContexts';

/** Shows the platform's picker, and closes with the chosen Date. */
const DateTimeSheet = ({title, initialValue, close, ...pickerProps}) => {
  const {DateTimePicker} = useDevice();
  const {isDark} = useTheme();
  const {isClosing} = useContext(OverlayLayerContext);
  const [value, setValue] = useState(initialValue);

  const picker = (
    <DateTimePicker
      {...pickerProps}
      value={value}
      isDark={isDark}
      onChange={DateTimePicker.isDialog ? close : setValue}
      onDismiss={() => close()}
    />
  );

  if (DateTimePicker.isDialog) {
    return isClosing ? null : picker;
  }
  return (
    <BottomSheet
      title={title}
      footer={<Button label="Done" onPress={() => close(value)} />}>
      {picker}
    </BottomSheet>
  );
};

export default DateTimeSheet;
