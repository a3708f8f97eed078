import CircleCheck from 'lucide-react-native/icons/circle-check';
import {BottomSheet, EmptyState, List, ListRow, QueryState} from '~components';
import useFormat from '~hooks/useFormat';
import useAddWorkOrder from '~hooks/workOrders/useAddWorkOrder';
import {useListWorkOrdersToScheduleQuery} from '~services/scheduleService';
import {createStyles} from '~theme';
import {describeWorkOrder} from '~utils/scheduleFormat';

/** The work orders with no assignment. It closes with the one to assign. */
const ToScheduleSheet = ({close}) => {
  const styles = useStyles();
  const format = useFormat();
  const addWorkOrder = useAddWorkOrder();
  const query = useListWorkOrdersToScheduleQuery();

  return (
    <BottomSheet
      title="To schedule"
      subtitle="Work orders with nobody assigned"
      isScrollable={!query.data}>
      <QueryState query={query} skeleton="rows" isCompact>
        {({items}) => (
          <List
            items={items}
            contentContainerStyle={styles.list}
            renderItem={workOrder => (
              <ListRow
                title={workOrder.title}
                subtitle={describeWorkOrder(workOrder, format)}
                hasChevron
                onPress={() => close(workOrder)}
              />
            )}
            empty={
              <EmptyState
                isCompact
                icon={CircleCheck}
                tone="success"
                title="Nothing is waiting for a crew"
                message="New work orders wait here until you assign them."
                action={{
                  label: 'Add a work order',
                  onPress: () => {
                    close();
                    addWorkOrder();
                  },
                }}
              />
            }
          />
        )}
      </QueryState>
    </BottomSheet>
  );
};

const useStyles = createStyles(({spacing}) => ({
  list: {paddingTop: 0, paddingHorizontal: spacing.xl},
}));

export default ToScheduleSheet;
