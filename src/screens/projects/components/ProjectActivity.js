import UpdateFeed from '~components/updates/UpdateFeed';
import ProjectDocuments from './ProjectDocuments';

const ProjectActivity = ({project, header}) => (
  <>
    {header}
    <ProjectDocuments project={project} />
    <UpdateFeed projectId={project.id} subject={project.name} />
  </>
);

export default ProjectActivity;
