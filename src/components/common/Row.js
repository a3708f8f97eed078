import {StyleSheet} from 'react-native';
import Stack from './Stack';

/** A horizontal Stack. `spread` pushes the children apart. */
const Row = ({gap = 'sm', align = 'center', spread, wrap, style, ...props}) => (
  <Stack
    gap={gap}
    align={align}
    style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  spread: {justifyContent: 'space-between'},
  wrap: {flexWrap: 'wrap'},
});

export default Row;
