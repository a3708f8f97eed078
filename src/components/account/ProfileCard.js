import Banknote from 'lucide-react-native/icons/banknote';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import {Avatar, Badge, Card, IconText, Row, Stack, Text} from '~components';
import {ROLE_LABELS} from '~domain/roles';
import useFormat from '~hooks/useFormat';

const ProfileCard = ({employee}) => {
  const {name, role, email, phone, hourlyRate} = employee;
  const {formatMoney} = useFormat();

  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar name={name} size={48} />
        <Stack fill>
          <Text variant="heading">{name}</Text>
        </Stack>
        <Badge tone="info" label={ROLE_LABELS[role]} />
      </Row>
      <Stack gap="xs">
        {Boolean(email) && <IconText icon={Mail}>{email}</IconText>}
        {Boolean(phone) && <IconText icon={Phone}>{phone}</IconText>}
        {Number(hourlyRate) > 0 && (
          <IconText icon={Banknote}>{formatMoney(hourlyRate)} an hour</IconText>
        )}
      </Stack>
    </Card>
  );
};

export default ProfileCard;
