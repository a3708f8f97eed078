import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Card, IconButton, Row, Stack, Text} from '~components';
import {createStyles} from '~theme';
import {isTextLarge} from '~utils/largeText';
import {formatDuration} from '~utils/numberFormat';
import WeekChart from './WeekChart';

const WEEK_TITLES = ['This week', 'Last week'];

/** Worked against assigned time, for the result of useTimesheetWeek. */
const WeekCard = ({week}) => {
  const styles = useStyles();
  const {query, dates, today, weeksAgo, setWeeksAgo} = week;
  const totals = query.data;

  return (
    <Card>
      <Row spread wrap align="flex-start" style={styles.titleRow}>
        <Text role="heading" variant="subheading">
          {WEEK_TITLES[weeksAgo] ?? `${weeksAgo} weeks ago`}
        </Text>
        {totals && (
          <Stack
            accessible
            gap="none"
            align={isTextLarge() ? 'flex-start' : 'flex-end'}>
            <Text variant="label" color="info">
              {formatDuration(totals.workedSeconds)} worked
            </Text>
            <Text variant="caption">
              {totals.assignedSeconds > 0
                ? `of ${formatDuration(totals.assignedSeconds)} assigned`
                : 'none assigned'}
            </Text>
          </Stack>
        )}
      </Row>
      <Row gap="none" style={styles.chartRow}>
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          onPress={() => setWeeksAgo(weeksAgo + 1)}
        />
        <WeekChart
          days={totals?.days ?? dates.map(date => ({date}))}
          today={today}
        />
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

const useStyles = createStyles(({spacing, typography}) => ({
  // The arrows stay under the thumb while a week loads.
  titleRow: {minHeight: 2 * typography.caption.lineHeight},
  chartRow: {marginHorizontal: -spacing.md},
}));

export default WeekCard;
