import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {Banner, BottomSheet, Button, CheckboxRow, Group} from '~components';
import useChecklist from '~hooks/workOrders/useChecklist';
import {formatCount} from '~utils/numberFormat';
import {getTargetTitle} from '~utils/timeLabels';

const MAX_NAMED_STEPS = 3;

const describeOpenSteps = steps => {
  const count = formatCount(
    steps.length,
    'checklist step is',
    'checklist steps are',
  );
  const names = steps.slice(0, MAX_NAMED_STEPS).map(step => step.text);
  const ending = steps.length > MAX_NAMED_STEPS ? '…' : '';
  return `${count} still open: ${names.join(', ')}${ending}`;
};

/** Closes with `{markDone}`. */
const FinishSheet = ({timer, checklist = [], close}) => {
  const [markDone, setMarkDone] = useState(false);
  const {items} = useChecklist(timer.workOrderId, checklist);
  const openSteps = items.filter(step => !step.done);

  return (
    <BottomSheet
      title="Finish your time"
      subtitle={getTargetTitle(timer)}
      footer={
        <Button
          icon={Check}
          label={markDone ? 'Finish and mark done' : 'Finish for now'}
          onPress={() => close({markDone})}
        />
      }>
      <Group>
        <CheckboxRow
          title="The job is done"
          subtitle="Tells the office that no work is left"
          subtitleLines={2}
          isChecked={markDone}
          onChange={setMarkDone}
        />
      </Group>
      {openSteps.length > 0 && (
        <Banner
          tone={markDone ? 'warning' : 'neutral'}
          message={describeOpenSteps(openSteps)}
        />
      )}
    </BottomSheet>
  );
};

export default FinishSheet;
