import range from 'lodash-es/range';
import moment from 'moment-timezone';
import {useState} from 'react';

const MonthGrid = ({selected, minimumDate, maximumDate, onChange}) => {
  const [month, setMonth] = useState(() => selected.clone().startOf('month'));
  const days = range(month.daysInMonth()).map(index =>
    month.clone().add(index, 'days'),
  );
  const addMonths = count => setMonth(month.clone().add(count, 'months'));
  const isOutOfRange = day =>
    Boolean(minimumDate && day.isBefore(minimumDate, 'day')) ||
    Boolean(maximumDate && day.isAfter(maximumDate, 'day'));

  return (
    <>
      <div className="picker-header">
        <time dateTime={month.format('YYYY-MM')}>
          {month.format('MMMM YYYY')}
        </time>
        <button aria-label="Previous month" onClick={() => addMonths(-1)}>
          ‹
        </button>
        <button aria-label="Next month" onClick={() => addMonths(1)}>
          ›
        </button>
      </div>
      <div className="picker-days">
        {moment.weekdaysShort().map(weekday => (
          <span key={weekday}>{weekday}</span>
        ))}
        {days.map(day => (
          <button
            key={day.date()}
            aria-label={day.format('MMMM D, YYYY')}
            aria-pressed={day.isSame(selected, 'day')}
            aria-current={day.isSame(Date.now(), 'day') && 'date'}
            disabled={isOutOfRange(day)}
            style={{gridColumn: day.day() + 1}}
            onClick={() =>
              onChange({year: day.year(), month: day.month(), date: day.date()})
            }>
            {day.date()}
          </button>
        ))}
      </div>
    </>
  );
};

export default MonthGrid;
