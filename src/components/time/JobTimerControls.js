import Play from 'lucide-react-native/icons/play';
import {Badge, Button, Row, Text} from '~components';
import useTimer from '~hooks/time/useTimer';
import {getTargetTitle, STATUS_BADGES} from '~utils/timeLabels';
import Clock from './Clock';
import TimerButtons from './TimerButtons';

/** The footer of Job Detail. */
const JobTimerControls = ({job}) => {
  const controls = useTimer();
  const {timer, startJob} = controls;

  if (timer?.workOrderId === job.workOrder.id) {
    return (
      <>
        <Row spread>
          <Clock timer={timer} variant="title" />
          <Badge {...STATUS_BADGES[timer.state]} />
        </Row>
        <TimerButtons {...controls} />
      </>
    );
  }
  return (
    <>
      {timer?.state === 'running' && (
        <Text variant="caption" align="center" numberOfLines={2}>
          Starting stops your timer on {getTargetTitle(timer)}.
        </Text>
      )}
      <Button
        variant="accent"
        icon={Play}
        label="Start"
        onPress={() => startJob(job)}
      />
    </>
  );
};

export default JobTimerControls;
