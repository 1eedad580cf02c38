import fc from 'fast-check';
import ICAL from 'ical.js';

import { i18n } from '@/app/i18n';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { serializeCalendar, type AllDayEvent } from '../domain/icalendar';
import { listProjectEvents } from '../domain/projectEvents';

const NOW = Date.UTC(2026, 8, 1);
const EVENT: AllDayEvent = {
  id: 'event',
  title: 'Title',
  description: 'Description',
  firstDay: '2026-12-31',
  lastDay: '2026-12-31',
};

function parseEvents(events: AllDayEvent[], now = NOW): InstanceType<typeof ICAL.Event>[] {
  return new ICAL.Component(ICAL.parse(serializeCalendar('Calendar', events, now)))
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component));
}

describe('a project calendar, read by ical.js', () => {
  const project = buildRow('project', { name: 'Kitchen', startDate: '2026-10-01' });
  const projectId = project.id;
  const firstPhase = buildRow('phase', { projectId, name: 'Preparation', durationDays: 31 });
  const phase = buildRow('phase', { projectId, name: 'Cabinets', order: 1, durationDays: 7 });
  const item = [
    buildRow('item', { projectId, phaseId: phase.id, name: 'Base cabinets', leadTimeDays: 56 }),
    buildRow('item', { projectId, phaseId: phase.id, name: 'Sink', status: 'ordered' }),
    buildRow('item', { projectId, name: 'Item without a phase' }),
  ];
  const reader = createHomeReader({ project: [project], phase: [firstPhase, phase], item });
  const events = parseEvents(
    listProjectEvents(reader, project, '2026-09-01', i18n.getFixedT(null, 'export')),
  );

  it('has the phases and open order-by dates, each ending on the day after its last', () => {
    expect(events.map(event => [event.summary, `${event.startDate}`, `${event.endDate}`])).toEqual([
      ['Preparation (Kitchen)', '2026-10-01', '2026-11-01'],
      ['Cabinets (Kitchen)', '2026-11-01', '2026-11-08'],
      ['Order Base cabinets', '2026-09-03', '2026-09-04'],
    ]);
  });

  it('has only all-day events', () => {
    expect(events.map(event => event.startDate.isDate && event.endDate.isDate)).toEqual([
      true,
      true,
      true,
    ]);
  });
});

describe('serializeCalendar', () => {
  const title = fc
    .array(fc.constantFrom(...'aN \\;,:"\né浴🔨', '\\n', '\nEND:VEVENT\n'), { size: 'large' })
    .map(parts => parts.join(''));

  it('preserves any title', () => {
    fc.assert(
      fc.property(title, text => {
        expect(parseEvents([{ ...EVENT, title: text }])[0]?.summary).toBe(text);
      }),
      { seed: 1 },
    );
  });

  it('keeps every line within 75 bytes', () => {
    fc.assert(
      fc.property(title, text => {
        const lines = serializeCalendar(text, [{ ...EVENT, title: text }], NOW).split('\r\n');
        expect(lines.filter(line => new TextEncoder().encode(line).length > 75)).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  it('gives a later export of an event a higher sequence number', () => {
    const [earlier] = parseEvents([EVENT]);
    const [later] = parseEvents([EVENT], NOW + 60_000);
    expect(later?.sequence).toBeGreaterThan(earlier!.sequence);
  });
});
