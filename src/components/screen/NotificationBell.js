import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import useUnreadCount from '~hooks/notifications/useUnreadCount';
import HeaderButton from './HeaderButton';

const NotificationBell = () => {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  return (
    <HeaderButton
      icon={Bell}
      label={unreadCount > 0 ? `Notices, ${unreadCount} unread` : 'Notices'}
      count={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
};

export default NotificationBell;
