import groupBy from 'lodash-es/groupBy';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {CallButton, EmptyState, ListRow, PagedList, Screen} from '~components';
import useAlerts from '~hooks/alerts/useAlerts';
import useCompany from '~hooks/useCompany';
import useFormat from '~hooks/useFormat';
import {formatCount} from '~utils/numberFormat';
import {ALERT_TYPES} from './alertTypes';

export const describeAlertCount = totalCount =>
  totalCount === 0
    ? 'All clear'
    : totalCount && `${formatCount(totalCount, 'thing')} to look at`;

// A newer server can send a type that this version of the app has no words for.
const groupByType = alerts =>
  Object.entries(groupBy(alerts, 'type'))
    .filter(([type]) => type in ALERT_TYPES)
    .map(([type, data]) => ({
      key: type,
      title: ALERT_TYPES[type].heading,
      data,
    }));

const AlertsScreen = ({navigation}) => {
  const query = useAlerts();
  const format = useFormat();
  const {timeZone} = useCompany();

  const renderAlert = alert => {
    const {icon, tone, getTitle, describe, getRoute} = ALERT_TYPES[alert.type];
    return (
      <ListRow
        icon={icon}
        iconTone={tone}
        title={getTitle?.(alert, format) ?? alert.subject}
        subtitle={describe(alert, format)}
        subtitleLines={2}
        hasChevron={!alert.phone}
        trailingControl={
          alert.phone && (
            <CallButton label={`Call ${alert.subject}`} phone={alert.phone} />
          )
        }
        onPress={() => navigation.navigate(...getRoute(alert, {timeZone}))}
      />
    );
  };

  return (
    <Screen
      title="Needs attention"
      subtitle={describeAlertCount(query.totalCount)}
      isScrollable={false}>
      <PagedList
        query={query}
        getSections={groupByType}
        renderItem={renderAlert}
        empty={
          <EmptyState
            icon={CircleCheck}
            title="Nothing needs you right now"
            message="Late starts, unscheduled work and unanswered quotes show up here."
          />
        }
      />
    </Screen>
  );
};

export default AlertsScreen;
