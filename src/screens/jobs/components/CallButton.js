import Phone from 'lucide-react-native/icons/phone';

import {IconButton} from '~components';
import useAction from '~hooks/useAction';
import {useDevice} from '~providers/DeviceProvider';

const CallButton = ({label, phone}) => {
  const {systemBrowser} = useDevice();
  const [callNumber] = useAction(() =>
    systemBrowser.openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`),
  );

  return (
    <IconButton
      variant="tonal"
      icon={Phone}
      label={label}
      onPress={callNumber}
    />
  );
};

export default CallButton;
