import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {ScrollView} from 'react-native';
import {EmptyState, QueryState} from '~components';
import usePagedQuery from '~hooks/usePagedQuery';
import useAddWorkOrder from '~hooks/workOrders/useAddWorkOrder';
import {useListProjectsInfiniteQuery} from '~services/projectService';
import {createStyles} from '~theme';
import FirstSteps from './FirstSteps';

/** The next step for a company with no work to schedule. */
const EmptyCalendar = ({employees}) => {
  const styles = useStyles();
  const query = usePagedQuery(useListProjectsInfiniteQuery, {});
  const addWorkOrder = useAddWorkOrder();
  const hasWorkOrders = query.items.some(project => project.workOrderCount > 0);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <QueryState query={query} skeleton="rows">
        {hasWorkOrders ? (
          <EmptyState
            icon={CalendarPlus}
            title="Nothing to schedule"
            message="No running project has unfinished work orders."
            action={{label: 'Add a work order', onPress: addWorkOrder}}
          />
        ) : (
          <FirstSteps employees={employees} projects={query.items} />
        )}
      </QueryState>
    </ScrollView>
  );
};

const useStyles = createStyles(({spacing}) => ({
  content: {flexGrow: 1, padding: spacing.lg},
}));

export default EmptyCalendar;
