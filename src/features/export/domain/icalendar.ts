import { addDays, type CalendarDate } from '@/shared/domain/calendarDate';

// RFC 5545 limits a line to 75 octets, of which a continuation line spends one on its space.
const MAX_LINE_BYTES = 74;
const LINE_BREAK = '\r\n';
const MILLISECONDS_PER_MINUTE = 60_000;

export interface AllDayEvent {
  /** Calendar apps update, instead of duplicating, an event whose id they already have. */
  id: string;
  title: string;
  description: string;
  firstDay: CalendarDate;
  lastDay: CalendarDate;
}

function escapeText(text: string): string {
  return (
    text
      .replace(/[\\;,]/g, '\\$&')
      .replace(/\r\n?|\n/g, '\\n')
      // eslint-disable-next-line no-control-regex -- RFC 5545 forbids these in a TEXT value.
      .replace(/[\x00-\x1f\x7f]/g, ' ')
  );
}

/** Breaks `line` between code points, never inside a UTF-8 sequence. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let foldedLine = '';
  let lineBytes = 0;
  for (const character of line) {
    const characterBytes = encoder.encode(character).length;
    if (lineBytes + characterBytes > MAX_LINE_BYTES) {
      foldedLine += `${LINE_BREAK} `;
      lineBytes = 0;
    }
    foldedLine += character;
    lineBytes += characterBytes;
  }
  return foldedLine;
}

function listEventLines(event: AllDayEvent, now: number): string[] {
  return [
    'BEGIN:VEVENT',
    `UID:${event.id}@newel`,
    `DTSTAMP:${new Date(now).toISOString().replace(/[-:]|\.\d+/g, '')}`,
    // A later export must have a higher sequence number to replace an earlier one.
    `SEQUENCE:${Math.floor(now / MILLISECONDS_PER_MINUTE)}`,
    `DTSTART;VALUE=DATE:${event.firstDay.replace(/-/g, '')}`,
    // DTEND is exclusive.
    `DTEND;VALUE=DATE:${addDays(event.lastDay, 1).replace(/-/g, '')}`,
    `SUMMARY:${escapeText(event.title)}`,
    `DESCRIPTION:${escapeText(event.description)}`,
    'TRANSP:TRANSPARENT',
    'END:VEVENT',
  ];
}

/** Returns an iCalendar file. `now` is in milliseconds since the Unix epoch. */
export function serializeCalendar(
  name: string,
  events: readonly AllDayEvent[],
  now: number,
): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Newel//Project calendar//EN',
    `X-WR-CALNAME:${escapeText(name)}`,
    ...events.flatMap(event => listEventLines(event, now)),
    'END:VCALENDAR',
  ]
    .map(line => foldLine(line) + LINE_BREAK)
    .join('');
}
