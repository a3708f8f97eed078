import {Touchable} from '~components';
import useFormat from '~hooks/useFormat';
import {TIME_OFF_LABELS} from '~utils/scheduleFormat';
import BlockFrame from './BlockFrame';
import GridText from './GridText';

const TimeOffBlock = ({employee, day, onPress, style}) => {
  const {formatDay} = useFormat();
  const {timeOff} = day;
  const label = TIME_OFF_LABELS[timeOff.type];

  return (
    <Touchable
      aria-label={`${label}, ${employee.name}, ${formatDay(day.date)}`}
      onPress={() => onPress(employee, timeOff)}
      style={style}>
      <BlockFrame tone="neutral">
        <GridText variant="badge" color="neutral">
          {label}
        </GridText>
        <GridText>{timeOff.note || 'All day'}</GridText>
      </BlockFrame>
    </Touchable>
  );
};

export default TimeOffBlock;
