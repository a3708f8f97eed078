import {useNavigation} from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import {EmptyState} from '~components';

const NoTimeState = () => {
  const navigation = useNavigation();

  return (
    <EmptyState
      isCompact
      icon={ChartColumn}
      title="No hours on these dates"
      message="Hours appear here once you assign a job or someone starts a timer."
      action={{
        label: 'Open the calendar',
        onPress: () => navigation.navigate('Calendar'),
      }}
    />
  );
};

export default NoTimeState;
