import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import {
  ActionTile,
  Avatar,
  Card,
  IconText,
  Row,
  Stack,
  Text,
} from '~components';
import {getContactTypeLabel} from '~domain/contacts';
import useSystemLinks from '~hooks/useSystemLinks';
import {joinDetails} from '~utils/textFormat';
import UnsentBadge from './UnsentBadge';

const ContactCard = ({contact}) => {
  const {name, companyName, phone, email, address, type, isUnsent} = contact;
  const {callNumber, composeEmail, openMap} = useSystemLinks();
  const details = [
    {label: 'Call', icon: Phone, text: phone, onPress: () => callNumber(phone)},
    {
      label: 'Email',
      icon: Mail,
      text: email,
      onPress: () => composeEmail(email),
    },
    {
      label: 'Map',
      icon: MapPin,
      text: address,
      onPress: () => openMap({address}),
    },
  ].filter(({text}) => text);

  return (
    <>
      <Card gap="md">
        <Row gap="md">
          <Avatar name={name} size={48} />
          <Stack fill gap="none">
            <Text role="heading" variant="heading">
              {name}
            </Text>
            <Text variant="caption">
              {joinDetails(getContactTypeLabel(type), companyName)}
            </Text>
          </Stack>
          {isUnsent && <UnsentBadge />}
        </Row>
        {details.length > 0 && (
          <Stack gap="xs">
            {details.map(({label, icon, text}) => (
              <IconText key={label} icon={icon} numberOfLines={3} selectable>
                {text}
              </IconText>
            ))}
          </Stack>
        )}
      </Card>
      {details.length > 0 && (
        <Row>
          {details.map(({label, icon, onPress}) => (
            <ActionTile
              key={label}
              icon={icon}
              label={label}
              onPress={onPress}
            />
          ))}
        </Row>
      )}
    </>
  );
};

export default ContactCard;
