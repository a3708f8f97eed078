import times from 'lodash-es/times';
import {View} from 'react-native';
import {createStyles} from '~theme';
import Card from '../common/Card';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Group from '../list/Group';

const Bar = ({width, height = 12}) => (
  <View style={[useStyles().bar, {width, height}]} />
);

const CardSkeleton = () => (
  <Card gap="md">
    <Row spread>
      <Bar width="40%" />
      <Bar width={76} height={22} />
    </Row>
    <Bar width="68%" height={18} />
    <Bar width="48%" />
    <Bar width="58%" />
  </Card>
);

const RowSkeleton = () => (
  <Row gap="md" style={useStyles().row}>
    <Bar width={40} height={40} />
    <Stack fill gap="sm">
      <Bar width="55%" height={14} />
      <Bar width="75%" />
    </Stack>
  </Row>
);

/** The outline of content that is loading: `variant` is "cards" or "rows". */
const Skeleton = ({variant = 'cards', count = variant === 'cards' ? 3 : 6}) => (
  <Stack accessible role="progressbar" aria-label="Loading">
    {variant === 'cards' ? (
      times(count, index => <CardSkeleton key={index} />)
    ) : (
      <Group>
        {times(count, index => (
          <RowSkeleton key={index} />
        ))}
      </Group>
    )}
  </Stack>
);

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  bar: {borderRadius: radii.pill, backgroundColor: colors.muted},
  row: {paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.md},
}));

export default Skeleton;
