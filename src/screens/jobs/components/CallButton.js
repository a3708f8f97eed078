import Phone from 'lucide-react-native/icons/phone';

import {IconButton} from '~components';
import useContactLinks from '~hooks/useContactLinks';

const CallButton = ({label, phone}) => {
  const {callNumber} = useContactLinks();

  return (
    <IconButton
      variant="tonal"
      icon={Phone}
      label={label}
      onPress={() => callNumber(phone)}
    />
  );
};

export default CallButton;
