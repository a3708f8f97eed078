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
  FilterChips,
  IconText,
  ListRow,
  PagedList,
  SectionHeader,
} from '~components';
import {
  getEstimatedSeconds,
  getWorkOrderBadge,
  UNFINISHED_STATUSES,
} from '~domain/projects';
import useDebouncedValue from '~hooks/useDebouncedValue';
import useFormat from '~hooks/useFormat';
import useListSearch from '~hooks/useListSearch';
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
  const [searchText, searchField] = useListSearch(
    project.workOrderCount,
    'Search work orders',
  );
  const search = useDebouncedValue(searchText);
  const [status, setStatus] = useState();
  const unfinishedCount = project.workOrderCount - project.doneWorkOrderCount;
  // A long project's finished work orders come first, and would hide the rest.
  const hasStatusFilter =
    searchField &&
    !showsArchived &&
    unfinishedCount > 0 &&
    project.doneWorkOrderCount > 0;
  const query = usePagedQuery(useListWorkOrdersInfiniteQuery, {
    projectId: project.id,
    archived: showsArchived,
    search: search || undefined,
    status: hasStatusFilter ? status : undefined,
  });
  const addAction = !project.archivedAt && {
    label: 'Add work order',
    icon: Plus,
    onPress: () => navigate('WorkOrderForm', {projectId: project.id}),
  };

  return (
    <PagedList
      query={query}
      search={search}
      header={
        <>
          {header}
          {(query.items.length > 0 || searchField) && (
            <SectionHeader
              title={
                showsArchived
                  ? 'Archived'
                  : formatCount(project.workOrderCount, 'work order')
              }
              action={addAction}
            />
          )}
          {searchField}
          {hasStatusFilter && (
            <FilterChips
              options={[
                {label: 'All'},
                {
                  value: UNFINISHED_STATUSES,
                  label: 'Not done',
                  count: unfinishedCount,
                },
              ]}
              value={status}
              onChange={setStatus}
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
