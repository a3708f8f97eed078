import range from 'lodash-es/range';
import {useLayoutEffect, useRef} from 'react';

const ROW_HEIGHT = 44;
const HOURS = range(12).map(hour => String(hour || 12));
const MINUTES = range(60).map(minute => String(minute).padStart(2, '0'));
const PERIODS = ['AM', 'PM'];

const Wheel = ({label, options, selectedIndex, onSelect}) => {
  const listRef = useRef(null);
  useLayoutEffect(() => {
    listRef.current.scrollTop = selectedIndex * ROW_HEIGHT;
  }, [selectedIndex]);

  return (
    <div ref={listRef} role="listbox" aria-label={label}>
      {options.map((option, index) => (
        <button
          key={option}
          role="option"
          aria-selected={index === selectedIndex}
          style={{height: ROW_HEIGHT}}
          onClick={() => onSelect(index)}>
          {option}
        </button>
      ))}
    </div>
  );
};

const TimeWheels = ({selected, onChange}) => {
  const hourIndex = selected.hour() % 12;
  const periodIndex = Math.floor(selected.hour() / 12);

  return (
    <div className="picker-wheels">
      <Wheel
        label="Hour"
        options={HOURS}
        selectedIndex={hourIndex}
        onSelect={index => onChange({hour: periodIndex * 12 + index})}
      />
      <Wheel
        label="Minute"
        options={MINUTES}
        selectedIndex={selected.minute()}
        onSelect={minute => onChange({minute})}
      />
      <Wheel
        label="AM or PM"
        options={PERIODS}
        selectedIndex={periodIndex}
        onSelect={index => onChange({hour: index * 12 + hourIndex})}
      />
    </div>
  );
};

export default TimeWheels;
