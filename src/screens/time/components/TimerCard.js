import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Play from 'lucide-react-native/icons/play';
import {Badge, Button, Card, IconButton, Row, Stack, Text} from '~components';
import Clock from '~components/time/Clock';
import TimerButtons from '~components/time/TimerButtons';
import useTimer from '~hooks/time/useTimer';
import useTimeTargetPicker from '~hooks/time/useTimeTargetPicker';
import useSyncedQuery from '~hooks/useSyncedQuery';
import {timesheetSlice} from '~redux/slices/timesheetSlice';
import {getTargetTitle, STATUS_BADGES} from '~utils/timeLabels';

/** Until the timesheet has loaded once, a timer may be running on another device. */
const getIdleText = ({data, error}) => {
  if (data) {
    return {
      title: 'No timer running',
      hint: 'Track a job, travel or other work.',
    };
  }
  return {
    title: error ? 'No timer on this device' : 'Checking for a timer…',
    hint: 'You can still start one.',
  };
};

const TimerCard = () => {
  const timesheetQuery = useSyncedQuery(timesheetSlice);
  const controls = useTimer();
  const pickTarget = useTimeTargetPicker();
  const {timer, startTarget} = controls;

  const pickAndStart = async () => {
    const target = await pickTarget({
      title: 'Start a timer for…',
      value: timer,
    });
    if (target) {
      await startTarget(target);
    }
  };

  if (!timer) {
    const {title, hint} = getIdleText(timesheetQuery);
    return (
      <Card gap="md">
        <Stack gap="none">
          <Text variant="subheading">{title}</Text>
          <Text variant="caption">{hint}</Text>
        </Stack>
        <Button
          variant="accent"
          icon={Play}
          label="Start a timer"
          onPress={pickAndStart}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Row>
        <Stack fill>
          <Text variant="subheading" numberOfLines={2}>
            {getTargetTitle(timer)}
          </Text>
        </Stack>
        <Badge {...STATUS_BADGES[timer.state]} />
      </Row>
      <Row spread>
        <Clock timer={timer} variant="timer" />
        <IconButton
          variant="tonal"
          icon={ArrowLeftRight}
          label="Switch to another job or activity"
          onPress={pickAndStart}
        />
      </Row>
      <TimerButtons {...controls} />
    </Card>
  );
};

export default TimerCard;
