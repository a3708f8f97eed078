import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {ScrollView} from 'react-native';
import {Button, EmptyState} from '~components';
import useMe from '~hooks/useMe';
import {createStyles} from '~theme';

/** The next step for a company with no work to schedule. */
const EmptyCalendar = ({employees}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const needsCrew = useMe().role === 'admin' && employees.length === 1;
  const projectAction = {
    label: 'Create a project',
    onPress: () => navigation.navigate('ProjectForm'),
  };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {needsCrew ? (
        <>
          <EmptyState
            icon={UserPlus}
            title="Start with your crew"
            message="Add the people you send to jobs, then a project with work orders. You assign them here."
            action={{
              label: 'Add an employee',
              onPress: () => navigation.navigate('EmployeeForm'),
            }}
          />
          <Button variant="secondary" {...projectAction} />
        </>
      ) : (
        <EmptyState
          icon={CalendarPlus}
          title="Nothing to schedule yet"
          message="Create a project and add its work orders. You assign them to your crew here."
          action={projectAction}
        />
      )}
    </ScrollView>
  );
};

const useStyles = createStyles(({spacing}) => ({
  content: {flexGrow: 1, padding: spacing.lg},
}));

export default EmptyCalendar;
