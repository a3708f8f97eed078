import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {FlatList, View} from 'react-native';
import {Card, Icon, SectionHeader, Stack, Text} from '~components';
import useFormat from '~hooks/useFormat';
import {createStyles} from '~theme';
import {formatNumber} from '~utils/numberFormat';
import {describeWorkOrder} from '~utils/scheduleFormat';
import Draggable from '../drag/Draggable';

const VISIBLE_CARD_COUNT = 3;

/** The open work orders below a tablet's board, to drag onto it or tap. */
const ToScheduleTray = ({workOrders, hint, onPress, onShowAll}) => {
  const styles = useStyles();
  const format = useFormat();

  const renderWorkOrder = ({item: workOrder}) => (
    <Draggable
      id={workOrder.id}
      item={{workOrder}}
      label={`Schedule ${workOrder.title}, ${workOrder.projectName}`}
      onPress={() => onPress(workOrder)}
      style={styles.item}>
      <Card style={styles.card}>
        <Icon icon={GripVertical} color="textSecondary" size={18} />
        <Stack gap="none" fill>
          <Text variant="subheading" numberOfLines={1}>
            {workOrder.title}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {describeWorkOrder(workOrder, format)}
          </Text>
        </Stack>
      </Card>
    </Draggable>
  );

  return (
    <View style={styles.tray}>
      <SectionHeader
        title="To schedule"
        detail={workOrders.length > 0 ? hint : 'Every work order has a crew'}
        action={
          workOrders.length > VISIBLE_CARD_COUNT && {
            label: `See all ${formatNumber(workOrders.length)}`,
            onPress: onShowAll,
          }
        }
        style={styles.header}
      />
      <FlatList
        horizontal
        data={workOrders}
        renderItem={renderWorkOrder}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
    </View>
  );
};

const useStyles = createStyles(({spacing}) => ({
  tray: {gap: spacing.sm, paddingVertical: spacing.md},
  header: {paddingHorizontal: spacing.lg},
  list: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  item: {width: 296},
  card: {flexDirection: 'row', alignItems: 'center', paddingVertical: 10},
}));

export default ToScheduleTray;
