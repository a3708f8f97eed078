import Archive from 'lucide-react-native/icons/archive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import {Group, ListRow, SectionHeader} from '~components';

const describeAccess = ({active, archivedAt, authSubject, email}) => {
  if (!active) {
    return {
      icon: archivedAt ? Archive : UserX,
      iconTone: 'neutral',
      title: archivedAt ? 'Archived' : 'Inactive',
      subtitle: 'Can’t sign in or be scheduled. Their hours stay in reports.',
    };
  }
  return authSubject
    ? {
        icon: UserCheck,
        iconTone: 'success',
        title: 'Active',
        subtitle: 'Signs in with their company login.',
      }
    : {
        icon: Hourglass,
        iconTone: 'warning',
        title: 'Hasn’t signed in yet',
        subtitle: `They install Crewsquare and sign in as ${email}.`,
      };
};

const AccessStatus = ({employee}) => (
  <>
    <SectionHeader title="Access" />
    <Group>
      <ListRow subtitleLines={0} {...describeAccess(employee)} />
    </Group>
  </>
);

export default AccessStatus;
