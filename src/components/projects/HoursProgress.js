import {StyleSheet} from 'react-native';
import {Badge, ProgressBar, Row, Text} from '~components';
import {formatDuration} from '~utils/numberFormat';

const describeHours = (workedSeconds, estimatedSeconds) => {
  const worked = formatDuration(workedSeconds);
  const estimate = `${formatDuration(estimatedSeconds)} estimated`;
  if (estimatedSeconds === 0) {
    return workedSeconds > 0 ? `${worked} worked` : 'No hours yet';
  }
  return workedSeconds > 0 ? `${worked} of ${estimate}` : estimate;
};

/** The top of a summary card: worked against estimated hours, and a status `badge`. */
const HoursProgress = ({workedSeconds, estimatedSeconds, badge}) => {
  const hasEstimate = estimatedSeconds > 0;
  const excessSeconds = workedSeconds - estimatedSeconds;
  const isOver = hasEstimate && excessSeconds >= 60;

  return (
    <>
      <Row spread>
        <Text variant="subheading" style={styles.title}>
          {describeHours(workedSeconds, estimatedSeconds)}
        </Text>
        <Badge {...badge} />
      </Row>
      <ProgressBar
        value={hasEstimate ? workedSeconds / estimatedSeconds : 0}
        color={isOver ? 'accent' : 'info'}
      />
      {isOver && (
        <Text variant="label" weight="medium" color="warning">
          {formatDuration(excessSeconds)} over the estimate
        </Text>
      )}
    </>
  );
};

const styles = StyleSheet.create({title: {flexShrink: 1}});

export default HoursProgress;
