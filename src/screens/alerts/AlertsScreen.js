import groupBy from 'lodash-es/groupBy';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {
  CallButton,
  EmptyState,
  FilterChips,
  ListRow,
  PagedList,
  Screen,
} from '~components';
import useAlerts from '~hooks/alerts/useAlerts';
import useCompany from '~hooks/useCompany';
import useFormat from '~hooks/useFormat';
import {formatCount} from '~utils/numberFormat';
import {ALERT_TYPES} from './alertTypes';

const MAX_ROWS_WITHOUT_FILTER = 12;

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

const listFilters = countsByType => [
  {label: 'All'},
  ...Object.entries(ALERT_TYPES)
    .filter(([type]) => countsByType[type])
    .map(([type, {filterLabel}]) => ({
      value: type,
      label: filterLabel,
      count: countsByType[type],
    })),
];

const AlertsScreen = ({navigation}) => {
  const {totalCount, countsByType} = useAlerts();
  const [chosenType, setChosenType] = useState();
  // Fixing the last alert of a type shows all of the others.
  const type = countsByType[chosenType] ? chosenType : undefined;
  const query = useAlerts(type);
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
      subtitle={describeAlertCount(totalCount)}
      isScrollable={false}>
      <PagedList
        query={query}
        header={
          (totalCount > MAX_ROWS_WITHOUT_FILTER || type) && (
            <FilterChips
              options={listFilters(countsByType)}
              value={type}
              onChange={setChosenType}
            />
          )
        }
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
