import chunk from 'lodash-es/chunk';
import {Row, Stack, Text} from '~components';
import {createStyles} from '~theme';
import {formatHours} from '../reportText';

/** Four durations in the order of `secondsByLabel`. They wrap in pairs at large text sizes. */
const Figures = ({secondsByLabel}) => {
  const styles = useStyles();

  return (
    <Row wrap gap="none">
      {chunk(Object.entries(secondsByLabel), 2).map((pair, index) => (
        <Row key={index} gap="none" style={styles.pair}>
          {pair.map(([label, seconds]) => (
            <Stack key={label} accessible gap="none" style={styles.figure}>
              <Text variant="caption">{label}</Text>
              <Text variant="label">{formatHours(seconds)}</Text>
            </Stack>
          ))}
        </Row>
      ))}
    </Row>
  );
};

const useStyles = createStyles(({spacing}) => ({
  pair: {flexGrow: 1, minWidth: '50%'},
  figure: {minWidth: '50%', paddingRight: spacing.sm},
}));

export default Figures;
