import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {Banner} from '~components';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';
import {useGetPayPeriodQuery} from '~services/payPeriodService';
import {useGetReportQuery} from '~services/reportService';

/** On the current pay period, points to the one before while that has time and is not closed. */
const PreviousPeriodBanner = ({payPeriod: {from, to, previous}}) => {
  const navigation = useNavigation();
  const {formatDateRange} = useFormat();
  const today = useToday();
  const isCurrent = from <= today && today <= to;
  const period = useGetPayPeriodQuery(isCurrent ? previous.from : skipToken);
  const isUnclosed =
    isCurrent && period.currentData && period.currentData.status !== 'closed';
  const report = useGetReportQuery(isUnclosed ? previous : skipToken);

  if (!isUnclosed || !report.currentData?.totals.workedSeconds) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={CalendarCheck}
      message={`${formatDateRange(
        previous.from,
        previous.to,
      )} is not closed yet`}
      detail="Review"
      onPress={() => navigation.navigate('PayPeriod', {date: previous.from})}
    />
  );
};

export default PreviousPeriodBanner;
