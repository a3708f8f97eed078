import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import {Banner} from '~components';
import useFormat from '~hooks/useFormat';
import {formatMoney} from '~utils/numberFormat';
import {describeLateChange} from '../reportText';

const describeStatus = (
  {status},
  {totals, unready, payments, payable, currency},
) => {
  if (status === 'closed') {
    return totals.hasLateChanges
      ? {
          tone: 'warning',
          message: `${describeLateChange(
            totals,
          )}. Reopen the period to settle it.`,
        }
      : {
          tone: 'success',
          icon: Lock,
          message:
            'Its time is locked, and changes to rates or settings don’t alter it.',
        };
  }
  if (status === 'reopened' && unready.length + payments.length === 0) {
    return {
      message:
        'Nothing has changed yet. To correct someone’s time, go back to Reports and tap their name.',
    };
  }
  if (status === 'reopened') {
    return {
      message: 'Change since the last closing',
      detail: formatMoney(payable, currency),
    };
  }
  return unready.length === 0 && totals.workedSeconds > 0
    ? {tone: 'success', message: 'All time is approved.'}
    : null;
};

const PayPeriodBanners = ({period, check}) => {
  const navigation = useNavigation();
  const {formatDateRange} = useFormat();
  const status = describeStatus(period, check);
  const {affectedPeriod} = check;

  return (
    <>
      {status && <Banner {...status} />}
      {affectedPeriod && (
        <Banner
          tone="warning"
          message={`${formatDateRange(
            affectedPeriod.from,
            affectedPeriod.to,
          )} shares a workweek with this period, and its pay has changed. Reopen and close it too.`}
          onPress={() =>
            navigation.push('PayPeriod', {date: affectedPeriod.from})
          }
        />
      )}
    </>
  );
};

export default PayPeriodBanners;
