import DateTimeSheet from '~components/overlay/DateTimeSheet';
import {
  addSeconds,
  combineDateAndTime,
  getEndOfDay,
  getLocalDate,
  getLocalTime,
  getStartOfDay,
  getToday,
} from '~domain/localDate';
import useCompany from './useCompany';
import useOverlay from './useOverlay';

const clampDate = (date, minimumDate, maximumDate) => {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
};

/** Returns `pickDate` (YYYY-MM-DD) and `pickTime` (HH:mm), which resolve to undefined when dismissed. */
const useDateTimePicker = () => {
  const openOverlay = useOverlay();
  const {timeZone} = useCompany();

  const pickDate = async ({title, value, minimumDate, maximumDate}) => {
    const date = clampDate(
      value || getToday(timeZone),
      minimumDate,
      maximumDate,
    );
    const picked = await openOverlay(DateTimeSheet, {
      title,
      timeZone,
      mode: 'date',
      initialValue: new Date(combineDateAndTime(date, '12:00', timeZone)),
      minimumDate: minimumDate
        ? new Date(getStartOfDay(minimumDate, timeZone))
        : undefined,
      maximumDate: maximumDate
        ? new Date(addSeconds(getEndOfDay(maximumDate, timeZone), -1))
        : undefined,
    });
    return picked && getLocalDate(picked, timeZone);
  };

  const pickTime = async ({title, value}) => {
    const picked = await openOverlay(DateTimeSheet, {
      title,
      timeZone,
      mode: 'time',
      initialValue: value
        ? new Date(combineDateAndTime(getToday(timeZone), value, timeZone))
        : new Date(),
    });
    return picked && getLocalTime(picked, timeZone);
  };

  return {pickDate, pickTime};
};

export default useDateTimePicker;
