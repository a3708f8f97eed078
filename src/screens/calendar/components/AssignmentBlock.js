import {StyleSheet} from 'react-native';
import {Icon, Row} from '~components';
import {ASSIGNMENT_STATES} from '~components/calendar/assignmentStates';
import useFormat from '~hooks/useFormat';
import {formatShortWindow} from '~utils/scheduleFormat';
import {joinDetails} from '~utils/textFormat';
import Draggable from '../drag/Draggable';
import BlockFrame from './BlockFrame';
import GridText from './GridText';

/**
 * An assignment on a board, with as much detail as `lineCount` lines hold.
 * `showsWindow` is for the week, where its position does not give its time.
 */
const AssignmentBlock = ({block, lineCount, showsWindow, onPress, style}) => {
  const format = useFormat();
  const {assignment} = block;
  const {workOrderTitle, employeeName, projectName, start, end} = assignment;
  const {label, shortLabel, tone, icon} = ASSIGNMENT_STATES[block.state];
  const window = `${format.formatDay(start)}, ${format.formatTimeRange(
    start,
    end,
  )}`;
  const isProblem = tone === 'danger' || tone === 'warning';
  const shortWindow = showsWindow && formatShortWindow(assignment, format);
  const hasDetailLine = lineCount > 3;
  const sharesStateLine = showsWindow && !hasDetailLine;
  const stateText = sharesStateLine
    ? joinDetails(shortWindow, isProblem && label)
    : shortLabel ?? label;

  return (
    <Draggable
      id={assignment.id}
      item={{assignment}}
      label={`${workOrderTitle}, ${employeeName}, ${window}, ${label}`}
      onPress={() => onPress(assignment)}
      style={style}>
      <BlockFrame tone={tone}>
        <GridText
          variant="badge"
          color={tone}
          numberOfLines={lineCount > 2 ? 2 : 1}
          style={styles.line}>
          {workOrderTitle}
        </GridText>
        {hasDetailLine && (
          <GridText color={tone} numberOfLines={lineCount > 4 ? 2 : 1}>
            {shortWindow || projectName}
          </GridText>
        )}
        {lineCount > 1 && (
          <Row gap="xs" style={sharesStateLine ? styles.window : styles.state}>
            {icon && !isProblem && <Icon icon={icon} color={tone} size={13} />}
            <GridText color={tone}>{stateText}</GridText>
          </Row>
        )}
      </BlockFrame>
    </Draggable>
  );
};

const styles = StyleSheet.create({
  line: {flexShrink: 0},
  state: {gap: 3},
  window: {flexDirection: 'row-reverse', justifyContent: 'flex-end'},
});

export default AssignmentBlock;
