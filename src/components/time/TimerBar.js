import {useNavigation} from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {View} from 'react-native';
import {FadeIn, IconButton, Row, Stack, Text, Touchable} from '~components';
import useTimer from '~hooks/time/useTimer';
import {createStyles} from '~theme';
import {getTargetTitle} from '~utils/timeLabels';
import Clock from './Clock';

/** The running or paused timer, above the tabs. */
const TimerBar = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {timer, pauseTimer, resumeTimer} = useTimer();

  if (!timer) {
    return null;
  }
  const isRunning = timer.state === 'running';
  const title = getTargetTitle(timer);

  return (
    <View style={styles.frame}>
      <FadeIn style={styles.bar}>
        <Touchable
          aria-label={`Timer ${timer.state}: ${title}`}
          onPress={() => navigation.navigate('Time')}
          style={styles.summary}>
          <View style={[styles.dot, !isRunning && styles.pausedDot]} />
          <Stack fill gap="none">
            <Row>
              <Clock timer={timer} variant="heading" color="onHeader" />
              {!isRunning && (
                <Text
                  variant="label"
                  color="accent"
                  maxFontSizeMultiplier={1.3}>
                  Paused
                </Text>
              )}
            </Row>
            <Text
              variant="caption"
              color="onHeaderSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          </Stack>
        </Touchable>
        <IconButton
          variant="accent"
          icon={isRunning ? Pause : Play}
          label={isRunning ? 'Pause timer' : 'Resume timer'}
          onPress={isRunning ? pauseTimer : resumeTimer}
        />
      </FadeIn>
    </View>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  frame: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: 10,
    backgroundColor: colors.background,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 10,
    borderRadius: radii.card,
    backgroundColor: colors.header,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  dot: {
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.running,
  },
  pausedDot: {backgroundColor: colors.accent},
}));

export default TimerBar;
