import {useListNotificationsInfiniteQuery} from '~services/notificationService';

const selectUnreadCount = ({data}) => ({
  unreadCount: data?.pages[0].unreadCount ?? 0,
});

const useUnreadCount = () =>
  useListNotificationsInfiniteQuery(undefined, {
    selectFromResult: selectUnreadCount,
  }).unreadCount;

export default useUnreadCount;
