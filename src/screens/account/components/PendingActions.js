import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {Group, ListRow, SectionHeader} from '~components';
import useSyncQueue from '~hooks/account/useSyncQueue';
import useFormat from '~hooks/useFormat';
import {formatCount} from '~utils/numberFormat';

// A long time offline queues hundreds of actions.
const MAX_ROW_COUNT = 10;

const PendingActions = () => {
  const {pendingActions, failedActions, syncNow} = useSyncQueue();
  const {formatDateTime} = useFormat();
  const hiddenCount = pendingActions.length - MAX_ROW_COUNT;

  if (pendingActions.length === 0) {
    return (
      failedActions.length === 0 && (
        <Group>
          <ListRow
            icon={CloudCheck}
            iconTone="success"
            title="Everything is synced"
            subtitle="The office has all your changes"
          />
        </Group>
      )
    );
  }

  return (
    <>
      <SectionHeader
        title="Waiting to sync"
        action={{label: 'Sync now', onPress: syncNow}}
      />
      <Group>
        {pendingActions.slice(0, MAX_ROW_COUNT).map(action => (
          <ListRow
            key={action.id}
            icon={CloudUpload}
            iconTone="warning"
            title={action.label}
            subtitle={formatDateTime(action.createdAt)}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={`And ${formatCount(hiddenCount, 'more change')}`}
            titleColor="textSecondary"
          />
        )}
      </Group>
    </>
  );
};

export default PendingActions;
