import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import {PROJECT_STATUSES} from '~domain/projects';
import usePagedQuery from '~hooks/usePagedQuery';
import {useListProjectsInfiniteQuery} from '~services/projectService';
import {useListWorkOrdersInfiniteQuery} from '~services/workOrderService';
import {joinDetails} from '~utils/textFormat';

// These are props for usePicker, or the `picker` of a SelectField.

export const PROJECT_PICKER = {
  searchLabel: 'Project or client',
  useSearchQuery: search => usePagedQuery(useListProjectsInfiniteQuery, {search: search || undefined}),
  toOption: project => ({
    value: project.id,
    label: project.name,
    subtitle: joinDetails(project.contactName, PROJECT_STATUSES[project.status].label),
  }),
  emptyState: {icon: FolderKanban, title: 'No projects yet'},
};

/** `params` are those of GET /work-orders, such as `{status: 'open,scheduled'}`. */
export const createWorkOrderPicker = params => ({
  searchLabel: 'Work order, project or address',
  useSearchQuery: search => usePagedQuery(useListWorkOrdersInfiniteQuery, {...params, search: search || undefined}),
  toOption: workOrder => ({
    value: workOrder.id,
    label: workOrder.title,
    subtitle: joinDetails(workOrder.projectName, workOrder.address),
  }),
  emptyState: {icon: ClipboardList, title: 'No work orders yet', message: 'Add one to a project first.'},
});
