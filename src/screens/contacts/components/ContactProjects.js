import {useNavigation} from '@react-navigation/native';
import ProjectRow from '~components/projects/ProjectRow';
import usePagedQuery from '~hooks/usePagedQuery';
import {useListProjectsInfiniteQuery} from '~services/projectService';
import ContactSection from './ContactSection';

const ContactProjects = ({contact}) => {
  const navigation = useNavigation();
  const contactId = contact.id;
  const archived = contact.archivedAt ? true : undefined;
  const query = usePagedQuery(useListProjectsInfiniteQuery, {
    contactId,
    archived,
  });

  return (
    <ContactSection
      contact={contact}
      title="Projects"
      query={query}
      renderItem={project => (
        <ProjectRow
          key={project.id}
          project={project}
          subtitle={null}
          onPress={() =>
            navigation.navigate('ProjectDetail', {projectId: project.id})
          }
        />
      )}
      addRow={
        !archived && {
          label: 'New project',
          onPress: () => navigation.navigate('ProjectForm', {contactId}),
        }
      }
    />
  );
};

export default ContactProjects;
