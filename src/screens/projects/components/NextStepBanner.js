import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {Banner} from '~components';
import useProjectActions from '~hooks/projects/useProjectActions';

/** Offers a running project its first work order, or its completion once they are all done. */
const NextStepBanner = ({project, isWorkOrderListShown}) => {
  const {navigate} = useNavigation();
  const {completeProject} = useProjectActions();
  const {id, status, archivedAt, workOrderCount, doneWorkOrderCount} = project;

  if (archivedAt || !['planned', 'active'].includes(status)) {
    return null;
  }
  if (workOrderCount === 0) {
    return (
      !isWorkOrderListShown && (
        <Banner
          icon={ClipboardList}
          message="Add a work order to assign a crew"
          onPress={() => navigate('WorkOrderForm', {projectId: id})}
        />
      )
    );
  }
  return (
    doneWorkOrderCount === workOrderCount && (
      <Banner
        tone="success"
        message="All work orders are done."
        action={{
          label: 'Complete project',
          onPress: () => completeProject(project),
        }}
      />
    )
  );
};

export default NextStepBanner;
