import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { readSchedule } from '../domain/projectSchedule';

test('a schedule follows a new start date while its phases are unchanged', () => {
  const project = buildRow('project', { startDate: '2027-01-04' });
  const phase = buildRow('phase', { projectId: project.id, durationDays: 3 });
  const reader = createHomeReader({ project: [project], phase: [phase] });
  readSchedule(reader, project);

  expect(readSchedule(reader, { ...project, startDate: '2027-02-01' }).finishDate).toBe(
    '2027-02-03',
  );
});
