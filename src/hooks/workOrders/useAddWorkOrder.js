import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {PROJECT_PICKER} from '~components/projects/projectPicker';
import usePicker from '~hooks/usePicker';

/** Returns `addWorkOrder()`, which asks for the project and opens the work order form. */
const useAddWorkOrder = () => {
  const navigation = useNavigation();
  const openPicker = usePicker();

  const addProject = ({close}) => {
    close();
    navigation.navigate('ProjectForm');
  };

  return async () => {
    const option = await openPicker({
      ...PROJECT_PICKER,
      title: 'Which project is it for?',
      action: {label: 'New project', icon: Plus, onPress: addProject},
    });
    if (option) {
      navigation.navigate('WorkOrderForm', {projectId: option.value});
    }
  };
};

export default useAddWorkOrder;
