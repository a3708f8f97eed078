import {View} from 'react-native';
import {Row, Text} from '~components';
import {createStyles} from '~theme';

/** Names the three marks of an HoursBar. */
const ChartLegend = ({baseLabel, extraLabel, markerLabel}) => {
  const styles = useStyles();
  const items = [
    {label: baseLabel, style: styles.base},
    {label: extraLabel, style: styles.extra},
    {label: markerLabel, style: styles.marker},
  ];

  return (
    <Row wrap gap="md" aria-hidden>
      {items.map(({label, style}) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, style]} />
          <Text variant="caption">{label}</Text>
        </Row>
      ))}
    </Row>
  );
};

const useStyles = createStyles(({colors}) => ({
  swatch: {width: 10, height: 10, borderRadius: 3},
  base: {backgroundColor: colors.info},
  extra: {backgroundColor: colors.accent},
  marker: {width: 2, backgroundColor: colors.text},
}));

export default ChartLegend;
