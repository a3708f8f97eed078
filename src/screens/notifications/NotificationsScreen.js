import {useIsFocused} from '@react-navigation/native';
import groupBy from 'lodash-es/groupBy';
import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase';
import FileText from 'lucide-react-native/icons/file-text';
import Timer from 'lucide-react-native/icons/timer';
import {useEffect, useEffectEvent, useState} from 'react';
import {
  Badge,
  EmptyState,
  ListRow,
  PagedList,
  PermissionBanner,
  Screen,
} from '~components';
import useNotifications from '~hooks/notifications/useNotifications';
import useFormat from '~hooks/useFormat';
import useOpenLink from '~hooks/useOpenLink';
import usePermissions from '~hooks/usePermissions';

const ADAPTER_NAMES = ['notifier'];
const ICONS_BY_LINK_ROOT = {jobs: Briefcase, time: Timer, documents: FileText};

/** Marks the notices read once they are on screen, and returns the ids that were unread until then. */
const useNewNotificationIds = ({notifications, unreadCount, markAllRead}) => {
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState([]);

  const markShownRead = useEffectEvent(() => {
    const unreadIds = notifications
      .filter(item => !item.readAt)
      .map(({id}) => id);
    setNewIds(ids => [...ids, ...unreadIds]);
    markAllRead();
  });
  useEffect(() => {
    if (isFocused && unreadCount > 0) {
      markShownRead();
    }
  }, [isFocused, unreadCount]);

  return newIds;
};

const NotificationsScreen = () => {
  const query = useNotifications();
  const newIds = useNewNotificationIds(query);
  const {permissions} = usePermissions(ADAPTER_NAMES);
  const {formatRelativeDay, formatTime} = useFormat();
  const openLink = useOpenLink();

  const groupByDay = notifications =>
    Object.entries(
      groupBy(notifications, ({createdAt}) => formatRelativeDay(createdAt)),
    ).map(([title, data]) => ({key: title, title, data}));

  const renderNotification = ({id, text, link, createdAt}) => (
    <ListRow
      icon={ICONS_BY_LINK_ROOT[link?.split('/')[0]] ?? Bell}
      title={text}
      titleLines={0}
      titleWeight={newIds.includes(id) ? 'semibold' : 'regular'}
      subtitle={formatTime(createdAt)}
      trailing={newIds.includes(id) && <Badge tone="warning" label="New" />}
      hasChevron={Boolean(link) && !newIds.includes(id)}
      onPress={link ? () => openLink(link) : undefined}
    />
  );

  return (
    <Screen title="Notices" isScrollable={false}>
      <PagedList
        query={query}
        getSections={groupByDay}
        renderItem={renderNotification}
        header={
          permissions.notifier === 'denied' && (
            <PermissionBanner message="Notifications are off, so notices only show here." />
          )
        }
        empty={
          <EmptyState
            icon={Bell}
            title="No notices yet"
            message="You get one when a job is assigned to you, moved or cancelled."
          />
        }
      />
    </Screen>
  );
};

export default NotificationsScreen;
