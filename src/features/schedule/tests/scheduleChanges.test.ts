import { updateRow, type Change } from '@/shared/domain/changes';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { buildPhaseStatusChanges } from '../application/buildPhaseChanges';
import { buildScheduleChanges } from '../application/buildScheduleChanges';
import { readSchedule } from '../domain/projectSchedule';
import type { Schedule } from '../domain/schedule';
import { insertPhase, setPhaseDuration, setPhaseStart } from '../domain/scheduleEdits';

const project = buildRow('project', { id: 'project', startDate: '2027-01-01' });
const phases = ['a', 'b', 'c'].map((id, order) =>
  buildRow('phase', { id, order, durationDays: 5 }),
);

function readScheduleAfter(changes: Change[]): Schedule {
  const reader = createHomeReader({ project: [project], phase: phases }, changes);
  return readSchedule(reader, reader.getRow('project', project.id) ?? project);
}

const schedule = readScheduleAfter([]);
const buildChanges = (edited: Schedule) => buildScheduleChanges(project.id, schedule, edited);

describe('buildScheduleChanges', () => {
  it('writes only the edited input, not the dates that follow from it', () => {
    expect(buildChanges(setPhaseDuration(schedule, 'a', 8))).toEqual([
      updateRow('phase', 'a', { durationDays: 8 }),
    ]);
  });

  it('stores a reordering', () => {
    const changes = buildChanges(insertPhase(schedule, schedule.phases[2], 0));

    expect(readScheduleAfter(changes).phases.map(phase => phase.id)).toEqual(['c', 'a', 'b']);
  });
});

describe('two offline edits to different phases', () => {
  const lengthening = buildChanges(setPhaseDuration(schedule, 'a', 8));
  const postponement = buildChanges(setPhaseStart(schedule, 'c', '2027-01-13'));

  it.each([
    ['the duration first', [...lengthening, ...postponement]],
    ['the start first', [...postponement, ...lengthening]],
  ])('merge into one schedule without overlap, with %s', (_, changes) => {
    expect(readScheduleAfter(changes).phases).toMatchObject([
      { startDate: '2027-01-01', endDate: '2027-01-08' },
      { startDate: '2027-01-09', endDate: '2027-01-13' },
      { startDate: '2027-01-16', endDate: '2027-01-20' },
    ]);
  });
});

describe('buildPhaseStatusChanges', () => {
  it('makes a project in planning active when a phase starts', () => {
    expect(buildPhaseStatusChanges(project, 'a', 'in_progress')).toContainEqual(
      updateRow('project', project.id, { status: 'active' }),
    );
  });

  it('leaves the project alone when a phase returns to pending', () => {
    expect(buildPhaseStatusChanges(project, 'a', 'pending')).toHaveLength(1);
  });
});
