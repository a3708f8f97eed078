import usePagedQuery from '~hooks/usePagedQuery';
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '~services/notificationService';

const useNotifications = () => {
  const query = usePagedQuery(useListNotificationsInfiniteQuery);
  const [markRead] = useMarkNotificationsReadMutation();
  const unreadCount = query.data?.pages[0].unreadCount ?? 0;
  return {
    ...query,
    notifications: query.items,
    unreadCount,
    markAllRead: async () => {
      if (unreadCount > 0) {
        await markRead({throughSequence: query.items[0].sequence});
      }
    },
  };
};

export default useNotifications;
