import {StyleSheet} from 'react-native';
import Row from './Row';
import Text from './Text';

/** A label and its value on one line, as in a quote's totals. */
const ValueRow = ({label, value, isTotal}) => (
  <Row accessible spread gap="md">
    <Text variant={isTotal ? 'subheading' : 'caption'}>{label}</Text>
    <Text
      variant={isTotal ? 'heading' : 'body'}
      align="right"
      style={styles.value}>
      {value}
    </Text>
  </Row>
);

const styles = StyleSheet.create({value: {flexShrink: 1}});

export default ValueRow;
