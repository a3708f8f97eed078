import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {Banner} from '~components';
import useRole from '~hooks/useRole';
import {joinDetails} from '~utils/textFormat';
import {describePendingTime} from '../reportText';

const describeStatus = (status, totals) => {
  const pendingText = describePendingTime(totals);
  if (status === 'closed') {
    return {tone: 'success', icon: Lock, message: 'This pay period is closed'};
  }
  if (status === 'reopened') {
    const message = joinDetails('Reopened', pendingText);
    return {tone: 'warning', icon: LockOpen, message, detail: 'Close again'};
  }
  if (pendingText) {
    return {icon: Clock, message: pendingText, detail: 'Review'};
  }
  return totals.workedSeconds > 0
    ? {
        icon: CircleCheck,
        message: 'All time is approved',
        detail: 'Close period',
      }
    : null;
};

/** Says how far the dates are from being paid. For an admin it opens their pay period. */
const PeriodStatusBanner = ({totals, payPeriod}) => {
  const navigation = useNavigation();
  const canOpen = useRole().isAdmin && Boolean(payPeriod);
  const status = describeStatus(payPeriod?.status, totals);

  if (!status) {
    return null;
  }
  return canOpen ? (
    <Banner
      {...status}
      onPress={() => navigation.navigate('PayPeriod', {date: payPeriod.from})}
    />
  ) : (
    <Banner {...status} detail={null} />
  );
};

export default PeriodStatusBanner;
