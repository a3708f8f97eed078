import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import Plus from 'lucide-react-native/icons/plus';
import {
  Button,
  Checkbox,
  EmptyState,
  ListRow,
  ProgressBar,
  ReorderableList,
} from '~components';
import {getTimelineSpan, isOverdue} from '~domain/projects';
import useFormat from '~hooks/useFormat';
import useOverlay from '~hooks/useOverlay';
import useToday from '~hooks/useToday';
import {
  useSetPhaseDoneMutation,
  useSetPhaseOrderMutation,
} from '~services/projectService';
import {joinDetails} from '~utils/textFormat';
import {showErrorToast} from '~utils/toast';
import PhaseSheet from './PhaseSheet';

const PhaseRow = ({phase, phases, onPress}) => {
  const {formatDateRange} = useFormat();
  const [setPhaseDone] = useSetPhaseDoneMutation();
  const isLate = isOverdue(phase, useToday());
  const span = getTimelineSpan(phase, phases);
  const openColor = isLate ? 'accent' : 'info';

  return (
    <ListRow
      title={phase.name}
      subtitle={joinDetails(
        formatDateRange(phase.start, phase.end),
        isLate && 'Overdue',
      )}
      subtitleLines={2}
      leadingControl={
        <Checkbox
          isRound
          label={`${phase.name} done`}
          isChecked={phase.done}
          onChange={done =>
            setPhaseDone({...phase, done})
              .unwrap()
              .catch(showErrorToast)
          }
        />
      }
      onPress={onPress}>
      <ProgressBar
        start={span.start}
        value={span.end}
        color={phase.done ? 'success' : openColor}
      />
    </ListRow>
  );
};

const ProjectPlan = ({project, header}) => {
  const openOverlay = useOverlay();
  const [setPhaseOrder] = useSetPhaseOrderMutation();
  const {phases} = project;
  const addAction = {
    label: 'Add phase',
    icon: Plus,
    onPress: () => openOverlay(PhaseSheet, {project}),
  };

  const saveOrder = orderedPhases =>
    setPhaseOrder({
      projectId: project.id,
      phaseIds: orderedPhases.map(({id}) => id),
    })
      .unwrap()
      .catch(showErrorToast);

  return (
    <>
      {header}
      {phases.length === 0 ? (
        <EmptyState
          isCompact
          icon={ChartGantt}
          title="No plan yet"
          message="Break the project into phases, such as survey, install and handover."
          action={addAction}
        />
      ) : (
        <>
          <ReorderableList
            items={phases}
            getLabel={phase => phase.name}
            onReorder={saveOrder}
            renderItem={phase => (
              <PhaseRow
                phase={phase}
                phases={phases}
                onPress={() => openOverlay(PhaseSheet, {project, phase})}
              />
            )}
          />
          <Button variant="secondary" {...addAction} />
        </>
      )}
    </>
  );
};

export default ProjectPlan;
