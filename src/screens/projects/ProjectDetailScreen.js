import {useState} from 'react';
import {ArchivedBanner, Screen, SegmentedControl} from '~components';
import useProjectActions from '~hooks/projects/useProjectActions';
import useRole from '~hooks/useRole';
import {useGetProjectQuery} from '~services/projectService';
import {getQueryData, withCurrentData} from '~utils/queryResult';
import {joinDetails} from '~utils/textFormat';
import NextStepBanner from './components/NextStepBanner';
import ProjectActivity from './components/ProjectActivity';
import ProjectMenu from './components/ProjectMenu';
import ProjectPlan from './components/ProjectPlan';
import ProjectSummary from './components/ProjectSummary';
import ProjectWorkOrders from './components/ProjectWorkOrders';

// A part receives `project` and the `header` to show above its content. One that `isList` scrolls by itself.
const PARTS = [
  {value: 'plan', label: 'Plan', Content: ProjectPlan},
  {
    value: 'workOrders',
    label: 'Work orders',
    Content: ProjectWorkOrders,
    isList: true,
  },
  {value: 'activity', label: 'Docs & updates', Content: ProjectActivity},
];

// A project that is run without a plan starts on its work orders.
const getDefaultPart = project =>
  project?.phases.length === 0 && project.workOrderCount > 0
    ? 'workOrders'
    : 'plan';

/** `route.params.part` chooses the part to start on. */
const ProjectDetailScreen = ({route: {params}}) => {
  const query = withCurrentData(useGetProjectQuery(params.projectId));
  const [part, setPart] = useState(params.part);
  const project = getQueryData(query);
  const {isAdmin} = useRole();
  const {restoreProject} = useProjectActions();
  const {value, Content, isList} = PARTS.find(
    option => option.value === (part ?? getDefaultPart(project)),
  );

  const renderHeader = () => (
    <>
      {project.archivedAt && (
        <ArchivedBanner
          noun="project"
          onRestore={isAdmin && (() => restoreProject(project))}
        />
      )}
      <ProjectSummary project={project} />
      <NextStepBanner
        project={project}
        isWorkOrderListShown={value === 'workOrders'}
      />
      <SegmentedControl
        label="Part of the project"
        options={PARTS}
        value={value}
        onChange={setPart}
      />
    </>
  );

  return (
    <Screen
      title={project?.name ?? 'Project'}
      subtitle={
        project && joinDetails(project.contactName, project.summary.quoteNumber)
      }
      actions={<ProjectMenu project={project} />}
      query={query}
      skeleton="cards"
      isScrollable={!isList}>
      {() => <Content project={project} header={renderHeader()} />}
    </Screen>
  );
};

export default ProjectDetailScreen;
