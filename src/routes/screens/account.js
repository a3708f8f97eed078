import {OFFICE_ROLES} from '~domain/roles';
import useSyncQueue from '~hooks/account/useSyncQueue';
import MeScreen from '~screens/account/MeScreen';
import MoreScreen from '~screens/account/MoreScreen';
import NotificationsScreen from '~screens/notifications/NotificationsScreen';
import {formatCount} from '~utils/numberFormat';

const useFailedActionCount = () => useSyncQueue().failedActions.length;

const useMeSubtitle = () => {
  const failedCount = useFailedActionCount();
  return failedCount > 0
    ? `${formatCount(failedCount, 'change')} couldn’t sync`
    : 'Profile, appearance, sign out';
};

export default [
  {
    name: 'Me',
    component: MeScreen,
    path: 'me',
    useSubtitle: useMeSubtitle,
    useBadgeCount: useFailedActionCount,
  },
  {
    name: 'More',
    component: MoreScreen,
    roles: OFFICE_ROLES,
    useBadgeCount: useFailedActionCount,
  },
  {
    name: 'Notifications',
    component: NotificationsScreen,
    path: 'notifications',
    keepsTabBar: true,
  },
];
