import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {
  AvatarStack,
  Badge,
  Button,
  EmptyState,
  ListRow,
  PagedList,
  Row,
} from '~components';
import {getEstimatedSeconds, getWorkOrderBadge} from '~domain/projects';
import useFormat from '~hooks/useFormat';
import usePagedQuery from '~hooks/usePagedQuery';
import {useListWorkOrdersInfiniteQuery} from '~services/workOrderService';
import {formatDuration} from '~utils/numberFormat';
import {joinDetails} from '~utils/textFormat';

const WorkOrderRow = ({workOrder, onPress}) => {
  const {formatDateRange} = useFormat();
  const {crew, plannedStart, plannedEnd, workedSeconds} = workOrder;
  const estimate = formatDuration(getEstimatedSeconds(workOrder));

  return (
    <ListRow
      title={workOrder.title}
      subtitle={joinDetails(
        formatDateRange(plannedStart, plannedEnd),
        workedSeconds > 0
          ? `${formatDuration(workedSeconds)} of ${estimate}`
          : estimate,
      )}
      subtitleLines={2}
      trailing={
        <Row>
          <AvatarStack names={crew.map(({name}) => name)} />
          <Badge {...getWorkOrderBadge(workOrder)} />
        </Row>
      }
      onPress={onPress}
    />
  );
};

const ProjectWorkOrders = ({project, header}) => {
  const {navigate} = useNavigation();
  const [wantsArchived, setWantsArchived] = useState(false);
  const archivedCount = project.summary.archivedWorkOrderCount;
  const showsArchived = wantsArchived && archivedCount > 0;
  const query = usePagedQuery(useListWorkOrdersInfiniteQuery, {
    projectId: project.id,
    archived: showsArchived,
  });
  const addAction = !project.archivedAt && {
    label: 'Add work order',
    icon: Plus,
    onPress: () => navigate('WorkOrderForm', {projectId: project.id}),
  };

  return (
    <PagedList
      query={query}
      header={header}
      renderItem={workOrder => (
        <WorkOrderRow
          workOrder={workOrder}
          onPress={() =>
            navigate('WorkOrderDetail', {workOrderId: workOrder.id})
          }
        />
      )}
      empty={
        <EmptyState
          isCompact
          icon={ClipboardList}
          title="No work orders yet"
          message="A work order is one piece of work that you book a crew for."
          action={addAction}
        />
      }
      footer={
        <>
          {addAction && !showsArchived && query.items.length > 0 && (
            <Button variant="secondary" {...addAction} />
          )}
          {archivedCount > 0 && (
            <Button
              variant="plain"
              icon={showsArchived ? ClipboardList : Archive}
              label={
                showsArchived
                  ? 'Show current work orders'
                  : `Show ${archivedCount} archived`
              }
              onPress={() => setWantsArchived(!showsArchived)}
            />
          )}
        </>
      }
    />
  );
};

export default ProjectWorkOrders;
