import {StyleSheet, View} from 'react-native';
import {spacing} from '~theme';

/** A column. `gap` names a spacing token, or is "none"; `fill` takes the free space. */
const Stack = ({gap = 'md', align, fill, style, ...props}) => (
  <View
    style={[{gap: spacing[gap], alignItems: align}, fill && styles.fill, style]}
    {...props}
  />
);

const styles = StyleSheet.create({fill: {flex: 1}});

export default Stack;
