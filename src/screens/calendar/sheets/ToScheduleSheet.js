import CircleCheck from 'lucide-react-native/icons/circle-check';
import {View} from 'react-native';
import {
  BottomSheet,
  EmptyState,
  List,
  ListRow,
  NoResults,
  QueryState,
} from '~components';
import useFormat from '~hooks/useFormat';
import useListSearch from '~hooks/useListSearch';
import useAddWorkOrder from '~hooks/workOrders/useAddWorkOrder';
import {useListWorkOrdersToScheduleQuery} from '~services/scheduleService';
import {createStyles} from '~theme';
import {describeWorkOrder} from '~utils/scheduleFormat';
import {joinDetails, matchesSearch} from '~utils/textFormat';

/** The work orders with no assignment. It closes with the one to assign. */
const ToScheduleSheet = ({close}) => {
  const styles = useStyles();
  const format = useFormat();
  const addWorkOrder = useAddWorkOrder();
  const query = useListWorkOrdersToScheduleQuery();
  const [search, searchField] = useListSearch(
    query.data?.items.length,
    'Search work orders',
  );
  const isMatch = ({title, projectName, address}) =>
    matchesSearch(joinDetails(title, projectName, address), search);

  return (
    <BottomSheet
      title="To schedule"
      subtitle="Work orders with nobody assigned"
      isScrollable={!query.data}
      isFullHeight={Boolean(searchField)}>
      {searchField && <View style={styles.search}>{searchField}</View>}
      <QueryState query={query} skeleton="rows" isCompact>
        {({items}) => (
          <List
            items={items.filter(isMatch)}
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
              search ? (
                <NoResults search={search} />
              ) : (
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
              )
            }
          />
        )}
      </QueryState>
    </BottomSheet>
  );
};

const useStyles = createStyles(({spacing}) => ({
  search: {paddingHorizontal: spacing.xl, paddingBottom: spacing.md},
  list: {paddingTop: 0, paddingHorizontal: spacing.xl},
}));

export default ToScheduleSheet;
