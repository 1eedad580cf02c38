import moment from 'moment';
import type { ReactElement } from 'react';

import { addDays, CALENDAR_DATE_FORMAT } from '@/shared/domain/calendarDate';
import type { CalendarDate } from '@/shared/domain/calendarDate';

interface MonthGridProps {
  /** The selected date. The grid shows its month. */
  value: CalendarDate;
  minimumDate: CalendarDate;
  onChange(date: CalendarDate): void;
}

export function MonthGrid({ value, minimumDate, onChange }: MonthGridProps): ReactElement {
  const monthStart = moment(value).startOf('month');
  const dates = Array.from({ length: monthStart.daysInMonth() }, (_, index) =>
    addDays(monthStart.format(CALENDAR_DATE_FORMAT), index),
  );

  function shiftMonth(monthCount: number): void {
    onChange(moment(value).add(monthCount, 'months').format(CALENDAR_DATE_FORMAT));
  }

  return (
    <>
      <div className="calendar-header">
        <span>{monthStart.format('MMMM YYYY')}</span>
        <button aria-label="Previous month" onClick={() => shiftMonth(-1)}>
          ‹
        </button>
        <button aria-label="Next month" onClick={() => shiftMonth(1)}>
          ›
        </button>
      </div>
      <div className="calendar-grid">
        {moment.weekdaysMin().map(weekday => (
          <span key={weekday}>{weekday}</span>
        ))}
        {dates.map((date, index) => (
          <button
            key={date}
            style={index === 0 ? { gridColumnStart: monthStart.day() + 1 } : undefined}
            aria-label={moment(date).format('LL')}
            aria-pressed={date === value}
            disabled={date < minimumDate}
            onClick={() => onChange(date)}
          >
            {index + 1}
          </button>
        ))}
      </div>
    </>
  );
}
