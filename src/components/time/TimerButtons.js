import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {Button, Row} from '~components';

/** Pause or Resume, and Finish, for the result of useTimer. */
const TimerButtons = ({timer, pauseTimer, resumeTimer, finishTimer}) => {
  const isRunning = timer.state === 'running';

  return (
    <Row align="stretch">
      <Button
        fill
        variant={isRunning ? 'secondary' : 'accent'}
        icon={isRunning ? Pause : Play}
        label={isRunning ? 'Pause' : 'Resume'}
        onPress={isRunning ? pauseTimer : resumeTimer}
      />
      <Button
        fill
        variant={isRunning ? 'primary' : 'secondary'}
        icon={Check}
        label="Finish"
        onPress={finishTimer}
      />
    </Row>
  );
};

export default TimerButtons;
