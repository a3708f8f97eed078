import {StyleSheet, useWindowDimensions, View} from 'react-native';
import useNow from '~hooks/useNow';
import {useTheme} from '~theme';
import {formatClock} from '~utils/numberFormat';
import Text from '../common/Text';

const TICK_INTERVAL_MS = 1000;
const MAX_FONT_SCALE = 1.3;
// Poppins has no tabular figures, so each digit gets a cell as wide as its widest.
const DIGIT_WIDTH_EM = 0.67;
// Cells overlap a little, or a narrow 1 would stand apart.
const DIGIT_MARGIN_EM = -0.04;

const ClockFace = ({seconds, variant, color}) => {
  const {fontSize} = useTheme().typography[variant];
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const digitStyle = {
    minWidth: fontSize * fontScale * DIGIT_WIDTH_EM,
    marginHorizontal: fontSize * fontScale * DIGIT_MARGIN_EM,
  };
  const text = formatClock(seconds);

  return (
    <View accessible role="timer" aria-label={text} style={styles.clock}>
      {Array.from(text, (character, index) => (
        <Text
          key={index}
          variant={variant}
          color={color}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={character !== ':' && digitStyle}>
          {character}
        </Text>
      ))}
    </View>
  );
};

const RunningClock = ({clockStart, ...props}) => {
  const elapsedMs = useNow(TICK_INTERVAL_MS) - Date.parse(clockStart);
  return <ClockFace seconds={elapsedMs / 1000} {...props} />;
};

/** The active timer's elapsed time. Each tick re-renders only this component. */
const Clock = ({timer, ...props}) =>
  timer.state === 'running' ? (
    <RunningClock clockStart={timer.clockStart} {...props} />
  ) : (
    <ClockFace seconds={timer.clockSeconds} {...props} />
  );

const styles = StyleSheet.create({clock: {flexDirection: 'row'}});

export default Clock;
