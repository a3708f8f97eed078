import {View} from 'react-native';
import useFormat from '~hooks/useFormat';
import {spacing} from '~theme';
import {formatShortTime} from '~utils/scheduleFormat';
import GridText, {GRID_LINE_HEIGHT} from '../components/GridText';

/** Labels each hour line. The first has no room above it. */
const HourGutter = ({axis, width, hourHeight}) => {
  const format = useFormat();
  const getLabelStyle = index => ({
    position: 'absolute',
    right: spacing.xs,
    top: Math.max(0, index * hourHeight - GRID_LINE_HEIGHT / 2),
  });

  return (
    <View aria-hidden style={{width}}>
      {axis.hourStarts.map((start, index) => (
        <GridText key={start} style={getLabelStyle(index)}>
          {formatShortTime(start, format)}
        </GridText>
      ))}
    </View>
  );
};

export default HourGutter;
