import moment from 'moment-timezone';
import MonthGrid from './MonthGrid';
import TimeWheels from './TimeWheels';
import './DateTimePicker.css';

/** An inline picker like iOS's, which shows and edits `value` in `timeZone`. */
const DateTimePicker = ({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  isDark,
  onChange,
}) => {
  const selected = moment.tz(value, timeZone);

  const changeFields = fields => {
    const epochMs = selected.clone().set(fields).valueOf();
    const notBeforeMinimumMs = Math.max(epochMs, minimumDate ?? -Infinity);
    onChange(new Date(Math.min(notBeforeMinimumMs, maximumDate ?? Infinity)));
  };

  return (
    <div
      className="picker"
      data-testid="date-time-picker"
      style={{colorScheme: isDark ? 'dark' : 'light'}}>
      {mode === 'date' ? (
        <MonthGrid
          selected={selected}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={changeFields}
        />
      ) : (
        <TimeWheels selected={selected} onChange={changeFields} />
      )}
    </div>
  );
};

DateTimePicker.isDialog = false;

export default DateTimePicker;
