import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet} from 'react-native';

import {Card, IconButton, Row, Text} from '~components';
import useFormat from '~hooks/useFormat';
import {spacing} from '~theme';
import {formatDuration} from '~utils/numberFormat';

import WeekChart from './WeekChart';

const WEEK_TITLES = ['This week', 'Last week'];

/** Worked against assigned time, for the result of useTimesheetWeek. */
const WeekCard = ({week}) => {
  const {formatDateRange} = useFormat();
  const {query, from, to, weeksAgo, setWeeksAgo} = week;
  const totals = query.data;

  return (
    <Card>
      <Row spread wrap>
        <Text role="heading" variant="subheading">
          {WEEK_TITLES[weeksAgo] ?? formatDateRange(from, to)}
        </Text>
        {totals && (
          <Text variant="caption">
            <Text variant="label" color="info">
              {formatDuration(totals.workedSeconds)} worked
            </Text>
            {totals.assignedSeconds > 0 &&
              ` of ${formatDuration(totals.assignedSeconds)} assigned`}
          </Text>
        )}
      </Row>
      <Row gap="none" style={styles.chartRow}>
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          onPress={() => setWeeksAgo(weeksAgo + 1)}
        />
        <WeekChart days={totals?.days ?? []} today={week.today} />
        <IconButton
          icon={ChevronRight}
          label="Next week"
          disabled={weeksAgo === 0}
          onPress={() => setWeeksAgo(weeksAgo - 1)}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({chartRow: {marginHorizontal: -spacing.md}});

export default WeekCard;
