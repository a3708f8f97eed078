import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {
  Badge,
  Button,
  EmptyState,
  IconText,
  ListRow,
  PagedList,
  SectionHeader,
} from '~components';
import {getEstimatedSeconds, getWorkOrderBadge} from '~domain/projects';
import useFormat from '~hooks/useFormat';
import usePagedQuery from '~hooks/usePagedQuery';
import {useListWorkOrdersInfiniteQuery} from '~services/workOrderService';
import {formatCount, formatDuration} from '~utils/numberFormat';
import {formatFirstNames} from '~utils/scheduleFormat';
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
      trailing={<Badge {...getWorkOrderBadge(workOrder)} />}
      onPress={onPress}>
      {crew.length > 0 && (
        <IconText icon={Users}>{formatFirstNames(crew)}</IconText>
      )}
    </ListRow>
  );
};

const ProjectWorkOrders = ({project, header}) => {
  const {navigate} = useNavigation();
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);
  const archivedCount = project.summary.archivedWorkOrderCount;
  const showsArchived = isArchiveSelected && archivedCount > 0;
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
      header={
        <>
          {header}
          {query.items.length > 0 && (
            <SectionHeader
              title={
                showsArchived
                  ? 'Archived'
                  : formatCount(project.workOrderCount, 'work order')
              }
              action={addAction}
            />
          )}
        </>
      }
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
          message="A work order is one piece of work that you assign to a crew."
          action={addAction}
        />
      }
      footer={
        archivedCount > 0 && (
          <Button
            variant="plain"
            icon={showsArchived ? ClipboardList : Archive}
            label={
              showsArchived
                ? 'Show current work orders'
                : `Show ${archivedCount} archived`
            }
            onPress={() => setIsArchiveSelected(!showsArchived)}
          />
        )
      }
    />
  );
};

export default ProjectWorkOrders;
