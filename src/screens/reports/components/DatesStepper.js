import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {HeaderStepper} from '~components';
import useFormat from '~hooks/useFormat';
import useOverlay from '~hooks/useOverlay';
import DatesSheet from './DatesSheet';

/** Steps through pay periods, or picks any dates, for the result of useReportDates. */
const DatesStepper = ({dates, setDates, showPrevious, showNext}) => {
  const {formatDateRange} = useFormat();
  const openOverlay = useOverlay();

  const chooseDates = async () => {
    const chosenDates = await openOverlay(DatesSheet, {dates});
    if (chosenDates !== undefined) {
      setDates(chosenDates);
    }
  };

  return (
    <HeaderStepper
      label={formatDateRange(dates.from, dates.to, {hasYear: true})}
      labelIcon={ChevronDown}
      unit="pay period"
      onPrevious={showPrevious}
      onNext={showNext}
      onPress={chooseDates}
    />
  );
};

export default DatesStepper;
