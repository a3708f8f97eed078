import Archive from 'lucide-react-native/icons/archive';
import {useState} from 'react';
import {Banner, Screen, SegmentedControl} from '~components';
import useProjectActions from '~hooks/projects/useProjectActions';
import useMe from '~hooks/useMe';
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

const ArchivedBanner = ({project}) => {
  const {restoreProject} = useProjectActions();
  const isAdmin = useMe().role === 'admin';

  return (
    <Banner
      tone="warning"
      icon={Archive}
      message={
        isAdmin
          ? 'This project is archived.'
          : 'This project is archived. An admin can restore it.'
      }
      action={
        isAdmin && {label: 'Restore', onPress: () => restoreProject(project)}
      }
    />
  );
};

/** `route.params.part` chooses the part to start on. */
const ProjectDetailScreen = ({route: {params}}) => {
  const query = withCurrentData(useGetProjectQuery(params.projectId));
  const [part, setPart] = useState(params.part);
  const project = getQueryData(query);
  const {value, Content, isList} = PARTS.find(
    option => option.value === (part ?? getDefaultPart(project)),
  );

  const renderHeader = () => (
    <>
      {project.archivedAt && <ArchivedBanner project={project} />}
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
