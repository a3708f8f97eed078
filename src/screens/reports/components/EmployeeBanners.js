import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import {Banner} from '~components';
import useRole from '~hooks/useRole';
import {describeEmployeeStatus, describeLateChange} from '../reportText';

const describeClosedDays = ({summary, days}) => {
  if (summary.hasLateChanges) {
    return {tone: 'warning', message: describeLateChange(summary)};
  }
  const message = days.every(day => day.isClosed)
    ? 'This time is in a closed pay period'
    : 'Some of these days are in a closed pay period';
  return {tone: 'success', icon: Lock, message};
};

const EmployeeBanners = ({report, onOpenFlagged}) => {
  const navigation = useNavigation();
  const {isAdmin} = useRole();
  const {summary, days} = report;
  const closedDay =
    days.find(day => day.lateSeconds !== 0) ?? days.find(day => day.isClosed);
  const isFlagged = summary.flaggedEntryCount > 0;
  const pendingText = describeEmployeeStatus(summary);

  const reopenProps = isAdmin && {
    detail: 'Reopen',
    onPress: () => navigation.navigate('PayPeriod', {date: closedDay.date}),
  };

  return (
    <>
      {closedDay && <Banner {...describeClosedDays(report)} {...reopenProps} />}
      {Boolean(pendingText) && !summary.hasLateChanges && (
        <Banner
          tone={isFlagged ? 'warning' : 'info'}
          icon={isFlagged ? Flag : Clock}
          message={pendingText}
          onPress={onOpenFlagged}
        />
      )}
    </>
  );
};

export default EmployeeBanners;
