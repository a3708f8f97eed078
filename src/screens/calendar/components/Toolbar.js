import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Inbox from 'lucide-react-native/icons/inbox';
import ListTodo from 'lucide-react-native/icons/list-todo';
import {View} from 'react-native';
import {Chip, CountBadge, IconButton, Row} from '~components';
import useAlerts from '~hooks/alerts/useAlerts';
import {createStyles} from '~theme';

/** The phone's row below the header. A tablet has these in its tray, header and sidebar. */
const Toolbar = ({calendar, actions}) => {
  const styles = useStyles();
  const {date, today, setDate, toScheduleQuery} = calendar;
  const alertCount = useAlerts().totalCount;
  const openCount = toScheduleQuery.data?.items.length;

  return (
    <Row style={styles.toolbar}>
      <View style={styles.toSchedule}>
        <Chip
          icon={ListTodo}
          label={openCount ? `To schedule · ${openCount}` : 'To schedule'}
          onPress={actions.openToSchedule}
        />
      </View>
      {date !== today && (
        <Chip label="Today" onPress={() => setDate(undefined)} />
      )}
      <Row gap="none" style={styles.icons}>
        <IconButton
          icon={Inbox}
          label={
            alertCount ? `Needs attention, ${alertCount}` : 'Needs attention'
          }
          onPress={actions.openAlerts}>
          <CountBadge count={alertCount} style={styles.count} />
        </IconButton>
        <IconButton
          icon={Ellipsis}
          label="Calendar options"
          onPress={actions.openOptions}
        />
      </Row>
    </Row>
  );
};

const useStyles = createStyles(({spacing}) => ({
  toolbar: {
    paddingTop: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  toSchedule: {flexShrink: 1},
  count: {top: -2, right: -7},
  icons: {marginLeft: 'auto'},
}));

export default Toolbar;
