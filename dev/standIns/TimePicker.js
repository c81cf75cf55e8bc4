import './TimePicker.css';

import { set } from 'date-fns/set';
import { useLayoutEffect, useRef } from 'react';

const ROW_HEIGHT_PX = 44;

function padNumber(value) {
  return String(value).padStart(2, '0');
}

function formatTwelveHourLabel(hour) {
  return `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;
}

function Wheel({ label, rowCount, formatRow, value, onChange }) {
  const wheelRef = useRef(null);

  useLayoutEffect(() => {
    wheelRef.current.scrollTop = value * ROW_HEIGHT_PX;
  }, [value]);

  return (
    <div
      ref={wheelRef}
      role="radiogroup"
      aria-label={label}
      onScrollEnd={event => onChange(Math.round(event.currentTarget.scrollTop / ROW_HEIGHT_PX))}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <button
          key={index}
          role="radio"
          aria-checked={index === value}
          onClick={() => onChange(index)}
        >
          {formatRow(index)}
        </button>
      ))}
    </div>
  );
}

/** Two scrolling wheels, like the inline picker on iOS. */
export function TimePicker({ value, uses24HourClock, onChange }) {
  return (
    <div className="time-picker">
      <Wheel
        label="Hour"
        rowCount={24}
        formatRow={uses24HourClock ? padNumber : formatTwelveHourLabel}
        value={value.getHours()}
        onChange={hours => onChange(set(value, { hours }))}
      />
      <Wheel
        label="Minute"
        rowCount={60}
        formatRow={padNumber}
        value={value.getMinutes()}
        onChange={minutes => onChange(set(value, { minutes }))}
      />
    </div>
  );
}
