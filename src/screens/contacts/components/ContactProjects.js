import {useNavigation} from '@react-navigation/native';
import {ListRow} from '~components';
import {useListContactProjectsQuery} from '~services/contactService';
import {formatCount} from '~utils/numberFormat';
import ContactSection from './ContactSection';

const describeProgress = ({workOrderCount, doneWorkOrderCount}) =>
  workOrderCount > 0
    ? `${doneWorkOrderCount} of ${formatCount(
        workOrderCount,
        'work order',
      )} done`
    : 'No work orders yet';

const ContactProjects = ({contact}) => {
  const navigation = useNavigation();
  const contactId = contact.id;
  const archived = Boolean(contact.archivedAt);
  const query = useListContactProjectsQuery({contactId, archived});

  return (
    <ContactSection
      title="Projects"
      query={query}
      items={query.currentData?.items ?? []}
      renderItem={project => (
        <ListRow
          key={project.id}
          title={project.name}
          subtitle={describeProgress(project)}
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
