import {CheckboxRow, Group, SectionHeader} from '~components';
import useFormat from '~hooks/useFormat';
import useChecklist from '~hooks/workOrders/useChecklist';
import {joinDetails} from '~utils/textFormat';

/** A work order's steps, with who ticked each and when. Ticks work offline. Without steps it renders nothing. */
const Checklist = ({workOrderId, items: storedItems}) => {
  const {formatDateTime} = useFormat();
  const {items, openCount, setItemDone} = useChecklist(
    workOrderId,
    storedItems,
  );

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Checklist"
        detail={`${items.length - openCount} of ${items.length} done`}
      />
      <Group>
        {items.map(item => (
          <CheckboxRow
            key={item.id}
            isRound
            title={item.text}
            titleLines={0}
            titleColor={item.done ? 'textSecondary' : undefined}
            subtitle={
              item.done &&
              joinDetails(item.doneBy.name, formatDateTime(item.doneAt))
            }
            subtitleLines={2}
            isChecked={item.done}
            onChange={done => setItemDone(item, done)}
          />
        ))}
      </Group>
    </>
  );
};

export default Checklist;
