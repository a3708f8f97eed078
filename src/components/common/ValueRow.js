import {StyleSheet} from 'react-native';
import {spacing} from '~theme';
import {isTextLarge} from '~utils/largeText';
import Row from './Row';
import Text from './Text';

/** A label and its value on one line, as in a quote's totals. With large text, a long value goes below. */
const ValueRow = ({label, value, isTotal}) => (
  <Row accessible spread wrap={isTextLarge()} gap="none" style={styles.row}>
    <Text variant={isTotal ? 'subheading' : 'caption'}>{label}</Text>
    <Text
      variant={isTotal ? 'heading' : 'body'}
      align="right"
      style={styles.value}>
      {value}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  row: {columnGap: spacing.md},
  value: {flexShrink: 1},
});

export default ValueRow;
