import {StyleSheet} from 'react-native';
import {Row, Stack, Text} from '~components';
import {formatHours} from '../reportText';

/** Durations in columns; `secondsByLabel` gives their order. They wrap at large text sizes. */
const Figures = ({secondsByLabel}) => (
  <Row wrap gap="xs" align="flex-start">
    {Object.entries(secondsByLabel).map(([label, seconds]) => (
      <Stack key={label} accessible gap="none" style={styles.figure}>
        <Text variant="caption">{label}</Text>
        <Text variant="label">{formatHours(seconds)}</Text>
      </Stack>
    ))}
  </Row>
);

const styles = StyleSheet.create({figure: {flexGrow: 1, minWidth: '23%'}});

export default Figures;
