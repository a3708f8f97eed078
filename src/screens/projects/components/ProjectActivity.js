import ProjectDocuments from '~screens/documents/components/ProjectDocuments';
import UpdateFeed from '~screens/updates/components/UpdateFeed';

const ProjectActivity = ({project, header}) => (
  <>
    {header}
    <ProjectDocuments project={project} />
    <UpdateFeed projectId={project.id} subject={project.name} />
  </>
);

export default ProjectActivity;
