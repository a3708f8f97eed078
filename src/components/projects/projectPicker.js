import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import {PROJECT_STATUSES} from '~domain/projects';
import usePagedQuery from '~hooks/usePagedQuery';
import {useListProjectsInfiniteQuery} from '~services/projectService';
import {joinDetails} from '~utils/textFormat';

/** Props for usePicker, or the `picker` of a SelectField. */
export const PROJECT_PICKER = {
  searchLabel: 'Project or client',
  useSearchQuery: search =>
    usePagedQuery(useListProjectsInfiniteQuery, {search: search || undefined}),
  toOption: project => ({
    value: project.id,
    label: project.name,
    subtitle: joinDetails(
      project.contactName,
      PROJECT_STATUSES[project.status].label,
    ),
  }),
  emptyState: {icon: FolderKanban, title: 'No projects yet'},
};
