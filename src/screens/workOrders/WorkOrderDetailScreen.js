import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import {
  ArchivedBanner,
  Button,
  Card,
  HeaderMenu,
  IconText,
  Screen,
  Text,
} from '~components';
import HoursProgress from '~components/projects/HoursProgress';
import UpdateFeed from '~components/updates/UpdateFeed';
import Checklist from '~components/workOrders/Checklist';
import {
  canSchedule,
  getEstimatedSeconds,
  getWorkOrderBadge,
} from '~domain/projects';
import useAssignSheet from '~hooks/calendar/useAssignSheet';
import useFormat from '~hooks/useFormat';
import useWorkOrderActions from '~hooks/workOrders/useWorkOrderActions';
import {useGetWorkOrderQuery} from '~services/workOrderService';
import {getQueryData, withCurrentData} from '~utils/queryResult';
import LeftoverAssignmentsBanner from './components/LeftoverAssignmentsBanner';
import UpcomingAssignments from './components/UpcomingAssignments';
import WorkOrderAttachments from './components/WorkOrderAttachments';
import WorkOrderCrew from './components/WorkOrderCrew';
import WorkOrderSite from './components/WorkOrderSite';

const WorkOrderDetailScreen = ({navigation, route}) => {
  const {workOrderId} = route.params;
  const query = withCurrentData(useGetWorkOrderQuery(workOrderId));
  const workOrder = getQueryData(query);
  const {formatDateTimeRange} = useFormat();
  const openAssignSheet = useAssignSheet();
  const {setDone, isSettingDone, deleteWorkOrder, restoreWorkOrder} =
    useWorkOrderActions();

  const renderMenu = () =>
    !workOrder.archivedAt && (
      <HeaderMenu
        title={workOrder.title}
        actions={[
          {
            label: 'Edit work order',
            icon: Pencil,
            onPress: () =>
              navigation.navigate('WorkOrderForm', {
                projectId: workOrder.projectId,
                workOrderId,
              }),
          },
          workOrder.status !== 'done' && {
            label: 'Mark done',
            icon: Check,
            onPress: () => setDone(workOrder, true),
          },
          {
            label: 'Delete work order',
            icon: Trash,
            isDestructive: true,
            onPress: () => deleteWorkOrder(workOrder),
          },
        ]}
      />
    );

  const renderFooter = () => {
    if (canSchedule(workOrder)) {
      return (
        <Button
          icon={CalendarPlus}
          label="Schedule"
          onPress={() => openAssignSheet({workOrder})}
        />
      );
    }
    return (
      workOrder.status === 'done' &&
      !workOrder.archivedAt && (
        <Button
          variant="secondary"
          icon={RotateCcw}
          label="Reopen"
          isLoading={isSettingDone}
          onPress={() => setDone(workOrder, false)}
        />
      )
    );
  };

  const renderBody = () => (
    <>
      {workOrder.archivedAt && (
        <ArchivedBanner
          noun="work order"
          onRestore={() => restoreWorkOrder(workOrder)}
        />
      )}
      {workOrder.status === 'done' && (
        <LeftoverAssignmentsBanner workOrderId={workOrderId} />
      )}
      <Card>
        <HoursProgress
          workedSeconds={workOrder.workedSeconds}
          estimatedSeconds={getEstimatedSeconds(workOrder)}
          badge={getWorkOrderBadge(workOrder)}
        />
        <IconText icon={Calendar} numberOfLines={2}>
          {formatDateTimeRange(workOrder.plannedStart, workOrder.plannedEnd)}
        </IconText>
      </Card>
      <WorkOrderSite workOrder={workOrder} />
      {Boolean(workOrder.instructions) && (
        <Card>
          <Text role="heading" variant="subheading">
            Instructions
          </Text>
          <Text selectable color="textSecondary">
            {workOrder.instructions}
          </Text>
        </Card>
      )}
      <WorkOrderCrew workOrder={workOrder} />
      <UpcomingAssignments workOrderId={workOrderId} />
      <Checklist workOrderId={workOrderId} items={workOrder.checklist} />
      <WorkOrderAttachments workOrder={workOrder} />
      <UpdateFeed
        projectId={workOrder.projectId}
        workOrderId={workOrderId}
        subject={workOrder.title}
      />
    </>
  );

  return (
    <Screen
      title={workOrder?.title ?? 'Work order'}
      subtitle={workOrder && 'Work order'}
      actions={renderMenu}
      footer={renderFooter}
      query={query}
      skeleton="cards">
      {renderBody}
    </Screen>
  );
};

export default WorkOrderDetailScreen;
