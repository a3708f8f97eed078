import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import {Banner} from '~components';
import usePicker from '~hooks/usePicker';
import useRole from '~hooks/useRole';
import {formatEntryCount} from '~utils/timeLabels';
import {describeLateChange} from '../reportText';
import PeriodStatusBanner from './PeriodStatusBanner';
import PreviousPeriodBanner from './PreviousPeriodBanner';

/** What in a report is late, flagged, unapproved or still to be closed. */
const ReportBanners = ({report, payPeriod, onOpenEmployee}) => {
  const navigation = useNavigation();
  const {isAdmin} = useRole();
  const openPicker = usePicker();
  const {totals} = report;
  const showsFlags = totals.flaggedEntryCount > 0 && !totals.hasLateChanges;
  // The flag banner leads to the same review, so it replaces the status of an open period.
  const showsStatus = !showsFlags || payPeriod?.status === 'reopened';

  const openMatchingEmployee = async (title, isMatch) => {
    const options = report.employees
      .filter(isMatch)
      .map(row => ({value: row.employeeId, label: row.name}));
    const option =
      options.length === 1 ? options[0] : await openPicker({title, options});
    if (option) {
      onOpenEmployee(option.value);
    }
  };

  const openFlagged = () =>
    isAdmin && payPeriod
      ? navigation.navigate('PayPeriod', {date: payPeriod.from})
      : openMatchingEmployee('Flagged time', row => row.flaggedEntryCount);

  return (
    <>
      {totals.hasLateChanges && (
        <Banner
          tone="warning"
          message={describeLateChange(totals)}
          onPress={() =>
            openMatchingEmployee('Late time', row => row.hasLateChanges)
          }
        />
      )}
      {showsFlags && (
        <Banner
          tone="warning"
          icon={Flag}
          message={`${formatEntryCount(totals.flaggedEntryCount)} ${
            totals.flaggedEntryCount === 1 ? 'needs' : 'need'
          } ${isAdmin ? 'your' : 'an admin’s'} review`}
          onPress={openFlagged}
        />
      )}
      {showsStatus && (
        <PeriodStatusBanner totals={totals} payPeriod={payPeriod} />
      )}
      {isAdmin && payPeriod && <PreviousPeriodBanner payPeriod={payPeriod} />}
    </>
  );
};

export default ReportBanners;
