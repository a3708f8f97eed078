import sum from 'lodash-es/sum';
import Archive from 'lucide-react-native/icons/archive';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {
  EmptyState,
  FilterChips,
  HeaderButton,
  PagedList,
  Screen,
  SearchField,
} from '~components';
import ProjectRow from '~components/projects/ProjectRow';
import {PROJECT_STATUSES} from '~domain/projects';
import usePagedQuery from '~hooks/usePagedQuery';
import useSearch from '~hooks/useSearch';
import useSelectedDetail from '~hooks/useSelectedDetail';
import {useListProjectsInfiniteQuery} from '~services/projectService';
import {formatCount} from '~utils/numberFormat';

const ALL = 'all';
const ARCHIVED = 'archived';

const listFilters = counts => [
  {value: ALL, label: 'All'},
  ...Object.entries(PROJECT_STATUSES).map(([value, {label}]) => ({
    value,
    label,
    count: counts && (counts[value] ?? 0),
  })),
  {value: ARCHIVED, label: 'Archived'},
];

const ProjectsScreen = ({navigation}) => {
  const [search, searchFieldProps] = useSearch();
  const [filter, setFilter] = useState(ALL);
  const selected = useSelectedDetail();
  const query = usePagedQuery(useListProjectsInfiniteQuery, {
    search: search || undefined,
    status: filter in PROJECT_STATUSES ? filter : undefined,
    archived: filter === ARCHIVED || undefined,
  });
  // The chips keep the counts of the unarchived projects under every filter.
  const counts = useListProjectsInfiniteQuery({search: search || undefined})
    .data?.pages[0].countsByStatus;
  const projectCount = sum(Object.values(counts ?? {}));
  const addProject = () => navigation.navigate('ProjectForm');

  const getEmptyState = () => {
    if (filter === ARCHIVED) {
      return {
        icon: Archive,
        title: 'Nothing archived',
        message:
          'A deleted project that has jobs, hours or signatures is kept here.',
      };
    }
    return projectCount > 0
      ? {
          icon: FolderKanban,
          title: 'No projects with this status',
          action: {
            label: 'Show all projects',
            variant: 'secondary',
            onPress: () => setFilter(ALL),
          },
        }
      : {
          icon: FolderKanban,
          title: 'No projects yet',
          message:
            'A project holds the plan, work orders and documents for one client.',
          action: {label: 'Start a project', onPress: addProject},
        };
  };

  return (
    <Screen
      title="Projects"
      subtitle={counts && formatCount(projectCount, 'project')}
      actions={
        <HeaderButton
          isMain
          icon={Plus}
          label="Add project"
          shortLabel="Add"
          onPress={addProject}
        />
      }
      headerContent={
        <SearchField label="Project or client" {...searchFieldProps} />
      }
      isScrollable={false}>
      <PagedList
        query={query}
        search={search}
        header={
          <FilterChips
            label="Status"
            options={listFilters(counts)}
            value={filter}
            onChange={setFilter}
          />
        }
        empty={<EmptyState {...getEmptyState()} />}
        renderItem={project => (
          <ProjectRow
            project={project}
            isSelected={project.id === selected?.projectId}
            onPress={() =>
              navigation.navigate('ProjectDetail', {projectId: project.id})
            }
          />
        )}
      />
    </Screen>
  );
};

export default ProjectsScreen;
