import Phone from 'lucide-react-native/icons/phone';
import useSystemLinks from '~hooks/useSystemLinks';
import IconButton from './IconButton';

const CallButton = ({label, phone}) => {
  const {callNumber} = useSystemLinks();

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
