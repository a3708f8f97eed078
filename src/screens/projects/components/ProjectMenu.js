import {useNavigation} from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import {HeaderMenu} from '~components';
import useProjectActions from '~hooks/projects/useProjectActions';
import useRole from '~hooks/useRole';

const ProjectMenu = ({project}) => {
  const {navigate} = useNavigation();
  const {changeStatus, deleteProject} = useProjectActions();
  const {id, contactId, quoteId, archivedAt} = project;
  const {isAdmin} = useRole();

  return (
    <HeaderMenu
      title={project.name}
      actions={[
        !archivedAt && {
          label: 'Change status',
          icon: CircleDot,
          onPress: () => changeStatus(project),
        },
        !archivedAt && {
          label: 'Edit project',
          icon: Pencil,
          onPress: () => navigate('ProjectForm', {projectId: id}),
        },
        {
          label: 'Open client',
          icon: User,
          onPress: () => navigate('ContactDetail', {contactId}),
        },
        quoteId && {
          label: 'Open quote',
          icon: FileText,
          onPress: () => navigate('QuoteDetail', {quoteId}),
        },
        {
          label: 'Start a new project from this',
          icon: Copy,
          onPress: () => navigate('ProjectForm', {sourceId: id}),
        },
        isAdmin &&
          !archivedAt && {
            label: 'Delete project',
            icon: Trash,
            isDestructive: true,
            onPress: () => deleteProject(project),
          },
      ]}
    />
  );
};

export default ProjectMenu;
