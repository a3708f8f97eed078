import {PROJECT_STATUSES} from '~domain/projects';
import useAction from '~hooks/useAction';
import useConfirm from '~hooks/useConfirm';
import useDeleteOrArchive, {
  describeCancelledJobs,
} from '~hooks/useDeleteOrArchive';
import usePicker from '~hooks/usePicker';
import {
  useDeleteProjectMutation,
  useRestoreProjectMutation,
  useUpdateProjectMutation,
} from '~services/projectService';
import {formatCount} from '~utils/numberFormat';
import {showToast} from '~utils/toast';

const STATUS_OPTIONS = Object.entries(PROJECT_STATUSES).map(
  ([value, {label}]) => ({value, label}),
);

/** Returns the functions that change a project's status, delete it and restore it. */
const useProjectActions = () => {
  const askConfirmation = useConfirm();
  const openPicker = usePicker();
  const [updateProject] = useUpdateProjectMutation();
  const [requestDeletion] = useDeleteProjectMutation();
  const [requestRestore] = useRestoreProjectMutation();

  /** Resolves with the patch's members about upcoming jobs, or with undefined to abort. */
  const askAboutJobs = async ({name, futureAssignmentCount: count}, status) => {
    if (count === 0 || status === 'planned' || status === 'active') {
      return {};
    }
    if (status === 'cancelled') {
      const isConfirmed = await askConfirmation({
        title: `Cancel ${name}?`,
        message: describeCancelledJobs(count),
        confirmLabel: 'Cancel project',
        cancelLabel: 'Keep project',
        isDestructive: true,
      });
      return isConfirmed ? {} : undefined;
    }
    const jobs = formatCount(count, 'upcoming job');
    const option = await openPicker({
      title: 'What about the scheduled work?',
      options: [
        {value: true, label: `Cancel ${jobs}`, subtitle: 'The crew is told'},
        {
          value: false,
          label: `Keep ${jobs}`,
          subtitle: 'The calendar stays as it is',
        },
      ],
    });
    return option && {cancelFutureAssignments: option.value};
  };

  const saveStatus = async (project, status) => {
    const jobChoice = await askAboutJobs(project, status);
    if (jobChoice) {
      const {id, name, version} = project;
      await updateProject({id, version, status, ...jobChoice}).unwrap();
      showToast(
        `${name} is now ${PROJECT_STATUSES[status].label.toLowerCase()}`,
      );
    }
  };

  const [changeStatus] = useAction(async project => {
    const option = await openPicker({
      title: 'Project status',
      options: STATUS_OPTIONS,
      value: project.status,
    });
    if (option && option.value !== project.status) {
      await saveStatus(project, option.value);
    }
  });

  const [completeProject] = useAction(project =>
    saveStatus(project, 'completed'),
  );

  const deleteProject = useDeleteOrArchive(
    requestDeletion,
    'Its plan, work orders and files go with it. If it has jobs, hours or documents sent for signing, it is archived instead.',
  );

  const [restoreProject] = useAction(async project => {
    await requestRestore(project.id).unwrap();
    showToast(`${project.name} restored`);
  });

  return {changeStatus, completeProject, deleteProject, restoreProject};
};

export default useProjectActions;
